import {IMPORT_LIMITS} from '../importLimits';
import {assertEntryFits} from '../source/assertEntryFits';

function resolveEntries(source, records) {
  return records.flatMap(record => {
    const entry = record.entryName && source.getMediaEntry(record.entryName);
    if (!entry) {
      return [];
    }
    assertEntryFits(entry, IMPORT_LIMITS.mediaFileBytes);
    return [{...record, entry}];
  });
}

/**
 * Returns `contents` with the source's `entry` on each photo and attachment.
 * Those whose file was never included are dropped.
 */
export function resolveMedia(source, contents) {
  return {
    ...contents,
    openings: contents.openings.map(opening => ({
      ...opening,
      photos: resolveEntries(source, opening.photos),
      attachments: resolveEntries(source, opening.attachments),
    })),
  };
}

export function countMedia({openings}) {
  return {
    photoCount: openings.flatMap(opening => opening.photos).length,
    attachmentCount: openings.flatMap(opening => opening.attachments).length,
  };
}
