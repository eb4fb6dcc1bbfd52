import {createNameBasedId} from 'domain/createNameBasedId';
import {hasSameElementSizes, listLostFields} from 'domain/lostReadings';
import {pickReadings} from 'domain/readingFields';
import {parseValues, windowSetSchema} from 'domain/schemas';
import {createSave} from 'store/records/changes';
import {getRecordKey, getVersions} from 'store/records/versions';
import {hasSeen, markPending} from './versionOrder';

/** Returns the measurements of `loser` if they differ from those of `winner`, or null. */
function getLostValues(winner, {type, data}) {
  if (
    type === 'opening' &&
    winner.data &&
    listLostFields(data, winner.data).length > 0
  ) {
    return {readings: pickReadings(data), windowSet: null};
  }
  if (type === 'windowSet' && !hasSameElementSizes(data, winner.data)) {
    return {readings: null, windowSet: parseValues(windowSetSchema, data)};
  }
  return null;
}

// The conflict depends on the loser alone, so every device creates the same one.
function createConflict(loser, values) {
  const {updatedAt, deviceId} = loser.version;
  const name = `${getRecordKey(loser)}/${updatedAt}/${deviceId}`;
  const id = createNameBasedId(name);
  return markPending({
    ...createSave(
      'conflict',
      {id, openingId: loser.openingId, ...values},
      loser.projectId,
    ),
    version: {generation: 0, updatedAt, deviceId, basedOn: {}},
  });
}

/**
 * Returns the changes that keep the measurements of each live `loser` whose
 * `winner` had not seen it. A conflict that was dismissed is not created again.
 */
export async function createConflicts(store, pairs) {
  const conflicts = pairs.flatMap(({winner, loser}) => {
    const values =
      !hasSeen(winner.version, loser.version) && getLostValues(winner, loser);
    return values ? [createConflict(loser, values)] : [];
  });
  const storedVersions = await getVersions(store, conflicts);
  return conflicts.filter(
    conflict => !storedVersions.has(getRecordKey(conflict)),
  );
}
