import {AppError} from 'domain/AppError';
import {toMegabytes} from '../importLimits';

export function assertEntryFits({name, byteCount}, maxByteCount) {
  if (byteCount > maxByteCount) {
    throw new AppError(
      'importEntryTooLarge',
      `Entry ${name} has ${byteCount} bytes, and the limit is ${maxByteCount}`,
      {fileName: name, limit: toMegabytes(maxByteCount)},
    );
  }
}
