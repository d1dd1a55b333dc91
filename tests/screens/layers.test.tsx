import { act, screen } from 'expo-router/testing-library';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { getPieceDetail } from '@/lib/pieces/detail/piece-detail';
import { fillField, pressButton, pressControl } from '@tests/support/interactions';
import { openPiece } from '@tests/support/open-piece-detail';
import { advanceTime, createTestApp } from '@tests/support/render-app';
import { createTestMaterial } from '@tests/support/test-library';
import { createTestBatch, createTestLayers, getLayerNames } from '@tests/support/test-piece-detail';

let database, piece, otherPiece, layers;

async function dragLayer(layer, translationY, finalState) {
  await act(async () =>
    fireGestureHandler(getByGestureTestId(`drag-${layer.id}`), [
      { state: State.ACTIVE, translationY: 0 },
      { state: State.ACTIVE, translationY },
      { state: finalState, translationY },
    ]),
  );
  await advanceTime(0);
}

beforeEach(async () => {
  const app = await createTestApp();
  database = app.database;
  [piece, otherPiece] = await createTestBatch(database, [{ stage: 'glazed' }, { stage: 'glazed' }]);
  layers = await createTestLayers(database, piece.id, ['White slip', 'Resist', 'Clear']);
  await openPiece(app, piece);
});

describe('the layer list', () => {
  it('moves a layer that is dragged past the end to the last position', async () => {
    await dragLayer(layers[0], 1000, State.END);

    expect(await getLayerNames(database, piece.id)).toEqual(['Resist', 'Clear', 'White slip']);
  });

  it('keeps the order after a canceled drag', async () => {
    await dragLayer(layers[0], 1000, State.CANCELLED);

    expect(await getLayerNames(database, piece.id)).toEqual(['White slip', 'Resist', 'Clear']);
  });

  it.each([
    ['Move up', 'Layer 1: Resist'],
    ['Move down', 'Layer 3: Resist'],
  ])('offers %s as an alternative to dragging', async (action, expectedName) => {
    await pressButton('Reorder Resist');
    await pressButton(action);

    expect(await screen.findByRole('button', { name: expectedName })).toBeVisible();
  });

  it('applies the layers to the rest of the batch', async () => {
    await pressButton('Apply layers to the rest of this batch');

    expect(await getLayerNames(database, otherPiece.id)).toEqual(['White slip', 'Resist', 'Clear']);
  });
});

describe('the layer editor', () => {
  it('saves the values of pressed chips', async () => {
    await pressButton('Layer 3: Clear');

    for (const name of ['Dipped', '2', 'Inside']) await pressControl('radio', name);
    await pressButton('Save');

    expect(await screen.findByText('Dipped · 2 coats · Inside')).toBeVisible();
  });

  it('takes the type of a material that is picked from the library', async () => {
    const material = await createTestMaterial(database, {
      product: 'Jet Black',
      type: 'underglaze',
    });
    await pressButton('Add layer');

    await pressControl('radio', 'Jet Black');
    await pressButton('Save');

    const { layers: savedLayers } = await getPieceDetail(database, piece.id);
    expect(savedLayers[3]).toMatchObject({ materialId: material.id, type: 'underglaze' });
  });

  it('adds no layer when nothing was entered', async () => {
    await pressButton('Add layer');

    await pressButton('Save');

    expect(await screen.findAllByRole('button', { name: /^Layer \d/ })).toHaveLength(3);
  });

  it('asks before Back discards input', async () => {
    await pressButton('Add layer');
    await fillField('Location', 'Rim');

    await pressButton('Back');

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });

  it('deletes the layer after a confirmation', async () => {
    await pressButton('Layer 2: Resist');

    await pressButton('Delete layer');
    await pressButton('Delete');

    expect(await screen.findByRole('button', { name: 'Layer 2: Clear' })).toBeVisible();
  });
});
