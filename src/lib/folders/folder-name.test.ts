import { buildFolderNameSchema } from './folder-name';

describe('buildFolderNameSchema', () => {
  const schema = buildFolderNameSchema(['Spring market']);

  it('accepts 60 characters after trimming', () => {
    const name = 'x'.repeat(60);

    expect(schema.parse({ name: ` ${name} ` })).toEqual({ name });
  });

  it.each([
    ['  ', 'Give the folder a name.'],
    ['x'.repeat(61), 'Use 60 characters or fewer.'],
    ['spring  MARKET', 'You already have a folder with this name.'],
  ])('rejects %j', (name, message) => {
    expect(schema.safeParse({ name }).error.issues).toMatchObject([{ message }]);
  });
});
