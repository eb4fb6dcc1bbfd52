import {hasSameElementSizes, listLostFields} from 'domain/lostReadings';
import {getEditableOpening} from '../openings/queries';
import {openingTable} from '../openings/table';
import {createDeletion, createSave} from '../records/changes';
import {createWindowSetCopy} from '../windowSets/createWindowSetCopy';
import {listWindowSets} from '../windowSets/queries';
import {conflictTable} from './conflictTable';

/** Returns those of the selected conflicts that differ from the stored values. */
async function listUnresolvedConflicts(store, clause, params) {
  const conflicts = await conflictTable.selectRecords(
    store,
    `${clause} ORDER BY updatedAt DESC, id`,
    params,
  );
  if (conflicts.length === 0) {
    return [];
  }
  const ids = conflicts.map(conflict => conflict.openingId);
  const openings = await openingTable.selectByColumn(store, 'id', ids);
  const sets = await listWindowSets(store, ids);
  const openingsById = new Map(openings.map(opening => [opening.id, opening]));
  const setsByOpening = new Map(sets.map(set => [set.openingId, set]));
  return conflicts
    .filter(conflict => openingsById.has(conflict.openingId))
    .map(conflict => ({
      ...conflict,
      opening: openingsById.get(conflict.openingId),
      currentSet: setsByOpening.get(conflict.openingId) ?? null,
    }))
    .filter(({readings, windowSet, opening, currentSet}) =>
      readings
        ? listLostFields(readings, opening).length > 0
        : !hasSameElementSizes(windowSet, currentSet),
    );
}

/** Returns the conflicts, newest first, each with `opening` and `currentSet`. */
export function listOpeningConflicts(store, openingId) {
  return listUnresolvedConflicts(store, 'WHERE openingId = ?', [openingId]);
}

/**
 * Returns the openings that have a conflict, each with `projectName`. Without
 * `projectId`, it covers all projects.
 */
export async function listConflictedOpenings(store, projectId = null) {
  const conflicts = await listUnresolvedConflicts(
    store,
    'WHERE ?1 IS NULL OR ?1 = (SELECT projectId FROM openings WHERE id = openingId)',
    [projectId],
  );
  if (conflicts.length === 0) {
    return [];
  }
  return store.query(
    `SELECT openings.id, projectId, label, room, projects.name AS projectName
     FROM openings JOIN projects ON projects.id = projectId
     WHERE openings.id IN (SELECT value FROM json_each(?))
     ORDER BY projectName, sortIndex`,
    [JSON.stringify(conflicts.map(conflict => conflict.openingId))],
  );
}

/** Deletes `conflict`, unless the opening has yet to store `restoredReadings`. */
export function resolveConflict(store, conflict, restoredReadings = {}) {
  return store.writeChanges(async () => {
    const opening = await getEditableOpening(store, conflict.openingId);
    const isStored = Object.entries(restoredReadings).every(
      ([field, valueMm]) => opening[field] === valueMm,
    );
    return isStored ? createDeletion(store, 'conflict', conflict.id) : {};
  });
}

/** Replaces the opening's set with the one in `conflict`, and deletes `conflict`. */
export function restoreWindowSet(store, conflict) {
  return store.writeChanges(async () => {
    const {id, projectId} = await getEditableOpening(store, conflict.openingId);
    const windowSet = createWindowSetCopy(store, conflict.windowSet, id);
    const {changes} = await createDeletion(store, 'conflict', conflict.id);
    return {
      changes: [createSave('windowSet', windowSet, projectId), ...changes],
    };
  });
}
