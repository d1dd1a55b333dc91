import { removeDuplicateNames } from '@/lib/library/name-lists';
import { normalizeText } from '@/lib/text/normalize-text';

// A "#" before a digit is a number sign, as in "#6 tile".
const TAG_SEPARATOR = /[,，、\n]|(?:^|\s)#(?!\d)/;

/** Reads "handles, Cone 6" or "#handles #rims" as distinct tags. */
export function parseTags(text: string): string[] {
  const tags = text.split(TAG_SEPARATOR).map((tag) =>
    tag
      .replace(/^#(?!\d)/, '')
      .replace(/\s+/g, ' ')
      .trim(),
  );
  return removeDuplicateNames(tags.filter(Boolean));
}

export function formatTags(tags: readonly string[]): string {
  return tags.join(', ');
}

export function hasTag(text: string, tag: string): boolean {
  return parseTags(text).map(normalizeText).includes(normalizeText(tag));
}

/** Returns `text` without `tag` if it has it, and with `tag` at the end otherwise. */
export function toggleTag(text: string, tag: string): string {
  const otherTags = parseTags(text).filter((other) => normalizeText(other) !== normalizeText(tag));
  return formatTags(hasTag(text, tag) ? otherTags : [...otherTags, tag]);
}
