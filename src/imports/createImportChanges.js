import {createSave} from 'store/records/changes';

// Photos and attachments are listed by `createdAt`, so it must follow the file's order.
function makeTimesIncreasing(records) {
  let createdAt = -1;
  return records.map(record => {
    createdAt = Math.max(record.createdAt, createdAt + 1);
    return {...record, createdAt};
  });
}

function createOpeningChanges(opening, sortIndex, projectId) {
  const {readings, windowSet, photos, attachments, ...fields} = opening;
  const createChildSave = (type, record) =>
    createSave(type, {...record, openingId: opening.id}, projectId);
  return [
    createSave(
      'opening',
      {...fields, ...readings, projectId, sortIndex},
      projectId,
    ),
    ...(windowSet ? [createChildSave('windowSet', windowSet)] : []),
    ...makeTimesIncreasing(photos).map(photo =>
      createChildSave('photo', photo),
    ),
    ...makeTimesIncreasing(attachments).map(attachment =>
      createChildSave('attachment', attachment),
    ),
  ];
}

/**
 * Returns the changes that save a project's contents, parents first. They carry
 * no version, so the store stamps them as local edits and sync uploads them.
 */
export function createImportChanges({project, openings}) {
  const data = {
    ...project,
    // A content revision has no meaning outside the database that computed it.
    sharedRevision: null,
    // The file lacks this time. With its upper bound, a later change wins in sync.
    sizeRulesEditedAt: project.detailsEditedAt,
  };
  return [
    createSave('project', data, project.id),
    ...openings.flatMap((opening, sortIndex) =>
      createOpeningChanges(opening, sortIndex, project.id),
    ),
  ];
}
