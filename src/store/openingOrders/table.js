import {defineTable} from '../defineTable';

// The order is a record of its own, so that in a sync conflict a reorder never
// overwrites a reading.
export const openingOrderTable = defineTable({
  name: 'openingOrders',
  keyColumns: ['projectId'],
  columns: ['updatedAt'],
  jsonColumns: ['openingIds'],
});
