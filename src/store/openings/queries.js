import {sortOpenings} from 'domain/sortOpenings';
import {openingOrderTable} from '../openingOrders/table';
import {getEditableProject} from '../projects/queries';
import {requireRecord} from '../requireRecord';
import {openingTable} from './table';

async function applyStoredOrder(store, projectId, openings) {
  const [order] = await openingOrderTable.selectRecords(
    store,
    'WHERE projectId = ?',
    [projectId],
  );
  return order ? sortOpenings(openings, order.openingIds) : openings;
}

export async function listOpenings(store, projectId) {
  const openings = await openingTable.selectRecords(
    store,
    'WHERE projectId = ? ORDER BY sortIndex, id',
    [projectId],
  );
  return applyStoredOrder(store, projectId, openings);
}

/** Returns `{id, label, room, floor}` for each opening, in order. */
export async function listOpeningLabels(store, projectId) {
  const rows = await store.query(
    `SELECT id, label, room, floor FROM openings
     WHERE projectId = ? ORDER BY sortIndex, id`,
    [projectId],
  );
  return applyStoredOrder(store, projectId, rows);
}

export function getOpening(store, openingId) {
  return openingTable.selectRecord(store, openingId);
}

/** Returns the opening, or throws if it is missing or its project is Closed. */
export async function getEditableOpening(store, openingId) {
  const opening = requireRecord(
    await getOpening(store, openingId),
    'opening',
    openingId,
  );
  await getEditableProject(store, opening.projectId);
  return opening;
}
