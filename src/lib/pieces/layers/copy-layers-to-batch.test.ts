import { createTestNotebook } from '@tests/support/test-database';
import { createTestBatch, createTestLayers, getLayerNames } from '@tests/support/test-piece-detail';
import { createTestLayer } from '@tests/support/test-records';

import { copyLayersToBatch, undoLayersCopy } from './copy-layers-to-batch';

const SOURCE_NAMES = ['White slip', 'Celadon'];

let notebook, database, source, second, third;
const copyLayers = (policy) => copyLayersToBatch(notebook, source.id, policy);
const getTargetNames = () =>
  Promise.all([second, third].map(({ id }) => getLayerNames(database, id)));

beforeEach(async () => {
  notebook = await createTestNotebook();
  database = notebook.database;
  [source, second, third] = await createTestBatch(database, [{}, {}, {}]);
  await createTestLayers(database, source.id, SOURCE_NAMES);
});

describe('copyLayersToBatch', () => {
  it('copies the layers in order to every other piece', async () => {
    await copyLayers('abort');

    expect(await getTargetNames()).toEqual([SOURCE_NAMES, SOURCE_NAMES]);
  });

  it('changes nothing the second time', async () => {
    await copyLayers('abort');

    expect(await copyLayers('abort')).toEqual({ status: 'copied', changes: [] });
  });

  it.each([
    ['abort', [['Tenmoku'], []]],
    ['skip', [['Tenmoku'], SOURCE_NAMES]],
    ['overwrite', [SOURCE_NAMES, SOURCE_NAMES]],
  ])('applies the policy %s to a piece with other layers', async (policy, expectedNames) => {
    await createTestLayers(database, second.id, ['Tenmoku']);

    await copyLayers(policy);

    expect(await getTargetNames()).toEqual(expectedNames);
  });

  it('erases nothing when the source has no layers', async () => {
    await copyLayersToBatch(notebook, second.id, 'overwrite');

    expect(await getLayerNames(database, source.id)).toEqual(SOURCE_NAMES);
  });
});

describe('undoLayersCopy', () => {
  it('restores the previous layers', async () => {
    await createTestLayers(database, second.id, ['Tenmoku']);
    const { changes } = await copyLayers('overwrite');

    await undoLayersCopy(database, changes);

    expect(await getTargetNames()).toEqual([['Tenmoku'], []]);
  });

  it('keeps the layers of a piece that was edited after the copy', async () => {
    const { changes } = await copyLayers('abort');
    await createTestLayer(database, second.id, { materialText: 'Wax', order: 2 });

    await undoLayersCopy(database, changes);

    expect(await getTargetNames()).toEqual([[...SOURCE_NAMES, 'Wax'], []]);
  });
});
