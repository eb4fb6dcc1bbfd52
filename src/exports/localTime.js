const MS_PER_MINUTE = 60 * 1000;

/**
 * Returns the Date whose UTC fields are the local time of `time`. ZIP and XLSX
 * store local times, but their libraries write a Date's UTC fields.
 */
export function shiftToLocalTime(time) {
  return new Date(time - new Date(time).getTimezoneOffset() * MS_PER_MINUTE);
}
