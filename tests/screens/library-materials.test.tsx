import { screen } from 'expo-router/testing-library';

import { getMaterial } from '@/lib/materials/materials';
import {
  fillField,
  pressButton,
  pressControl,
  selectOption,
  typeText,
} from '@tests/support/interactions';
import { createTestApp, renderApp, restartApp } from '@tests/support/render-app';
import { createTestMaterial } from '@tests/support/test-library';
import { listMediaFileNames } from '@tests/support/test-media';
import { createTestPiece, createTestStageRecord } from '@tests/support/test-records';

let app;

beforeEach(async () => {
  app = await createTestApp();
});

async function startMaterialWithPhoto() {
  await renderApp(app, '/library');
  await pressButton('New Material');
  await pressButton('Photos');
  await screen.findByRole('button', { name: 'Photo 1 of 1' });
}

describe('material editor', () => {
  it('saves a suggested brand, a type and a cone range', async () => {
    await createTestMaterial(app.database, { brand: 'Amaco' });
    await renderApp(app, '/materials/new');

    await fillField('Product', 'Blue Rutile');
    await pressControl('radio', 'Amaco');
    await pressControl('radio', 'Glaze');
    await selectOption('Lowest cone', /^5 ·/);
    await selectOption('Highest cone', /^6 ·/);
    await pressButton('Save');

    expect(await screen.findByText('Amaco · Glaze')).toBeOnTheScreen();
    expect(screen.getByText('Cone 5 to 6')).toBeOnTheScreen();
  });

  it('does not save an empty material', async () => {
    jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
    await renderApp(app, '/materials/new');

    await pressButton('Save');

    expect(await screen.findByText(/nothing to save yet/)).toBeOnTheScreen();
    expect(screen).toHavePathname('/materials/new');
  });

  it('writes nothing when an unchanged material is saved', async () => {
    const material = await createTestMaterial(app.database);
    await renderApp(app, `/materials/${material.id}/edit`);

    await pressButton('Save');

    expect(await getMaterial(app.database, material.id)).toEqual(material);
  });

  it('saves a material that has only a photo', async () => {
    await startMaterialWithPhoto();

    await pressButton('Save');

    expect(await screen.findByRole('heading', { name: 'Unnamed material' })).toBeOnTheScreen();
  });

  it('deletes the photos of a discarded material', async () => {
    await startMaterialWithPhoto();

    await pressButton('Back');
    await pressButton('Discard');

    expect(await screen.findByText('No materials yet')).toBeOnTheScreen();
    expect(await listMediaFileNames(app.fileStore)).toEqual([]);
  });

  it('keeps the photos of an unsaved material after a restart', async () => {
    await startMaterialWithPhoto();

    await restartApp(app, '/library');
    await pressButton(/Unnamed material/);

    expect(await screen.findByRole('button', { name: 'Photo 1 of 1' })).toBeOnTheScreen();
  });

  it('keeps an existing material when its edits are discarded', async () => {
    const material = await createTestMaterial(app.database);
    await renderApp(app, `/materials/${material.id}`);
    await pressButton('Edit');
    await fillField('Product', 'Jade');

    await pressButton('Back');
    await pressButton('Discard');

    expect(await getMaterial(app.database, material.id)).toEqual(material);
  });
});

describe('material list', () => {
  it('offers a way back from a search with no match', async () => {
    await createTestMaterial(app.database, { product: 'Celadon' });
    await renderApp(app, '/library');

    await typeText('Search materials', 'shino');
    await pressButton('Show all materials');

    expect(await screen.findByText('Celadon')).toBeOnTheScreen();
  });
});

describe('material screen', () => {
  let clay;
  let piece;

  beforeEach(async () => {
    clay = await createTestMaterial(app.database, { product: 'Buff', type: 'clay' });
    piece = await createTestPiece(app.database, { stage: 'finished', clayBodyId: clay.id });
  });

  it('shows the measured shrinkage of a clay', async () => {
    await createTestStageRecord(app.database, piece.id, 'formed', { heightMm: 100 });
    await createTestStageRecord(app.database, piece.id, 'finished', { heightMm: 88 });

    await renderApp(app, `/materials/${clay.id}`);

    expect(
      await screen.findByText('Shrinks 12% from wet to finished, measured on 1 piece.'),
    ).toBeOnTheScreen();
  });

  it('deletes a material after saying how many pieces use it', async () => {
    await renderApp(app, '/library');
    await pressButton(/Buff/);

    await pressButton('More actions');
    await pressButton('Delete material');
    await screen.findByText(/^1 piece uses it and will keep its name as text/);
    await pressButton('Delete');

    expect(await screen.findByText('No materials yet')).toBeOnTheScreen();
  });
});
