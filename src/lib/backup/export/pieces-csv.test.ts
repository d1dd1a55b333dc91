import Papa from 'papaparse';

import { buildFullRecords, buildNotebookRecords, buildPiece } from '@tests/support/backup-records';

import { buildPiecesCsv } from './pieces-csv';

function buildCsvRows(records) {
  return Papa.parse(buildPiecesCsv(buildNotebookRecords(records)), { header: true }).data;
}

describe('buildPiecesCsv', () => {
  it('starts with a byte order mark', () => {
    expect(buildPiecesCsv(buildNotebookRecords())).toMatch(/^\uFEFFNumber,Title,/);
  });

  it('has one row for each piece, ordered by number', () => {
    const pieces = [10, 2].map((pieceNumber) => buildPiece({ id: `p${pieceNumber}`, pieceNumber }));

    expect(buildCsvRows({ pieces }).map((row) => row.Number)).toEqual(['2', '10']);
  });

  it.each([
    ['Folder', 'Tuesday class'],
    ['Clay body', 'Speckled buff'],
    ['Stage', 'Finished'],
    ['Forming method', 'Wheel'],
    ['Formed width (mm)', '82.55'],
    ['Trimmed notes', 'Foot ring,\n"undercut"'],
    ['Bisque cone', 'Cone 06'],
    ['Finished date', '2026-02-20'],
    ['Layers', 'Floating Blue · Dipped · 2 coats\nTenmoku · Rim · Thin\nWood ash'],
    ['Reflections', '2026-02-20 · Worked: The rim · Improve: The handle'],
    ['Photos', 'photo-1.jpg'],
    ['Videos', 'video-1.mp4'],
  ])('fills the column %s', (header, expectedCell) => {
    expect(buildCsvRows(buildFullRecords())[0][header]).toBe(expectedCell);
  });

  it.each(['=1+1', '+1', '-1', '@SUM(A1)', '\t=1', ' =1', '=1\n+2'])(
    'keeps the title %j from becoming a formula',
    (title) => {
      const [row] = buildCsvRows({ pieces: [buildPiece({ title })] });

      expect(row.Title).toBe(`'${title}`);
    },
  );
});
