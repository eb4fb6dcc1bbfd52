const FIRST_RETRY_DELAY_MS = 5_000;
const MAX_RETRY_DELAY_MS = 5 * 60_000;

/**
 * Runs `task` on request, never twice at once. `task` resolves to false to be
 * retried with exponential backoff, and must not reject.
 */
export function createScheduler(task) {
  let timer = null;
  let timerDelayMs = Infinity;
  let retryDelayMs = FIRST_RETRY_DELAY_MS;
  let isRunning = false;
  let deferredDelayMs = Infinity;
  let isStopped = false;

  function clearTimer() {
    clearTimeout(timer);
    timerDelayMs = Infinity;
  }

  async function runTask() {
    clearTimer();
    isRunning = true;
    const isDone = await task();
    isRunning = false;
    const delayMs = Math.min(deferredDelayMs, isDone ? Infinity : retryDelayMs);
    deferredDelayMs = Infinity;
    retryDelayMs = isDone
      ? FIRST_RETRY_DELAY_MS
      : Math.min(retryDelayMs * 2, MAX_RETRY_DELAY_MS);
    requestRun(delayMs);
  }

  /** Requests a run after `delayMs`. Requests in the meantime share that run. */
  function requestRun(delayMs) {
    if (isRunning) {
      deferredDelayMs = Math.min(deferredDelayMs, delayMs);
    } else if (!isStopped && delayMs < timerDelayMs) {
      clearTimer();
      timerDelayMs = delayMs;
      timer = setTimeout(runTask, delayMs);
    }
  }

  function stop() {
    isStopped = true;
    clearTimer();
  }

  return {requestRun, stop};
}
