export const LIMITS = {
  minReadingMm: 50,
  maxReadingMm: 10000,
  maxSizeRuleMm: 200,
  projectNameLength: 80,
  labelLength: 40,
  shortTextLength: 200,
  notesLength: 5000,
  openingsPerProject: 2000,
  elementsPerSet: 20,
  photosPerOpening: 100,
  dimensionLinesPerPhoto: 20,
  attachmentBytes: 50 * 1024 * 1024,
  // The largest size that a ZIP without the ZIP64 extension can address.
  zipBytes: 2 ** 32 - 1,
};
