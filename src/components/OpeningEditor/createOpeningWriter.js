import pLimit from 'p-limit';
import {openingSchema} from 'domain/schemas';
import {createOpening, updateOpening} from 'store/openings/commands';

const isValid = ([name, value]) =>
  openingSchema.shape[name].safeParse(value).success;

/**
 * Writes an editor's changes one after another. A value stays queued until its
 * write has succeeded, and a new opening is stored with its first change.
 */
export function createOpeningWriter(store, {opening, isNew}) {
  const queuedValues = new Map();
  const runInOrder = pLimit(1);
  let isStored = !isNew;

  async function writeQueuedValues({mustStore}) {
    const entries = [...queuedValues].filter(isValid);
    if (entries.length === 0 && (isStored || !mustStore)) {
      return;
    }
    const values = Object.fromEntries(entries);
    if (isStored) {
      await updateOpening(store, opening.id, values);
    } else {
      await createOpening(store, opening.projectId, {...opening, ...values});
      isStored = true;
    }
    for (const [name, value] of entries) {
      if (queuedValues.get(name) === value) {
        queuedValues.delete(name);
      }
    }
  }

  return {
    queueValue: (name, value) => queuedValues.set(name, value),
    isQueued: name => queuedValues.has(name),
    isStored: () => isStored,
    flush: ({mustStore = false} = {}) =>
      runInOrder(writeQueuedValues, {mustStore}),
  };
}
