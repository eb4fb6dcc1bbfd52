/** Follows the system clock until `setTime` stops it at a given time. */
export function createFakeClock({time = null} = {}) {
  let fixedTime = time;
  const getTime = () => fixedTime ?? Date.now();

  return {
    getTime,
    /** `nextTime` is in epoch milliseconds; null resumes the system clock. */
    setTime(nextTime) {
      fixedTime = nextTime;
    },
    advanceTime(durationMs) {
      fixedTime = getTime() + durationMs;
    },
  };
}
