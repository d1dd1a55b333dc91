interface PieceTitleFields {
  title: string | null;
  form: string | null;
  pieceNumber: number;
}

/** Returns the title, or "Mug #12" or "Piece #12" for an untitled piece. */
export function getPieceTitle({ title, form, pieceNumber }: PieceTitleFields): string {
  const noun = form ?? 'Piece';
  return title ?? `${noun.charAt(0).toUpperCase()}${noun.slice(1)} #${pieceNumber}`;
}

/** Omits the brand when a product is set, so that the name equals the same product typed as text. */
export function getMaterialName(material: {
  brand: string | null;
  product: string | null;
}): string {
  return material.product ?? material.brand ?? 'Unnamed material';
}

export function getRecipeName(recipe: { name: string | null }): string {
  return recipe.name ?? 'Unnamed recipe';
}
