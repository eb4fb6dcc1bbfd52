const UNITS = ['bytes', 'kilobytes', 'megabytes', 'gigabytes'];
const UNIT_FACTOR = 1024;

/** "412 KB", or "1.5 MB" with one decimal below 10. */
export function formatFileSize(t, byteCount) {
  let size = byteCount;
  let unitIndex = 0;
  while (Math.round(size) >= UNIT_FACTOR && unitIndex < UNITS.length - 1) {
    size /= UNIT_FACTOR;
    unitIndex += 1;
  }
  return t(`common.fileSize.${UNITS[unitIndex]}`, {
    size,
    formatParams: {
      size: {maximumFractionDigits: size < 10 ? 1 : 0, useGrouping: false},
    },
  });
}
