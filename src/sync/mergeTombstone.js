import {listAncestors} from 'store/records/listAncestors';
import {getFilePaths, loadRecords} from 'store/records/loadRecords';
import {
  getRecordKey,
  getVersions,
  listSubtreeVersions,
} from 'store/records/versions';
import {createConflicts} from './createConflicts';
import {mergeChangeSets} from './mergeChangeSets';
import {assertSameParents} from './mergeRecords';
import {recoverRecords} from './recoverRecords';
import {hasSeen, isNewerThan, markPending} from './versionOrder';

// Based on nothing, so that other devices that hold `record` recover it as well.
function createFollowingTombstone(record) {
  const generation = record.version.generation + 1;
  const version = {...record.version, generation, basedOn: {}};
  return markPending({...record, version, data: null});
}

async function recoverUnseenEdits(store, tombstone, records) {
  switch (tombstone.type) {
    case 'openingOrder':
    case 'conflict':
      return {};
    case 'windowSet':
      // An opening holds one set, so it cannot take a copy.
      return {
        changes: await createConflicts(store, [
          {winner: tombstone, loser: records[0]},
        ]),
      };
    default:
      return recoverRecords(store, records);
  }
}

/** Deletes what `winners` leave of the subtree of `root`, and recovers unseen edits. */
async function deleteSubtree(store, root, winners) {
  const records = await loadRecords(
    store,
    await listSubtreeVersions(store, root),
  );
  const getTombstone = record => winners.get(getRecordKey(record));
  const deletion = {
    changes: records
      .filter(record => !getTombstone(record))
      .map(createFollowingTombstone),
    removedFiles: records.flatMap(getFilePaths),
  };
  const isAllSeen = records.every(record =>
    hasSeen(getTombstone(record)?.version, record.version),
  );
  if (isAllSeen) {
    return deletion;
  }
  // Pushing the tombstone again removes the unseen originals from iCloud.
  return mergeChangeSets([
    deletion,
    {changes: [markPending(root)]},
    await recoverUnseenEdits(store, root, records),
  ]);
}

/**
 * Returns the change set that applies `tombstone` and those of its descendants.
 * They are pushed as one record, so a partly deleted project is never recovered.
 */
export async function mergeTombstone(store, {descendants, ...tombstone}) {
  const tombstones = [
    tombstone,
    ...descendants.map(descendant => ({...descendant, data: null})),
  ];
  const storedVersions = await getVersions(store, tombstones);
  tombstones.forEach(record => assertSameParents(record, storedVersions));
  const getStored = record => storedVersions.get(getRecordKey(record));

  const winners = new Map(
    tombstones
      .filter(record => isNewerThan(record.version, getStored(record)))
      .map(record => [getRecordKey(record), record]),
  );
  const isBeingDeleted = record =>
    winners.has(getRecordKey(record)) && getStored(record)?.isDeleted === false;
  const roots = [...winners.values()].filter(
    record =>
      isBeingDeleted(record) && !listAncestors(record).some(isBeingDeleted),
  );

  const changeSets = [{changes: [...winners.values()]}];
  for (const root of roots) {
    changeSets.push(await deleteSubtree(store, root, winners));
  }
  return mergeChangeSets(changeSets);
}
