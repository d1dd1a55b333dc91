import { fireEvent, screen, waitFor } from 'expo-router/testing-library';

import { getDateDaysAgo } from '@/lib/dates/calendar-date';
import { DOUBLE_TAP_INTERVAL_MS } from '@/lib/feedback/double-tap';
import { PIECES_PER_PAGE } from '@/lib/pieces/list/list-pieces';
import { pressButton, pressControl } from '@tests/support/interactions';
import { getLoadedCards, loadNextPage } from '@tests/support/notebook-screen';
import { advanceTime, createTestApp, renderApp } from '@tests/support/render-app';
import { listStoredPieces } from '@tests/support/test-pieces';
import { createTestPiece, createTestStageRecord } from '@tests/support/test-records';

/** Renders `mugCount` mugs that were formed six days ago. */
async function renderMugs(mugCount) {
  const app = await createTestApp();
  for (let index = 0; index < mugCount; index++) {
    const piece = await createTestPiece(app.database, { form: 'Mug' });
    await createTestStageRecord(app.database, piece.id, 'formed', { date: getDateDaysAgo(6) });
  }
  await renderApp(app);
  await screen.findByTestId('piece-list');
  await advanceTime(100);
  return app;
}

async function pressAdvance(name) {
  await pressButton(name);
  await screen.findByRole('button', { name: 'Undo' });
}

async function sortByLongestWaiting() {
  await pressButton(/^Sort by/);
  await pressControl('radio', 'Longest waiting');
}

async function recordStatements(app, runAction) {
  const spy = jest.spyOn(app.connection, 'executeStatement');
  await runAction();
  const statements = spy.mock.calls.map(([statement]) => statement);
  spy.mockRestore();
  return statements;
}

const getLoadedNumbers = () => getLoadedCards().map((card) => card.pieceNumber);

describe('Advance on a card', () => {
  it('shows the next stage on the card and in the stage counts', async () => {
    await renderMugs(1);

    await pressAdvance('Advance Mug #1 to Trimmed');

    expect(screen.getByRole('button', { name: /Trimmed · today$/ })).toBeOnTheScreen();
    expect(screen.getByRole('checkbox', { name: 'Trimmed 1' })).toBeOnTheScreen();
  });

  it('restores the stage and its day count on Undo', async () => {
    await renderMugs(1);
    await pressAdvance('Advance Mug #1 to Trimmed');

    await pressButton('Undo');

    expect(await screen.findByRole('button', { name: /Formed · 6 days$/ })).toBeOnTheScreen();
  });

  it('advances once on a double tap', async () => {
    const app = await renderMugs(1);
    const button = await screen.findByRole('button', { name: /^Advance Mug #1/ });

    fireEvent.press(button);
    await advanceTime(DOUBLE_TAP_INTERVAL_MS - 1);
    fireEvent.press(button);
    await advanceTime(DOUBLE_TAP_INTERVAL_MS);

    expect(await listStoredPieces(app.database)).toMatchObject([{ stage: 'trimmed' }]);
  });

  it('shows no Undo that the second tap of a double tap could press', async () => {
    await renderMugs(1);

    fireEvent.press(await screen.findByRole('button', { name: /^Advance Mug #1/ }));
    await advanceTime(DOUBLE_TAP_INTERVAL_MS - 1);

    expect(screen.queryByRole('button', { name: 'Undo' })).toBeNull();
  });

  it('shows a failed write and keeps the stage', async () => {
    const app = await renderMugs(1);
    await app.connection.executeScript('PRAGMA query_only = ON');
    jest.spyOn(console, 'warn').mockImplementationOnce(jest.fn());

    await pressButton('Advance Mug #1 to Trimmed');

    expect(await screen.findByText(/^That change wasn’t saved/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: /Formed · 6 days$/ })).toBeOnTheScreen();
  });
});

describe('the list after Advance', () => {
  it('keeps its order when sorted by longest waiting', async () => {
    await renderMugs(3);
    await sortByLongestWaiting();

    await pressAdvance('Advance Mug #1 to Trimmed');

    expect(getLoadedNumbers()).toEqual([1, 2, 3]);
  });

  it('keeps a card that no longer matches the stage filter', async () => {
    await renderMugs(3);
    await pressControl('checkbox', 'Formed 3');

    await pressAdvance('Advance Mug #2 to Trimmed');

    expect(getLoadedNumbers()).toEqual([3, 2, 1]);
  });

  it('applies the stage filter again when it next gains focus', async () => {
    await renderMugs(3);
    await pressControl('checkbox', 'Formed 3');
    await pressAdvance('Advance Mug #2 to Trimmed');

    await pressButton('Folders');
    await pressButton('Back');

    await waitFor(() => expect(getLoadedNumbers()).toEqual([3, 1]));
  });

  it('shows a filtered-out card again on Undo', async () => {
    await renderMugs(3);
    await pressAdvance('Advance Mug #2 to Trimmed');
    await pressControl('checkbox', 'Formed 2');

    await pressButton('Undo');

    await waitFor(() => expect(getLoadedNumbers()).toEqual([3, 2, 1]));
  });

  it('lists a card once when its new sort key is on a later page', async () => {
    const mugCount = PIECES_PER_PAGE + 2;
    await renderMugs(mugCount);
    await sortByLongestWaiting();
    await pressAdvance('Advance Mug #1 to Trimmed');

    await loadNextPage();

    expect(getLoadedNumbers()).toEqual(Array.from({ length: mugCount }, (_, index) => index + 1));
  });

  it('runs the same statements however many pages are loaded', async () => {
    const mugCount = PIECES_PER_PAGE * 4;
    const app = await renderMugs(mugCount);
    const recordAdvance = (number) =>
      recordStatements(app, () => pressAdvance(`Advance Mug #${number} to Trimmed`));
    const expectedStatements = await recordAdvance(mugCount);
    for (let pageIndex = 1; pageIndex < 4; pageIndex++) await loadNextPage();

    const statements = await recordAdvance(mugCount - 1);

    expect(getLoadedCards()).toHaveLength(mugCount);
    expect(statements).toEqual(expectedStatements);
  });

  it('reads no page while Piece Detail covers it', async () => {
    const app = await renderMugs(1);
    await pressButton(/^Mug #1, /);
    await screen.findByRole('tab', { name: 'Summary' });
    await advanceTime(DOUBLE_TAP_INTERVAL_MS);
    const pageStatement = expect.stringContaining('order by "piece_index"."creationSortKey"');

    const coveredStatements = await recordStatements(app, () =>
      pressAdvance('Advance to next stage'),
    );
    const focusedStatements = await recordStatements(app, () => pressButton('Back'));

    expect(coveredStatements).not.toContainEqual(pageStatement);
    expect(focusedStatements).toContainEqual(pageStatement);
  });
});
