import {AppError} from 'domain/AppError';
import {LIMITS} from 'domain/limits';
import {getNextLabel} from 'domain/openingLabels';
import {getEnteredFields} from 'domain/readingFields';
import {openingSchema, parseValues} from 'domain/schemas';
import {getEditableProject} from '../projects/queries';
import {createDeletion, createSave} from '../records/changes';
import {createWindowSetCopy} from '../windowSets/createWindowSetCopy';
import {getWindowSet} from '../windowSets/queries';
import {getEditableOpening, listOpeningLabels} from './queries';

const createOpeningSave = opening =>
  createSave('opening', opening, opening.projectId);

/** Throws if a project that has `openingCount` openings cannot take another. */
export function assertOpeningCapacity(openingCount) {
  const limit = LIMITS.openingsPerProject;
  if (openingCount >= limit) {
    throw new AppError(
      'tooManyOpenings',
      `openingCount ${openingCount} has reached the limit of ${limit}`,
      {limit},
    );
  }
}

/** Returns the change that appends an opening to the project. */
export async function createOpeningChange(store, {projectId, id, values}) {
  await getEditableProject(store, projectId);
  const [{openingCount, sortIndex}] = await store.query(
    `SELECT count(*) AS openingCount, coalesce(max(sortIndex) + 1, 0) AS sortIndex
     FROM openings WHERE projectId = ?`,
    [projectId],
  );
  assertOpeningCapacity(openingCount);
  const fields = parseValues(openingSchema, values);
  return createOpeningSave({...fields, id, projectId, sortIndex});
}

/** Resolves to the new opening's id, which is `values.id` if that is given. */
export function createOpening(store, projectId, values) {
  const id = values.id ?? store.createId();
  return store.writeChanges(async () => ({
    changes: [await createOpeningChange(store, {projectId, id, values})],
    result: id,
  }));
}

/** Changes the fields in `values` and keeps the others. */
export function updateOpening(store, openingId, values) {
  return store.writeChanges(async () => {
    const opening = await getEditableOpening(store, openingId);
    const fields = parseValues(openingSchema, {...opening, ...values});
    return {changes: [createOpeningSave({...opening, ...fields})]};
  });
}

/** Copies the opening and its set, with each reading marked as copied. */
export function duplicateOpening(store, openingId) {
  return store.writeChanges(async () => {
    const original = await getEditableOpening(store, openingId);
    const {projectId} = original;
    const labels = (await listOpeningLabels(store, projectId)).map(
      ({label}) => label,
    );
    const id = store.createId();
    const values = {
      ...original,
      label: getNextLabel(labels, original.type),
      copiedFields: getEnteredFields(original),
    };
    const changes = [await createOpeningChange(store, {projectId, id, values})];
    const windowSet = await getWindowSet(store, openingId);
    if (windowSet) {
      const copy = createWindowSetCopy(store, windowSet, id);
      changes.push(createSave('windowSet', copy, projectId));
    }
    return {changes, result: id};
  });
}

export function deleteOpening(store, openingId) {
  return store.writeChanges(async () => {
    await getEditableOpening(store, openingId);
    return createDeletion(store, 'opening', openingId);
  });
}
