/** Returns, for an item of listUnavailableFiles, "W1: photo 2 is missing". */
export function describeUnavailableFile(t, {kind, availability, ...params}) {
  return t(`report.unavailableFiles.${kind}.${availability}`, params);
}
