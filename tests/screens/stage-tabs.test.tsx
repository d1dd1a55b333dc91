import { screen } from 'expo-router/testing-library';

import { getDateDaysAgo } from '@/lib/dates/calendar-date';
import { fillField, pressButton, selectOption, typeText } from '@tests/support/interactions';
import { openNewPiece, openPiece } from '@tests/support/open-piece-detail';
import { createTestApp } from '@tests/support/render-app';
import {
  createMeasuredPiece,
  createTestBatch,
  getStageFields,
} from '@tests/support/test-piece-detail';
import { createTestPiece, createTestStageRecord } from '@tests/support/test-records';

describe('stage fields', () => {
  it.each([
    ['Height', '4 1/2', { heightMm: 114.3 }],
    ['Wet weight', '1 lb 4 oz', { wetWeightG: 566.9904625 }],
  ])('%s has a keyboard for %j in US units', async (label, text, expectedFields) => {
    const { database, piece } = await openNewPiece(
      {},
      { settings: { lengthUnit: 'in', weightUnit: 'lb' } },
    );

    await fillField(label, text);

    expect(screen.getByLabelText(label)).toHaveProp('keyboardType', 'numbers-and-punctuation');
    expect(await getStageFields(database, piece.id, 'formed')).toMatchObject(expectedFields);
  });

  it.each([
    ['Yesterday', getDateDaysAgo(1)],
    ['Clear date', null],
  ])('saves the date choice %s', async (choice, expectedDate) => {
    const app = await createTestApp();
    const piece = await createTestPiece(app.database);
    await createTestStageRecord(app.database, piece.id, 'formed', { date: '2020-03-01' });
    await openPiece(app, piece);

    await pressButton('Date: 1 Mar 2020');
    await pressButton(choice);

    expect(await getStageFields(app.database, piece.id, 'formed')).toMatchObject({
      date: expectedDate,
    });
  });

  it('saves a cone from the full list', async () => {
    const { database, piece } = await openNewPiece({ stage: 'bisque' });

    await selectOption('Bisque cone', '010 · 903 °C');

    expect(await getStageFields(database, piece.id, 'bisque')).toMatchObject({ cone: '010' });
  });

  it('replaces the cone chips with the cone that is pressed', async () => {
    await openNewPiece({ stage: 'glazed' });

    await pressButton('Cone 6');

    expect(await screen.findByRole('button', { name: 'Firing cone: 6 · 1222 °C' })).toBeVisible();
    expect(screen.queryByRole('button', { name: 'Cone 10' })).toBeNull();
  });
});

describe('shrinkage', () => {
  it('is measured when Finished receives a size', async () => {
    const app = await createTestApp();
    await openPiece(app, await createMeasuredPiece(app.database, null));

    await fillField('Height', '8.8');

    expect(await screen.findByText('Shrank 12% in height since it was formed.')).toBeVisible();
  });

  it('is predicted at Formed from finished pieces of the same clay', async () => {
    const app = await createTestApp();
    await createMeasuredPiece(app.database, 88);
    await openPiece(app, await createTestPiece(app.database, { clayBodyText: 'Stoneware' }));

    await fillField('Height', '20');

    expect(
      await screen.findByText(
        'Your Stoneware shrinks 12% (1 piece), so this should finish about 17.6 cm tall.',
      ),
    ).toBeVisible();
  });
});

describe('Apply to the rest of this batch', () => {
  let app, target;
  const getTargetHeight = async () =>
    (await getStageFields(app.database, target.id, 'formed')).heightMm;

  async function applyHeight({ targetHeightMm }) {
    app = await createTestApp();
    const batch = await createTestBatch(app.database, [{}, {}]);
    target = batch[1];
    await createTestStageRecord(app.database, target.id, 'formed', { heightMm: targetHeightMm });
    await openPiece(app, batch[0]);
    await typeText('Height', '12');
    await pressButton('Apply to the rest of this batch');
  }

  it('copies a value that is still being typed', async () => {
    await applyHeight({ targetHeightMm: null });

    expect(await getTargetHeight()).toBe(120);
  });

  it('can be undone', async () => {
    await applyHeight({ targetHeightMm: null });

    await pressButton('Undo');

    expect(await getTargetHeight()).toBeNull();
  });

  it.each([
    ['Replace', 120],
    ['Fill in blanks only', 90],
    ['Cancel', 90],
  ])('asks before an overwrite, and %s leaves %d mm', async (choice, expectedHeightMm) => {
    await applyHeight({ targetHeightMm: 90 });
    await screen.findByText('This would change the height of 1 other piece.');

    await pressButton(choice);

    expect(await getTargetHeight()).toBe(expectedHeightMm);
  });

  it('is not offered for a piece outside a batch', async () => {
    await openNewPiece();

    expect(screen.queryByRole('button', { name: /rest of this batch/ })).toBeNull();
  });
});

describe('a changed date', () => {
  async function chooseYesterday() {
    await pressButton(/^Date:/);
    await pressButton('Yesterday');
  }

  it('is applied to the batch without the other fields', async () => {
    const app = await createTestApp();
    const [source, target] = await createTestBatch(app.database, [{}, {}]);
    await createTestStageRecord(app.database, source.id, 'formed', {
      heightMm: 120,
      notes: 'Thin',
    });
    await createTestStageRecord(app.database, target.id, 'formed', {
      heightMm: 90,
      date: getDateDaysAgo(0),
    });
    await openPiece(app, source);
    await chooseYesterday();

    await pressButton('Apply to batch');
    await pressButton('Replace');

    expect(await getStageFields(app.database, target.id, 'formed')).toMatchObject({
      date: getDateDaysAgo(1),
      heightMm: 90,
      notes: null,
    });
  });

  it('offers no copy for a piece outside a batch', async () => {
    await openNewPiece();

    await chooseYesterday();

    await screen.findByRole('button', { name: 'Date: Yesterday' });
    expect(screen.queryByRole('button', { name: 'Apply to batch' })).toBeNull();
  });
});
