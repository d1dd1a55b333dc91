const COMBINING_ACCENTS = /[\u0300-\u036f]/g;

/** Returns the key by which text is searched and matched: case, accents and spacing are folded. */
export function normalizeText(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(COMBINING_ACCENTS, '')
    .normalize('NFC')
    .replace(/ς/g, 'σ')
    .replace(/[‘’]/g, "'")
    .replace(/[“”]/g, '"')
    .replace(/\s+/g, ' ')
    .trim();
}

/** Returns `text` without surrounding whitespace, or null if it is blank. Records store no ''. */
export function trimToNull(text: string): string | null {
  return text.trim() || null;
}
