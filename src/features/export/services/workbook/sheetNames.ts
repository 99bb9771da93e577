import {
  normalizeText,
  truncateText,
} from '../../../../domain/text/normalizeText';

const MAX_NAME_LENGTH = 31;
/** Forbidden by Excel, or in need of escaping in a formula or a link. */
const UNSAFE_CHARACTERS = /[\\/?*[\]:'"&<>#!_]/g;
/** Excel reserves the name of its change history, in its own language. */
const RESERVED_NAMES = ['history', 'verlauf'];

/** Returns a valid sheet name for each of `titles`. The names differ even if case is ignored. */
export function createSheetNames(
  titles: string[],
  fallbackTitle: string,
): string[] {
  const usedNames = new Set(RESERVED_NAMES);
  return titles.map(title => {
    const baseName =
      normalizeText(title.replace(UNSAFE_CHARACTERS, ' ')) || fallbackTitle;
    let name = truncateText(baseName, MAX_NAME_LENGTH);
    for (
      let copyNumber = 2;
      usedNames.has(name.toLowerCase());
      copyNumber += 1
    ) {
      const suffix = ` (${copyNumber})`;
      name = truncateText(baseName, MAX_NAME_LENGTH - suffix.length) + suffix;
    }
    usedNames.add(name.toLowerCase());
    return name;
  });
}
