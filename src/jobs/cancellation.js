import {AppError} from 'domain/AppError';

const createCancellationError = () =>
  new AppError('jobCancelled', 'The signal of the job was aborted');

export const isCancellation = error => error?.code === 'jobCancelled';

export function throwIfAborted(signal) {
  if (signal?.aborted) {
    throw createCancellationError();
  }
}

/** Settles as `promise` does, or rejects as soon as `signal` aborts. */
export function raceWithAbort(promise, signal) {
  return new Promise((resolve, reject) => {
    const handleAbort = () => reject(createCancellationError());
    signal?.addEventListener('abort', handleAbort);
    promise
      .then(resolve, reject)
      .finally(() => signal?.removeEventListener('abort', handleAbort));
    throwIfAborted(signal);
  });
}
