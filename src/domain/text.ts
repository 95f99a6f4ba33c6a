/** Counts Unicode code points, as SQLite's `length()` does. */
export function countCodePoints(text: string): number {
  return Array.from(text).length;
}

/** Replaces each run of control characters, line breaks included, with a space, and trims. */
export function normalizeLine(text: string): string {
  return text.replace(/[\u0000-\u001f]+/g, ' ').trim();
}

/** Trims `text` and removes NUL characters, at which SQLite would truncate it. */
export function normalizeParagraphs(text: string): string {
  return text.replace(/\u0000/g, '').trim();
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
