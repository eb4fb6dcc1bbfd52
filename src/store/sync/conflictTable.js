import {defineTable} from '../defineTable';

// A conflict holds the `readings` or the `windowSet` that lost to a concurrent
// edit; the other is null. It syncs, so one decision settles it on all devices.
export const conflictTable = defineTable({
  name: 'conflicts',
  columns: ['openingId', 'updatedAt'],
  jsonColumns: ['readings', 'windowSet'],
});
