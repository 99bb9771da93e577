const INVISIBLE_CHARACTERS = /[\u00ad\u200b\u200e\u200f\u2060\ufeff]/g;
// eslint-disable-next-line no-control-regex
const WHITESPACE_AND_CONTROLS = /[\s\u0000-\u001f\u007f-\u009f]+/g;
const COMBINING_MARKS = /[\u0300-\u036f]/g;

/** Returns one trimmed line in NFC, with single spaces and no invisible characters. */
export function normalizeText(text: string): string {
  return text
    .replace(INVISIBLE_CHARACTERS, '')
    .normalize('NFC')
    .replace(WHITESPACE_AND_CONTROLS, ' ')
    .trim();
}

/** Returns the form in which texts are compared by search: no case and no accents. */
export function toSearchKey(text: string): string {
  return normalizeText(text)
    .normalize('NFD')
    .replace(COMBINING_MARKS, '')
    .toLowerCase()
    .replaceAll('ß', 'ss');
}

/** Cuts `text` to `maxLength` code units without splitting a surrogate pair. */
export function truncateText(text: string, maxLength: number): string {
  return text
    .slice(0, maxLength)
    .replace(/[\ud800-\udbff]$/, '')
    .trimEnd();
}
