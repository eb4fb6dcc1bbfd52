// SQLite, Android and iOS each word a full disk differently, and none has a stable code.
const DISK_FULL_PATTERN =
  /disk is full|ENOSPC|no space left|out of space|enough space/i;

/** Returns the user's text for an `AppError`, or a general one for any other failure. */
export function describeError(t, error) {
  const isDiskFull = DISK_FULL_PATTERN.test(error?.message);
  const fallbackKey = isDiskFull ? 'errors.diskFull' : 'errors.unexpected';
  return t([`errors.${error?.code}`, fallbackKey], {...error?.params});
}
