import {cleanText} from './snapshot/cleanText';

// Reserved on Windows or in a file URL. Bidirectional controls can disguise an extension.
const UNSAFE_CHARACTER_PATTERN = /[<>:"/\\|?*#%\u202A-\u202E\u2066-\u2069]/g;
const WINDOWS_DEVICE_PATTERN = /^(con|prn|aux|nul|com\d|lpt\d) *(\.|$)/i;
// Two segments, their numbers and an extension stay below the 255-byte limit.
const MAX_SEGMENT_BYTES = 100;
const FALLBACK_SEGMENT = 'Mullion';

function truncateToBytes(text, maxByteCount) {
  const encoder = new TextEncoder();
  const characters = Array.from(text).slice(0, maxByteCount);
  while (encoder.encode(characters.join('')).length > maxByteCount) {
    characters.pop();
  }
  return characters.join('');
}

const padNumber = (number, length) => String(number).padStart(length, '0');

/** Converts `text` to a part of a file name that iOS, Android and Windows accept. */
export function createSafeSegment(text) {
  const safeText = cleanText(text)
    .normalize('NFC')
    .replace(UNSAFE_CHARACTER_PATTERN, '-')
    .replace(/\s+/g, ' ');
  const segment = truncateToBytes(safeText, MAX_SEGMENT_BYTES).replace(
    /^[. -]+|[. -]+$/g,
    '',
  );
  return WINDOWS_DEVICE_PATTERN.test(segment)
    ? `_${segment}`
    : segment || FALLBACK_SEGMENT;
}

/** Returns `name` with the local date and time of `time`: "Flat 4B 2026-03-12 0930". */
export function createBaseName(name, time) {
  const date = new Date(time);
  const month = padNumber(date.getMonth() + 1, 2);
  const day = padNumber(date.getDate(), 2);
  const hours = padNumber(date.getHours(), 2);
  const minutes = padNumber(date.getMinutes(), 2);
  return `${createSafeSegment(name)} ${date.getFullYear()}-${month}-${day} ${hours}${minutes}`;
}

/** Returns, for example, "001-Flat 4B". The number makes the name unique. */
export function createBackupDirectoryName(projectName, projectIndex) {
  return `${padNumber(projectIndex + 1, 3)}-${createSafeSegment(projectName)}`;
}

export function getExtension(path) {
  return path.slice(path.lastIndexOf('.') + 1);
}

// The numbers make a name unique, whatever the labels and their letter case.
function createEntryPrefix({label, openingIndex, fileIndex}) {
  return [
    padNumber(openingIndex + 1, 3),
    createSafeSegment(label),
    padNumber(fileIndex + 1, 2),
  ].join('-');
}

/** Returns, for example, "photos/001-W1-02.jpg". */
export function createPhotoEntryName(position) {
  return `photos/${createEntryPrefix(position)}.jpg`;
}

/** Returns, for example, "attachments/001-W1-01-plan.pdf". */
export function createAttachmentEntryName(position, {name, filePath}) {
  const stem = createSafeSegment(name.replace(/(.)\.[a-z]\w{1,4}$/i, '$1'));
  return `attachments/${createEntryPrefix(position)}-${stem}.${getExtension(filePath)}`;
}
