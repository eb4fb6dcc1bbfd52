import {AppError} from 'domain/AppError';
import {isReadOnly} from 'domain/statusTransitions';
import {queryAsJson} from '../queryAsJson';
import {requireRecord} from '../requireRecord';
import {projectTable} from './table';

// Derived, so that editing an opening never rewrites the project's record.
const LAST_EDITED_AT = `max(detailsEditedAt, coalesce((
  SELECT updatedAt FROM recordVersions
  WHERE projectId = projects.id AND type != 'project'
  ORDER BY updatedAt DESC LIMIT 1), 0))`;

const CARD_COLUMNS = ['id', 'name', 'client', 'site', 'status', 'isRecovered'];

/** Returns what the project cards show, most recently edited first. */
export async function listProjects(store) {
  const rows = await queryAsJson(store, {
    columns: [...CARD_COLUMNS, 'lastEditedAt', 'openingCount'],
    sql: `SELECT ${CARD_COLUMNS.join(', ')},
       ${LAST_EDITED_AT} AS lastEditedAt,
       (SELECT count(*) FROM openings WHERE projectId = projects.id) AS openingCount
     FROM projects ORDER BY lastEditedAt DESC, id`,
  });
  return rows.map(projectTable.parseRow);
}

export function getProject(store, projectId) {
  return projectTable.selectRecord(store, projectId);
}

/** Returns the project, or throws if it is missing or Closed. */
export async function getEditableProject(store, projectId) {
  const project = requireRecord(
    await getProject(store, projectId),
    'project',
    projectId,
  );
  if (isReadOnly(project)) {
    throw new AppError('projectClosed', `Project ${projectId} is closed`);
  }
  return project;
}

/**
 * Returns a text that changes with the project's content, but not with its
 * status. The latest timestamp would miss an old edit that syncs late.
 */
export async function getContentRevision(store, project) {
  const [{revision}] = await store.query(
    `SELECT count(*) || '/' || coalesce(sum(updatedAt), 0) AS revision
     FROM recordVersions
     WHERE projectId = ? AND type != 'project' AND NOT isDeleted`,
    [project.id],
  );
  const {detailsEditedAt, sizeRulesEditedAt} = project;
  return `${detailsEditedAt}/${sizeRulesEditedAt ?? 0}/${revision}`;
}
