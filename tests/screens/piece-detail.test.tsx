import { screen } from 'expo-router/testing-library';
import { Keyboard } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { getPieceDetail } from '@/lib/pieces/detail/piece-detail';
import { pressButton, pressControl, typeText } from '@tests/support/interactions';
import {
  choosePieceAction,
  findStageChip,
  openNewPiece,
  openPiece,
} from '@tests/support/open-piece-detail';
import { createTestApp, renderApp } from '@tests/support/render-app';
import { createTestMedia } from '@tests/support/test-media';
import { createTestBatch, getStageFields } from '@tests/support/test-piece-detail';
import { createTestPiece } from '@tests/support/test-records';

const findSelectedTab = (name) => screen.findByRole('tab', { name, selected: true });

describe('Piece Detail', () => {
  it('opens on the tab of the current stage', async () => {
    await openNewPiece({ stage: 'bisque' });

    expect(await findSelectedTab('Bisque Fired')).toBeVisible();
  });

  it('shows the form, the clay and the position in the batch', async () => {
    const app = await createTestApp();
    const [, piece] = await createTestBatch(app.database, [
      {},
      { form: 'Mug', clayBodyText: 'Buff' },
    ]);

    await openPiece(app, piece);

    expect(screen.getByText('Mug · Buff · 2 of 2')).toBeVisible();
  });

  it('offers a button that closes an open keyboard', async () => {
    const dismissSpy = jest.spyOn(Keyboard, 'dismiss');
    await useKeyboardState.withImplementation(
      (selectState) => selectState({ isVisible: true }),
      async () => {
        await openNewPiece();
        dismissSpy.mockClear();
        await pressButton('Done typing');
      },
    );

    expect(dismissSpy).toHaveBeenCalledTimes(1);
  });

  it('explains a link to a piece that does not exist', async () => {
    await renderApp(await createTestApp(), '/pieces/missing');

    expect(await screen.findByText('This piece isn’t here')).toBeVisible();
  });
});

describe('Advance', () => {
  it('selects the tab of the next stage', async () => {
    await openNewPiece();

    await pressButton('Advance to next stage');

    expect(await findSelectedTab('Trimmed')).toBeVisible();
  });

  it('keeps what was typed since when it is undone', async () => {
    const { database, piece } = await openNewPiece();
    await pressButton('Advance to next stage');
    await typeText('Weight', '380');

    await pressButton('Undo');

    await findStageChip('Formed · In progress');
    expect(await getStageFields(database, piece.id, 'trimmed')).toMatchObject({
      weightG: 380,
      date: null,
    });
  });
});

describe('the stage menu', () => {
  it('moves the piece to any stage', async () => {
    await openNewPiece({ stage: 'finished' });

    await pressButton('Stage: Finished · Completed');
    await pressControl('radio', 'Trimmed');

    expect(await findStageChip('Trimmed · In progress')).toBeVisible();
  });

  it('removes the date that a move wrote on Undo', async () => {
    const { database, piece } = await openNewPiece();
    await pressButton('Stage: Formed · In progress');
    await pressControl('radio', 'Finished');

    await pressButton('Undo');

    await findStageChip('Formed · In progress');
    expect(await getStageFields(database, piece.id, 'finished')).toMatchObject({ date: null });
  });
});

describe('the overflow menu', () => {
  it('abandons the piece, which removes Advance', async () => {
    await openNewPiece();

    await choosePieceAction('Mark as abandoned');

    await findStageChip('Formed · Abandoned');
    expect(screen.queryByRole('button', { name: 'Advance to next stage' })).toBeNull();
  });

  it('resumes an abandoned piece', async () => {
    await openNewPiece({ stage: 'finished', status: 'abandoned' });

    await choosePieceAction('Resume this piece');

    expect(await findStageChip('Finished · Completed')).toBeVisible();
  });

  it('makes another piece with a value that is still being typed', async () => {
    await openNewPiece({ form: 'Mug' });
    await typeText('Wet weight', '450');

    await choosePieceAction('Make another');

    await screen.findByRole('heading', { name: 'Mug #2' });
    expect(screen.getByLabelText('Wet weight')).toHaveDisplayValue('450');
  });

  it('deletes the piece and returns to the Notebook', async () => {
    const { database, piece } = await openNewPiece();

    await choosePieceAction('Delete piece');
    await pressButton('Delete');

    await screen.findByText('No pieces yet');
    expect(await getPieceDetail(database, piece.id)).toBeNull();
  });
});

describe('Summary', () => {
  it('opens the tab of a timeline entry', async () => {
    await openNewPiece();
    await pressControl('tab', 'Summary');

    await pressButton('Glazed');

    expect(await findSelectedTab('Glazed')).toBeVisible();
  });

  it('groups the media in stage order', async () => {
    const app = await createTestApp();
    const piece = await createTestPiece(app.database);
    for (const stage of ['finished', 'formed']) await createTestMedia(app, piece.id, { stage });
    await openPiece(app, piece);

    await pressControl('tab', 'Summary');

    const headings = await screen.findAllByRole('heading', { name: /^(Formed|Trimmed|Finished)$/ });
    expect(headings.map((heading) => heading.props.children)).toEqual(['Formed', 'Finished']);
  });
});
