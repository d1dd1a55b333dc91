import { act, screen } from 'expo-router/testing-library';

import { NOTES_DEBOUNCE_MS } from '@/components/pieces/stages/stage-controls';
import { DOUBLE_TAP_INTERVAL_MS } from '@/lib/feedback/double-tap';
import * as stageRecordHooks from '@/lib/pieces/stage-records/use-stage-records';
import { FakePager } from '@dev/fakes/fake-pager';
import { setAppState } from '@tests/support/app-state';
import { fillField, pressButton, pressControl, typeText } from '@tests/support/interactions';
import { choosePieceAction, openPiece } from '@tests/support/open-piece-detail';
import { advanceTime, createTestApp } from '@tests/support/render-app';
import { getStageFields } from '@tests/support/test-piece-detail';
import { createTestPiece, createTestStageRecord } from '@tests/support/test-records';

// It displays as "12.01" cm, so a save of the displayed text would change it.
const STORED_HEIGHT_MM = 120.123;

let app, piece;
const getFormedFields = () => getStageFields(app.database, piece.id, 'formed');
const getWriteCount = async () =>
  (await app.connection.executeStatement('select total_changes()', []))[0][0];
const setReadOnly = (isReadOnly) =>
  app.connection.executeScript(`PRAGMA query_only = ${isReadOnly}`);

function swipeToPage(pageIndex) {
  return act(async () => screen.UNSAFE_getByType(FakePager).props.onPageChange(pageIndex));
}

async function moveToGlazed() {
  await pressButton(/^Stage: /);
  await pressControl('radio', 'Glazed');
}

beforeEach(async () => {
  app = await createTestApp();
  piece = await createTestPiece(app.database);
  await createTestStageRecord(app.database, piece.id, 'formed', { heightMm: STORED_HEIGHT_MM });
  await openPiece(app, piece);
});

describe('a measurement', () => {
  it('is saved when editing ends, and no other field is', async () => {
    await fillField('Width', '8,5');

    expect(await getFormedFields()).toMatchObject({ widthMm: 85, heightMm: STORED_HEIGHT_MM });
  });

  it('is displayed in the unit from Settings after editing ends', async () => {
    await fillField('Wet weight', '1.2 kg');

    expect(await screen.findByDisplayValue('1200')).toBeVisible();
  });

  it('is cleared by blank text', async () => {
    await fillField('Height', '');

    expect(await getFormedFields()).toMatchObject({ heightMm: null });
  });

  it('is not saved half typed, even when the notes are', async () => {
    await typeText('Notes', 'Soft clay');
    await typeText('Width', '1');

    await advanceTime(10 * NOTES_DEBOUNCE_MS);

    expect(await getFormedFields()).toMatchObject({ notes: 'Soft clay', widthMm: null });
  });

  it('is unchanged by an edit that restores the displayed text', async () => {
    await typeText('Height', '12.0');
    await fillField('Height', '12.01');

    expect(await getFormedFields()).toMatchObject({ heightMm: STORED_HEIGHT_MM });
  });

  it.each([
    ['Back', () => pressButton('Back')],
    ['a tab press', () => pressControl('tab', 'Glazed')],
    ['a tab swipe', () => swipeToPage(1)],
    ['Advance', () => pressButton('Advance to next stage')],
    ['opening another screen', () => choosePieceAction('Edit piece')],
    ['the app switcher', () => setAppState('inactive')],
    ['backgrounding', () => setAppState('background')],
  ])('that is still focused is saved by %s', async (_description, performAction) => {
    await typeText('Width', '9');

    await performAction();
    await advanceTime(0);

    expect(await getFormedFields()).toMatchObject({ widthMm: 90 });
  });
});

describe('an invalid measurement', () => {
  beforeEach(async () => {
    await typeText('Height', '30');
    await fillField('Height', '300');
  });

  it('shows its error inline', async () => {
    expect(await screen.findByRole('alert')).toHaveTextContent('Enter 0.1 cm to 200 cm.');
  });

  it('keeps the value from before the edit', async () => {
    expect(await getFormedFields()).toMatchObject({ heightMm: STORED_HEIGHT_MM });
  });

  it('blocks no other field', async () => {
    await fillField('Width', '9');

    expect(await getFormedFields()).toMatchObject({ widthMm: 90 });
  });

  it.each([
    ['Back', () => pressButton('Back')],
    ['a tab swipe', () => swipeToPage(1)],
    ['Advance', () => pressButton('Advance to next stage')],
    ['the stage menu', moveToGlazed],
  ])('is reported after %s hides it', async (_description, performAction) => {
    await performAction();
    await advanceTime(DOUBLE_TAP_INTERVAL_MS);

    expect(
      await screen.findByText('Height wasn’t saved. Enter 0.1 cm to 200 cm.'),
    ).toBeOnTheScreen();
  });
});

describe('notes', () => {
  it('keep a trailing space in the input while a save trims it', async () => {
    await typeText('Notes', 'Soft ');

    await advanceTime(NOTES_DEBOUNCE_MS);

    expect(await getFormedFields()).toMatchObject({ notes: 'Soft' });
    expect(screen.getByLabelText('Notes')).toHaveProp('value', 'Soft ');
  });

  it('are cleared when the text is deleted after a save', async () => {
    await typeText('Notes', 'Soft');
    await advanceTime(NOTES_DEBOUNCE_MS);

    await fillField('Notes', '');

    expect(await getFormedFields()).toMatchObject({ notes: null });
  });
});

describe('a failed write', () => {
  let warningSpy;
  beforeEach(async () => {
    warningSpy = jest.spyOn(console, 'warn').mockImplementation();
    await setReadOnly(true);
    await fillField('Notes', 'Soft clay');
  });
  afterEach(async () => {
    await setReadOnly(false);
    warningSpy.mockRestore();
  });

  it('is shown, and leaves the text in the input', async () => {
    expect(await screen.findByText(/^That change wasn’t saved/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Notes')).toHaveDisplayValue('Soft clay');
  });

  it('can be retried after Back', async () => {
    await pressButton('Back');
    await screen.findByRole('heading', { name: 'Notebook' });
    await setReadOnly(false);

    await pressButton('Retry');

    expect(await getFormedFields()).toMatchObject({ notes: 'Soft clay' });
  });
});

describe('after every stage tab was viewed', () => {
  let initialWriteCount;
  beforeEach(async () => {
    initialWriteCount = await getWriteCount();
    for (const pageIndex of [2, 4, 0]) await swipeToPage(pageIndex);
    await advanceTime(0);
  });

  it('nothing has been written', async () => {
    expect(await getWriteCount()).toBe(initialWriteCount);
  });

  it('typing and saving in one tab renders no other stage tab', async () => {
    // Every stage tab calls this hook once in each render.
    const hookSpy = jest.spyOn(stageRecordHooks, 'useStageWriter');

    await typeText('Wet weight', '45');
    await fillField('Wet weight', '450');

    expect(new Set(hookSpy.mock.calls.map(([, stage]) => stage))).toEqual(new Set(['formed']));
    hookSpy.mockRestore();
  });
});
