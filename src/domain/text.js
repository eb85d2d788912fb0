const PRINTABLE_ASCII = /^[ -~]*$/;
const SURROGATE_PAIR_OR_LONE_SURROGATE =
  /[\ud800-\udbff][\udc00-\udfff]|[\ud800-\udfff]/g;
const INVISIBLE_CHARACTER = /[\p{Default_Ignorable_Code_Point}\ufff9-\ufffb]/gu;
// Joiners, variation selectors and tags select the glyphs of emoji and of Arabic and Indic text.
const GLYPH_SELECTOR =
  /\p{Join_Control}|\p{Variation_Selector}|[\u{e0020}-\u{e007f}]/u;
const WHITESPACE_OR_CONTROL_RUN = /[\s\p{Cc}]+/gu;
// NFKC turns symbols such as U+2122 and U+00B2 into letters and digits, which spell another value.
const RUN_WITHOUT_SYMBOLS = /[^\p{So}\p{No}\p{Nl}]+/gu;
// Latin, Greek and Cyrillic accents, then Hebrew and Arabic vowel points.
const DIACRITIC = /[\u0300-\u036f]|[\u05b0-\u05bd]|[\u064b-\u0652]/g;

/** Search equivalents that Unicode decomposition does not produce. */
const FOLDED_CHARACTERS = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ı: 'i',
  ς: 'σ',
  '‘': "'",
  '’': "'",
};
const FOLDED_CHARACTER = new RegExp(
  `[${Object.keys(FOLDED_CHARACTERS).join('')}]`,
  'g',
);

/** Returns the number of code points in `text`. */
export function countCodePoints(text) {
  return Array.from(text).length;
}

function removeLoneSurrogates(text) {
  return text.replace(SURROGATE_PAIR_OR_LONE_SURROGATE, match =>
    match.length === 2 ? match : '',
  );
}

function collapseWhitespace(text) {
  return text.replace(WHITESPACE_OR_CONTROL_RUN, ' ').trim();
}

/**
 * Returns `text` as one trimmed line for display, without control characters, direction
 * marks or lone surrogates. Glyph selectors stay, unless no character is visible.
 */
export function normalizeLine(text) {
  if (PRINTABLE_ASCII.test(text)) {
    return collapseWhitespace(text);
  }
  const line = collapseWhitespace(
    removeLoneSurrogates(text).replace(INVISIBLE_CHARACTER, character =>
      GLYPH_SELECTOR.test(character) ? character : '',
    ),
  );
  return line.replace(INVISIBLE_CHARACTER, '').trim() === '' ? '' : line;
}

/**
 * Returns `text` as one trimmed line for parsing: no invisible character remains, and
 * compatibility forms such as full-width letters become their plain equivalents (NFKC).
 */
export function normalizeForParsing(text) {
  if (PRINTABLE_ASCII.test(text)) {
    return collapseWhitespace(text);
  }
  return collapseWhitespace(
    removeLoneSurrogates(text)
      .replace(INVISIBLE_CHARACTER, '')
      .replace(RUN_WITHOUT_SYMBOLS, run => run.normalize('NFKC')),
  );
}

/** Returns the form of `text` that search compares. It ignores case, width and diacritics. */
export function foldForSearch(text) {
  const line = normalizeForParsing(text).toLowerCase();
  if (PRINTABLE_ASCII.test(line)) {
    return line;
  }
  return line
    .normalize('NFD')
    .replace(DIACRITIC, '')
    .replace(FOLDED_CHARACTER, character => FOLDED_CHARACTERS[character]);
}
