import {getNextLabel} from 'domain/openingLabels';
import {openingSchema} from 'domain/schemas';
import {assertOpeningCapacity} from './commands';
import {getOpening, listOpeningLabels} from './queries';

function createBlankOpening(store, projectId, siblings) {
  assertOpeningCapacity(siblings.length);
  const {room, floor} = siblings.at(-1) ?? {};
  const type = 'window';
  const label = getNextLabel(
    siblings.map(sibling => sibling.label),
    type,
  );
  const fields = openingSchema.parse({label, type, room, floor});
  return {...fields, id: store.createId(), projectId};
}

/**
 * Returns what the editor starts from: the opening `openingId`, or without that
 * id a new one that is not stored yet, and the project's other openings as
 * `siblings`. Returns null if the opening does not exist.
 */
export async function getOpeningDraft(store, projectId, openingId) {
  const labels = await listOpeningLabels(store, projectId);
  const siblings = labels.filter(({id}) => id !== openingId);
  const opening = openingId
    ? await getOpening(store, openingId)
    : createBlankOpening(store, projectId, siblings);
  return opening && {opening, siblings, isNew: !openingId};
}
