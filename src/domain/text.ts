/** Counts Unicode code points, as SQLite's `length()` does. */
export function countCodePoints(text: string): number {
  return Array.from(text).length;
}

/** UTF-8 cannot encode a lone surrogate: SQLite would return it as three code points. */
function replaceLoneSurrogates(text: string): string {
  return text.replace(/[\ud800-\udbff][\udc00-\udfff]|[\ud800-\udfff]/g, (match) =>
    match.length === 2 ? match : '\ufffd',
  );
}

/** Replaces each run of control characters, line breaks included, with a space, and trims. */
export function normalizeLine(text: string): string {
  return replaceLoneSurrogates(text)
    .replace(/[\u0000-\u001f]+/g, ' ')
    .trim();
}

/** Trims `text` and removes NUL characters, at which SQLite would truncate it. */
export function normalizeParagraphs(text: string): string {
  return replaceLoneSurrogates(text)
    .replace(/\u0000/g, '')
    .trim();
}

export function splitLines(text: string): string[] {
  return text
    .split('\n')
    .map(normalizeLine)
    .filter((line) => line !== '');
}

/** Returns the form in which names are compared for uniqueness. */
export function getComparisonKey(name: string): string {
  return normalizeLine(name).normalize('NFC').toLowerCase();
}

export function capitalizeFirstLetter(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}
