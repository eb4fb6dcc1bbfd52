// Record layouts: PKWARE's APPNOTE.TXT, section 4.3. Numbers are little-endian.
import {AppError} from 'domain/AppError';
import {createDataView, getUint64, readBytes} from './readBytes';

const END_RECORD = {signature: 0x06054b50, byteCount: 22};
const ZIP64_LOCATOR = {signature: 0x07064b50, byteCount: 20};
const ZIP64_END_RECORD = {signature: 0x06064b50, byteCount: 56};
const MAX_COMMENT_BYTES = 0xffff;

export const createZipDamagedError = message =>
  new AppError('importZipDamaged', message);

/** Resolves to a DataView of the `record` at `position`, or null if it is not there. */
export async function readRecord(fileSystem, file, position, record) {
  if (position < 0) {
    return null;
  }
  const view = createDataView(
    await readBytes(fileSystem, file, position, record.byteCount),
  );
  const isPresent =
    view.byteLength === record.byteCount &&
    view.getUint32(0, true) === record.signature;
  return isPresent ? view : null;
}

// A comment of any length follows the end record, so the search runs backwards.
async function readEndRecord(fileSystem, file) {
  const maxByteCount = END_RECORD.byteCount + MAX_COMMENT_BYTES;
  const tailPosition = Math.max(0, file.byteCount - maxByteCount);
  const tail = createDataView(
    await readBytes(fileSystem, file, tailPosition, maxByteCount),
  );
  const lastIndex = tail.byteLength - END_RECORD.byteCount;
  for (let index = lastIndex; index >= 0; index--) {
    if (tail.getUint32(index, true) === END_RECORD.signature) {
      return {
        position: tailPosition + index,
        directoryByteCount: tail.getUint32(index + 12, true),
        directoryStart: tail.getUint32(index + 16, true),
      };
    }
  }
  throw createZipDamagedError('The ZIP has no end record');
}

async function readZip64EndRecord(fileSystem, file, endRecord) {
  const locator = await readRecord(
    fileSystem,
    file,
    endRecord.position - ZIP64_LOCATOR.byteCount,
    ZIP64_LOCATOR,
  );
  if (!locator) {
    return null;
  }
  const position = getUint64(locator, 8);
  const view = await readRecord(fileSystem, file, position, ZIP64_END_RECORD);
  if (!view) {
    throw createZipDamagedError(`No ZIP64 end record at position ${position}`);
  }
  return {
    position,
    directoryByteCount: getUint64(view, 40),
    directoryStart: getUint64(view, 48),
  };
}

/** Resolves to the `{start, end}` positions of the ZIP's central directory. */
export async function locateCentralDirectory(fileSystem, file) {
  const endRecord = await readEndRecord(fileSystem, file);
  const {position, directoryStart, directoryByteCount} =
    (await readZip64EndRecord(fileSystem, file, endRecord)) ?? endRecord;
  const end = directoryStart + directoryByteCount;
  // A ZIP that is cut off after its nested XLSX ends with that XLSX's end record.
  if (end !== position) {
    throw createZipDamagedError(
      `The central directory ends at ${end}, and the end record is at ${position}`,
    );
  }
  return {start: directoryStart, end};
}
