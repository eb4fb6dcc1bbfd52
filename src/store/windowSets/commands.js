import {AppError} from 'domain/AppError';
import {parseValues, windowSetSchema} from 'domain/schemas';
import {createOpeningChange} from '../openings/commands';
import {getEditableOpening} from '../openings/queries';
import {createDeletion, createSave} from '../records/changes';
import {keepOverwrittenSet} from 'store/sync/keepOverwrittenSet';
import {createWindowSetCopy} from './createWindowSetCopy';
import {getWindowSet} from './queries';

/**
 * Stores `values` as the set of the opening `openingId`, or of a new opening
 * with the values `newOpening`. `loadedSet` is the stored set that editing began
 * with, or null for a new set. Resolves to the opening's id.
 */
export function saveWindowSet(
  store,
  {projectId, openingId, newOpening, loadedSet = null, values},
) {
  return store.writeChanges(async () => {
    const fields = parseValues(windowSetSchema, values);
    const id = newOpening ? store.createId() : openingId;
    const previousOpeningId = loadedSet?.openingId;
    const changes = loadedSet
      ? await keepOverwrittenSet(store, projectId, loadedSet)
      : [];
    if (newOpening) {
      changes.push(
        await createOpeningChange(store, {projectId, id, values: newOpening}),
      );
    } else {
      await getEditableOpening(store, id);
    }

    const storedSet = await getWindowSet(store, id);
    if (storedSet && id !== previousOpeningId) {
      throw new AppError('openingHasSet', `Opening ${id} already has a set`);
    }
    if (previousOpeningId && id !== previousOpeningId) {
      const deletion = await createDeletion(
        store,
        'windowSet',
        previousOpeningId,
      );
      changes.push(...deletion.changes);
    }

    const windowSet = createWindowSetCopy(store, fields, id);
    const setId = storedSet?.id ?? windowSet.id;
    changes.push(createSave('windowSet', {...windowSet, id: setId}, projectId));
    return {changes, result: id};
  });
}

export function deleteWindowSet(store, openingId) {
  return store.writeChanges(async () => {
    await getEditableOpening(store, openingId);
    return createDeletion(store, 'windowSet', openingId);
  });
}
