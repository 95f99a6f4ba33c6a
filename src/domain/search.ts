// Latin, Greek and Cyrillic accents, Hebrew points, Arabic vowel marks and the emoji selector.
// Marks that form a different letter, such as Indic vowel signs and dakuten, are not listed.
const ACCENT_PATTERN =
  /[\u0300-\u036f\u0591-\u05bd\u05bf\u05c1\u05c2\u05c7\u064b-\u065f\u0670\ufe0f]/g;
const APOSTROPHE_PATTERN = /[’‘ʼʻ´`′]/g;

// Letters that Unicode decomposition and lower-casing leave distinct from their search form.
const LETTER_REPLACEMENTS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ħ: 'h',
  ı: 'i',
  ς: 'σ',
};
const REPLACED_LETTER_PATTERN = new RegExp(`[${Object.keys(LETTER_REPLACEMENTS).join('')}]`, 'g');

/**
 * Folds case, accents, character width and apostrophe style. The `searchTitle` column stores this
 * form, so a change here needs a migration that rewrites the column.
 */
export function normalizeSearchText(text: string): string {
  return text
    .replace(APOSTROPHE_PATTERN, "'")
    .normalize('NFKD')
    .toLowerCase()
    .replace(ACCENT_PATTERN, '')
    .replace(REPLACED_LETTER_PATTERN, (letter) => LETTER_REPLACEMENTS[letter] ?? letter)
    .normalize('NFC');
}

export function getSearchTerms(query: string): string[] {
  return normalizeSearchText(query)
    .split(/\s+/)
    .filter((term) => term !== '');
}

/**
 * True when every word of `query` occurs somewhere in `title`. A caller that tests many titles
 * passes `searchTerms`, to normalise `query` only once.
 */
export function matchesSearchQuery(
  title: string,
  query: string,
  searchTerms: readonly string[] = getSearchTerms(query),
): boolean {
  const searchTitle = normalizeSearchText(title);
  return searchTerms.every((term) => searchTitle.includes(term));
}
