import { buildPieceEditorValues, parseQuantity, pieceEditorSchema } from './piece-editor-schema';

describe('parseQuantity', () => {
  it.each([
    ['1', 1],
    [' 50 ', 50],
    ['１２', 12],
    ['١٢', 12],
    ['', 1],
  ])('reads %j as %d', (text, expected) => {
    expect(parseQuantity(text)).toBe(expected);
  });

  it.each(['0', '51', '-2', '2.5', '1e1', '0x10', '1 2', '1²', 'twelve'])('rejects %j', (text) => {
    expect(parseQuantity(text)).toBeNull();
  });
});

describe('pieceEditorSchema', () => {
  it('trims text and converts blank text to null', () => {
    const values = buildPieceEditorValues({ title: ' Salt jar ', form: ' ', clayBodyText: ' ' });

    expect(pieceEditorSchema.parse(values).fields).toEqual({
      title: 'Salt jar',
      form: null,
      folderId: null,
      clayBodyId: null,
      clayBodyText: null,
    });
  });

  it.each([
    [120, true],
    [121, false],
  ])('validates a title of %d characters as %s', (length, expected) => {
    const values = buildPieceEditorValues({ title: 'x'.repeat(length) });

    expect(pieceEditorSchema.safeParse(values).success).toBe(expected);
  });
});
