import {defineTable} from '../defineTable';

// A set and its elements are one record, keyed by the opening.
export const windowSetTable = defineTable({
  name: 'windowSets',
  keyColumns: ['openingId'],
  columns: ['id', 'name', 'layout', 'updatedAt'],
});

const setElementTable = defineTable({
  name: 'setElements',
  columns: [
    'setId',
    'sortIndex',
    'kind',
    'width',
    'height',
    'bottomOffset',
    'operation',
    'hingeSide',
    'direction',
  ],
});

export function createWindowSetStatements(windowSet) {
  return [
    windowSetTable.createDelete(windowSet.openingId),
    windowSetTable.createUpsert(windowSet),
    ...windowSet.elements.map((element, sortIndex) =>
      setElementTable.createUpsert({
        ...element,
        setId: windowSet.id,
        sortIndex,
      }),
    ),
  ];
}
