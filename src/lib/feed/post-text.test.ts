import { listProcessTags, rankProcessTags } from './post-text';

function buildProcess(materials, fields = {}) {
  return {
    clayBody: null,
    cone: null,
    layers: materials.map((material) => ({ material })),
    ...fields,
  };
}

describe('listProcessTags', () => {
  it('lists materials, then the clay, then the cone', () => {
    const process = buildProcess(['Tenmoku'], { clayBody: 'Porcelain', cone: '06' });

    expect(listProcessTags(process)).toEqual(['Tenmoku', 'Porcelain', 'Cone 06']);
  });

  it('omits unnamed and repeated materials', () => {
    expect(listProcessTags(buildProcess(['Céladon', null, 'celadon']))).toEqual(['Céladon']);
  });

  it('lists at most three materials', () => {
    expect(listProcessTags(buildProcess(['A', 'B', 'C', 'D']))).toEqual(['A', 'B', 'C']);
  });
});

describe('rankProcessTags', () => {
  it('puts the most frequent tag first', () => {
    const posts = [{ process: buildProcess(['Shino', 'Ash']) }, { process: buildProcess(['ash']) }];

    expect(rankProcessTags(posts)).toEqual(['Ash', 'Shino']);
  });
});
