import {AppError} from 'domain/AppError';

/** Returns `record`, or throws if it is null, as after a synced deletion. */
export function requireRecord(record, type, id) {
  if (!record) {
    throw new AppError('notFound', `No ${type} has the id ${id}`);
  }
  return record;
}
