import { groupByKey } from '@/lib/collections/arrays';
import { normalizeText } from '@/lib/text/normalize-text';

const MAX_COMPLETION_COUNT = 10;

/** Keeps the first spelling of each name, ignoring case, accents and spacing. */
export function removeDuplicateNames(names: readonly string[]): string[] {
  return [...groupByKey(names, normalizeText).values()].flatMap((spellings) =>
    spellings.slice(0, 1),
  );
}

/** Returns the first few `names` that contain `text`. */
export function findCompletions(names: readonly string[], text: string): string[] {
  const key = normalizeText(text);
  return names.filter((name) => normalizeText(name).includes(key)).slice(0, MAX_COMPLETION_COUNT);
}
