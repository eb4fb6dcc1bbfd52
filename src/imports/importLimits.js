import {LIMITS} from 'domain/limits';

export const IMPORT_LIMITS = {
  // A project file is parsed in memory. 2,000 openings take about 4 MB.
  projectFileBytes: 50 * 1024 * 1024,
  // Also applies to photos, which Mullion itself keeps far smaller.
  mediaFileBytes: LIMITS.attachmentBytes,
  // A full ZIP, plus the metadata entry that macOS adds for each file.
  entryCount: 2 ** 17,
};

export const toMegabytes = byteCount => byteCount / (1024 * 1024);
