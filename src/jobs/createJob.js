import {throwIfAborted} from './cancellation';

// Long enough that timer latency costs little, short enough for a tap on Cancel.
const TIME_SLICE_MS = 40;

// On React Native, promises and setImmediate are microtasks and never yield.
const yieldToEventLoop = () => new Promise(resolve => setTimeout(resolve, 0));

/** Creates the context of a long operation that yields, reports progress and can be cancelled. */
export function createJob({services, signal, onProgress}) {
  let sliceStartTime = Date.now();
  const isYieldDue = () =>
    Math.abs(Date.now() - sliceStartTime) >= TIME_SLICE_MS;

  return {
    services,
    signal,
    isYieldDue,

    /** Lets the UI run if the time slice has ended, and throws after a cancel. */
    async yieldIfDue() {
      if (isYieldDue()) {
        await yieldToEventLoop();
        sliceStartTime = Date.now();
      }
      throwIfAborted(signal);
    },

    /** `fraction` is from 0 to 1. */
    reportProgress: fraction => onProgress?.(fraction),
  };
}

/** Returns a `job` whose progress from 0 to 1 is reported as `start` to `end`. */
export function createJobStage(job, start, end) {
  return {
    ...job,
    reportProgress: fraction =>
      job.reportProgress(start + fraction * (end - start)),
  };
}

/** Awaits `callback(item, index)` for each item in order, yielding and reporting progress. */
export async function mapWithProgress(job, items, callback) {
  const results = [];
  for (const [index, item] of items.entries()) {
    await job.yieldIfDue();
    results.push(await callback(item, index));
    job.reportProgress((index + 1) / items.length);
  }
  return results;
}
