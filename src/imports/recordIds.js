/** Returns the ids of a project's contents, `{project, openings}`. */
export function listRecordIds({project, openings}) {
  const records = openings.flatMap(opening => [
    opening,
    ...(opening.windowSet
      ? [opening.windowSet, ...opening.windowSet.elements]
      : []),
    ...opening.photos,
    ...opening.attachments,
  ]);
  return [project, ...records].map(record => record.id);
}

/** Returns a copy of a project's contents in which each id comes from `createId`. */
export function replaceRecordIds({project, openings}, createId) {
  const replaceId = record => ({...record, id: createId()});
  return {
    project: replaceId(project),
    openings: openings.map(opening => ({
      ...replaceId(opening),
      windowSet: opening.windowSet && {
        ...replaceId(opening.windowSet),
        elements: opening.windowSet.elements.map(replaceId),
      },
      photos: opening.photos.map(replaceId),
      attachments: opening.attachments.map(replaceId),
    })),
  };
}
