import { normalizeText } from '@/lib/text/normalize-text';

import type { PostRecord } from './fake-records';

function tokenizeText(text: string): string[] {
  return (
    normalizeText(text)
      .replaceAll("'", '')
      .match(/\d+½?|\p{L}+/gu) ?? []
  );
}

/** Every word of `search` must match as a prefix, and every number exactly. */
export function matchesSearch(post: PostRecord, search: string): boolean {
  const { pieceTitle, caption, process } = post;
  const layers = process?.layers ?? [];
  const texts = [
    pieceTitle,
    caption,
    process?.clayBody,
    process?.cone && `cone ${process.cone}`,
    process?.atmosphere,
    ...layers.flatMap((layer) => [layer.material, layer.type, layer.method, layer.location]),
  ];
  const postTokens = tokenizeText(texts.filter(Boolean).join(' '));
  const searchTokens = tokenizeText(search);
  return (
    searchTokens.length > 0 &&
    searchTokens.every((searchToken) =>
      /^\d/.test(searchToken)
        ? postTokens.includes(searchToken)
        : postTokens.some((postToken) => postToken.startsWith(searchToken)),
    )
  );
}
