import {evaluateOpening} from 'domain/evaluateOpening';
import {attachmentTable} from '../attachments/table';
import {listOpenings} from '../openings/queries';
import {openingTable} from '../openings/table';
import {photoTable} from '../photos/table';
import {listWindowSets} from '../windowSets/queries';
import {getContentRevision, getProject} from './queries';
import {projectTable} from './table';

const IN_PROJECT = 'openingId IN (SELECT id FROM openings WHERE projectId = ?)';

function groupByOpening(records) {
  const groups = new Map();
  for (const record of records) {
    const group = groups.get(record.openingId) ?? [];
    group.push(record);
    groups.set(record.openingId, group);
  }
  return groups;
}

async function getSetsByOpening(store, openings) {
  const openingIds = openings.map(opening => opening.id);
  const windowSets = await listWindowSets(store, openingIds);
  return new Map(windowSets.map(windowSet => [windowSet.openingId, windowSet]));
}

async function getPhotoCounts(store, projectId) {
  const rows = await store.query(
    `SELECT openingId, count(*) AS photoCount FROM photos
     WHERE ${IN_PROJECT} GROUP BY openingId`,
    [projectId],
  );
  return new Map(rows.map(row => [row.openingId, row.photoCount]));
}

/**
 * Returns `{project, openings, contentRevision}`, or null. The openings are in
 * order, each with `windowSet`, `photoCount` and `evaluation`.
 */
export async function getProjectOverview(store, projectId) {
  const project = await getProject(store, projectId);
  if (!project) {
    return null;
  }
  const openings = await listOpenings(store, projectId);
  const setsByOpening = await getSetsByOpening(store, openings);
  const photoCounts = await getPhotoCounts(store, projectId);
  return {
    project,
    contentRevision: await getContentRevision(store, project),
    openings: openings.map(opening => {
      const windowSet = setsByOpening.get(opening.id) ?? null;
      return {
        ...opening,
        windowSet,
        photoCount: photoCounts.get(opening.id) ?? 0,
        evaluation: evaluateOpening(opening, project, windowSet),
      };
    }),
  };
}

async function getFilesByOpening(store, table, projectId) {
  const clause = `WHERE ${IN_PROJECT} ORDER BY createdAt, id`;
  return groupByOpening(await table.selectRecords(store, clause, [projectId]));
}

/**
 * Returns the overview with each opening's `photos` and `attachments`, read
 * with no write in between.
 */
export function getProjectContents(store, projectId) {
  return store.readConsistently(async () => {
    const overview = await getProjectOverview(store, projectId);
    if (!overview) {
      return null;
    }
    const photos = await getFilesByOpening(store, photoTable, projectId);
    const attachments = await getFilesByOpening(
      store,
      attachmentTable,
      projectId,
    );
    const openings = overview.openings.map(opening => ({
      ...opening,
      photos: photos.get(opening.id) ?? [],
      attachments: attachments.get(opening.id) ?? [],
    }));
    return {...overview, openings};
  });
}

/** Returns a Map from each of `projectIds` to its count of openings with warnings. */
export async function countOpeningsWithWarnings(store, projectIds) {
  const projects = await projectTable.selectByColumn(store, 'id', projectIds);
  const openings = await openingTable.selectByColumn(
    store,
    'projectId',
    projectIds,
  );
  const setsByOpening = await getSetsByOpening(store, openings);
  const projectsById = new Map(projects.map(project => [project.id, project]));
  const counts = new Map(projectIds.map(projectId => [projectId, 0]));
  for (const opening of openings) {
    const {projectId} = opening;
    const project = projectsById.get(projectId);
    const windowSet = setsByOpening.get(opening.id);
    if (
      project &&
      evaluateOpening(opening, project, windowSet).warnings.length > 0
    ) {
      counts.set(projectId, counts.get(projectId) + 1);
    }
  }
  return counts;
}
