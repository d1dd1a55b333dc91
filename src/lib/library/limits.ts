/** For a brand, a product, a recipe's name and an ingredient. */
export const MAX_NAME_LENGTH = 120;
/** For the notes of a material or a recipe, and the text of an inspiration. */
export const MAX_LIBRARY_NOTES_LENGTH = 10_000;

/** For pasted text. The other limits keep a shared recipe below it. */
export const MAX_RECIPE_TEXT_LENGTH = 20_000;
export const MAX_RECIPE_LINE_COUNT = 60;
export const MIN_RECIPE_AMOUNT = 0.0001;
export const MAX_RECIPE_AMOUNT = 1_000_000;

export const MAX_TAG_LENGTH = 40;
export const MAX_TAG_COUNT = 20;
