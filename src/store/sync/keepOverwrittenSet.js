import {hasSameElementSizes} from 'domain/lostReadings';
import {parseValues, windowSetSchema} from 'domain/schemas';
import {createSave} from '../records/changes';
import {getWindowSet} from '../windowSets/queries';

/**
 * Returns the changes that keep the opening's stored set as a conflict, if its
 * sizes synced in after the editor had loaded `loadedSet`. Otherwise saving the
 * form would overwrite sizes that its user never saw.
 */
export async function keepOverwrittenSet(store, projectId, loadedSet) {
  const {openingId} = loadedSet;
  const storedSet = await getWindowSet(store, openingId);
  if (!storedSet || hasSameElementSizes(storedSet, loadedSet)) {
    return [];
  }
  const windowSet = parseValues(windowSetSchema, storedSet);
  const conflict = {id: store.createId(), openingId, readings: null, windowSet};
  return [createSave('conflict', conflict, projectId)];
}
