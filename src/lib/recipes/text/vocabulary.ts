function joinAlternatives(alternatives: string): string {
  return `(?:${alternatives.trim().split(/\s+/).join('|')})`;
}

const BASE_MATERIAL_STEMS = joinAlternatives(String.raw`
  spar\b feldspat syenite neph custer cornwall cornish silica flint quart?z kaolin \bepk\b clay
  grolleg \bom.?4 redart goldart albany alberta ravenscrag barnard frit whiting chalk limestone
  wollastonite dolomite talc borate borax gerstley colemanite spodumene petalite lithium strontium
  barium magnesium zinc \bash\b oxide? carb(?:onate)?\b alumina grog \bsand\b molochite kyanite
  mullite pyrophyllite pyrax cryolite lepidolite ulexite granite basalt pumice stone\b slip\b
  ^3\d{3}$
`);

/** Colorants, opacifiers and suspenders. */
const ADDITIVE_STEMS = joinAlternatives(String.raw`
  bentonit veegum \bcmc\b macaloid epsom rutil ilmenit \btin\b zirco pax\b titan [ck]obalt copper
  \biron\b \brio\b chrom mangan nickel ochre stain\b mason
`);

const PROSE_WORDS = joinAlternatives(String.raw`
  the to for if is it at on in with when until then than about by from per over under add
  cones? fire(?!\s?clay) fired firing bisque kiln hold soak ramp cool temp \S*temp[eé]ratur[ae]? degrees?
  sieved? dip dips apply coats? layers? thickness seconds? secs? minutes? mins hours? hrs?
  cups? tsp tbsp teaspoons? tablespoons? scoops? ml liters? litres? mg mm
  water gravity sg density batch makes yield page date rating version test tested mixed bucket cost price
  shrinks shrinkage absorption expansion loi ratio sio2 al2o3 b2o3 k2o na2o knao cao mgo r2o
  h2o wasser eau agua acqua (?:seger)?kegel sk grav viscosity hydrometer coe li2o bao sro p2o5
`);

/** The first words of a suggestion, such as "Try rutile 4". */
const SUGGESTION_WORDS = joinAlternatives(String.raw`
  or try use see less more sub substitute swap replace reduce increase needs? was
`);

/** The labels of numbers that are not amounts, such as "Tile 14" and "March 2019". */
const REFERENCE_LABELS = joinAlternatives(String.raw`
  tile shelf jar sample piece pot mug bowl glaze recipe lot load number no\.? (?:.+\s)?(?:pp?|pg)\.
  january february march april may june july august september october november december
`);

const KNOWN_MATERIAL = new RegExp(`${BASE_MATERIAL_STEMS}|${ADDITIVE_STEMS}`, 'i');
const KNOWN_ADDITIVE = new RegExp(ADDITIVE_STEMS, 'i');
const PROSE = new RegExp(String.raw`(?:^|[\s,/])${PROSE_WORDS}(?:$|[\s,./])|[:°!?]|^s\.g\b`, 'i');
const REMARK = new RegExp(`^${SUGGESTION_WORDS} |^${REFERENCE_LABELS}$`, 'i');
const PRODUCT_NUMBER =
  /(?:\b(?:frit|fritte|ferro|fusion|mason|stain)[ -]\d{4,6}|\bminspar[ -]200|\bdarvan[ -](?:7|811)|\bom[ -]4|(?<!6 )\btile[ -]6|(?:#|\bno\.?) \d+)$/i;
const MAX_INGREDIENT_WORD_COUNT = 7;

/** It only resolves doubtful lines: an ingredient does not have to be known. */
export function isKnownMaterial(text: string): boolean {
  return KNOWN_MATERIAL.test(text);
}

export function isKnownAdditive(text: string): boolean {
  return KNOWN_ADDITIVE.test(text);
}

/** Returns false for a sentence, and for a label such as "Specific gravity". */
export function isPlausibleIngredient(name: string): boolean {
  const mainText = name.replace(/\([^()]*\)/g, '').trim();
  const wordCount = mainText.split(' ').length;
  return (
    /\p{L}.|.\p{L}|^\d{4}$/u.test(mainText) &&
    !PROSE.test(mainText) &&
    !REMARK.test(mainText) &&
    wordCount <= MAX_INGREDIENT_WORD_COUNT
  );
}

/** Returns true if the last number of `text` is part of a name, as in "Ferro Frit 3134". */
export function endsWithProductNumber(text: string): boolean {
  return PRODUCT_NUMBER.test(text);
}
