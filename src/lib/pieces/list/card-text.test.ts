import { formatCardDetails, formatStageAge } from './card-text';

describe('formatStageAge', () => {
  beforeEach(() => jest.useFakeTimers({ now: new Date(2027, 0, 8) }));
  afterEach(() => jest.useRealTimers());

  it.each([
    ['in_progress', '2027-01-08', 'today'],
    ['in_progress', '2027-01-07', '1 day'],
    ['in_progress', '2027-01-02', '6 days'],
    ['in_progress', '2027-01-20', '20 Jan'],
    ['in_progress', null, null],
    ['completed', '2027-01-02', '2 Jan'],
    ['abandoned', '2027-01-02', '2 Jan'],
  ])('formats status %s with date %s as %s', (status, stageDate, expected) => {
    expect(formatStageAge({ status, stageDate })).toBe(expected);
  });
});

describe('formatCardDetails', () => {
  it.each([
    ['Salt jar', '#12 · Completed · Market'],
    [null, 'Completed · Market'],
  ])('formats a piece with title %j as %s', (title, expected) => {
    const card = { title, pieceNumber: 12, status: 'completed', folderName: 'Market' };

    expect(formatCardDetails(card)).toBe(expected);
  });
});
