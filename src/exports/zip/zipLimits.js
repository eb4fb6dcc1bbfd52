import {AppError} from 'domain/AppError';
import {LIMITS} from 'domain/limits';
import {assertFreeSpace} from 'store/files/assertFreeSpace';

// Without ZIP64, the entry count is 16 bits, and 0xFFFF is reserved.
const MAX_ENTRY_COUNT = 0xfffe;
const END_RECORD_BYTES = 22;
// The local and central headers, each with a Unicode path field.
const HEADER_BYTES = 30 + 46 + 2 * 9;
const NAME_COPY_COUNT = 4;

function estimateZipBytes(entries) {
  const encoder = new TextEncoder();
  return entries.reduce(
    (sum, {name, byteCount}) =>
      sum +
      byteCount +
      HEADER_BYTES +
      NAME_COPY_COUNT * encoder.encode(name).length,
    END_RECORD_BYTES,
  );
}

/** Throws unless a ZIP of `entries` fits the format's limits and the free space. */
export async function assertZipFits(fileSystem, entries) {
  const zipBytes = estimateZipBytes(entries);
  if (zipBytes > LIMITS.zipBytes) {
    throw new AppError(
      'zipTooLarge',
      `The ZIP needs ${zipBytes} bytes, and the limit is ${LIMITS.zipBytes}`,
    );
  }
  if (entries.length > MAX_ENTRY_COUNT) {
    throw new AppError(
      'zipTooManyFiles',
      `The ZIP needs ${entries.length} entries, and the limit is ${MAX_ENTRY_COUNT}`,
      {limit: MAX_ENTRY_COUNT},
    );
  }
  await assertFreeSpace(fileSystem, zipBytes, 'exportDiskFull');
}
