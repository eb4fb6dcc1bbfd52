import './installWebGlobals';
import {
  ERR_AMBIGUOUS_ARCHIVE,
  ERR_BAD_FORMAT,
  ERR_CENTRAL_DIRECTORY_NOT_FOUND,
  ERR_ENCRYPTED,
  ERR_ENCRYPTED_CENTRAL_DIRECTORY,
  ERR_ENTRY_DATA_OUT_OF_BOUNDS,
  ERR_EOCDR_LOCATOR_ZIP64_NOT_FOUND,
  ERR_EOCDR_NOT_FOUND,
  ERR_EXTRAFIELD_ZIP64_NOT_FOUND,
  ERR_INVALID_COMPRESSED_DATA,
  ERR_INVALID_CRC32,
  ERR_INVALID_UNCOMPRESSED_SIZE,
  ERR_LOCAL_FILE_HEADER_NOT_FOUND,
  ERR_OVERLAPPING_ENTRY,
  ERR_SPLIT_ZIP_FILE,
  ERR_UNSAFE_FILENAME,
  ERR_UNSUPPORTED_COMPRESSION,
  ERR_UNSUPPORTED_ENCRYPTION,
  ERR_UNSUPPORTED_UINT64,
} from '@zip.js/zip.js/index-native.cjs';
import {AppError} from 'domain/AppError';

// zip.js identifies its errors by their message.
const DAMAGE_MESSAGES = [
  ERR_AMBIGUOUS_ARCHIVE,
  ERR_BAD_FORMAT,
  ERR_CENTRAL_DIRECTORY_NOT_FOUND,
  ERR_ENTRY_DATA_OUT_OF_BOUNDS,
  ERR_EOCDR_LOCATOR_ZIP64_NOT_FOUND,
  ERR_EOCDR_NOT_FOUND,
  ERR_EXTRAFIELD_ZIP64_NOT_FOUND,
  ERR_INVALID_COMPRESSED_DATA,
  ERR_INVALID_CRC32,
  ERR_INVALID_UNCOMPRESSED_SIZE,
  ERR_LOCAL_FILE_HEADER_NOT_FOUND,
  ERR_OVERLAPPING_ENTRY,
  ERR_SPLIT_ZIP_FILE,
  ERR_UNSUPPORTED_UINT64,
];
const CODES_BY_MESSAGE = new Map([
  [ERR_ENCRYPTED, 'importEncrypted'],
  [ERR_ENCRYPTED_CENTRAL_DIRECTORY, 'importEncrypted'],
  [ERR_UNSUPPORTED_ENCRYPTION, 'importEncrypted'],
  [ERR_UNSUPPORTED_COMPRESSION, 'importUnsupportedCompression'],
  [ERR_UNSAFE_FILENAME, 'importUnsafePath'],
]);

/**
 * Returns an error of zip.js as an AppError, and any other error unchanged.
 * `entryName` is absent for an error in the central directory.
 */
export function convertZipError(error, entryName) {
  const damageCode = entryName ? 'importEntryDamaged' : 'importZipDamaged';
  const code = DAMAGE_MESSAGES.includes(error.message)
    ? damageCode
    : CODES_BY_MESSAGE.get(error.message);
  const fileName = entryName ?? error.filename;
  return code
    ? new AppError(code, `zip.js refused the input: ${error.message}`, {
        fileName,
      })
    : error;
}
