/** Android shares files from the cache directory only. */
export function getExportDirectory(fileSystem) {
  return `${fileSystem.cacheDirectory}/exports`;
}

let jobCount = 0;

/** Returns a new directory name, which starts with the job's start time. */
export function createJobDirectoryName(time) {
  jobCount += 1;
  return `${time}-${jobCount}`;
}

export function parseJobStartTime(directoryName) {
  return Number.parseInt(directoryName, 10);
}
