import pTimeout from 'p-timeout';

const CALL_TIMEOUT_MS = 2 * 60_000;
const METHOD_NAMES = [
  'getStatus',
  'pushRecords',
  'pullRecords',
  'downloadFile',
];

/**
 * Returns the methods that a pass calls. Each rejects after a timeout, and at
 * once if `isActive()` is false, which ends a pass when sync is turned off.
 */
export function guardSyncStore(syncStore, isActive) {
  function guardMethod(name) {
    return async (...args) => {
      if (!isActive()) {
        throw new Error(`${name} was called after sync had stopped`);
      }
      const message = `${name} took longer than ${CALL_TIMEOUT_MS} ms`;
      return pTimeout(syncStore[name](...args), CALL_TIMEOUT_MS, message);
    };
  }
  return Object.fromEntries(
    METHOD_NAMES.map(name => [name, guardMethod(name)]),
  );
}
