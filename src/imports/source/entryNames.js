// Parent segments, absolute paths and drive letters.
const ESCAPING_PATH_PATTERN = /(^|\/)\.\.(\/|$)|^\/|^[a-z]:/i;

/** Undoes the backslashes of Windows tools and the decomposed accents of macOS. */
export function normalizeEntryName(name) {
  return name.replaceAll('\\', '/').normalize('NFC');
}

export const isEscapingPath = name => ESCAPING_PATH_PATTERN.test(name);

/** Returns the part of `name` up to and including its last slash. */
export const getDirectoryPrefix = name =>
  name.slice(0, name.lastIndexOf('/') + 1);

/** macOS stores the metadata of "a.json" as "__MACOSX/._a.json" or "._a.json". */
export function isJsonEntryName(name) {
  const baseName = name.slice(getDirectoryPrefix(name).length);
  return /\.json$/i.test(baseName) && !baseName.startsWith('._');
}
