import {AppError} from 'domain/AppError';
import {showErrorToast} from './showToast';

/** Runs `write` and shows a failure as a toast with Retry. Never rejects. */
export async function writeWithRetry(write) {
  try {
    await write();
  } catch (error) {
    // An AppError is a refusal, which a second attempt would only repeat.
    const onRetry =
      error instanceof AppError ? undefined : () => writeWithRetry(write);
    showErrorToast(error, {onRetry});
  }
}
