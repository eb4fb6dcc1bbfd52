import {attachmentTable} from '../attachments/table';
import {openingOrderTable} from '../openingOrders/table';
import {openingTable} from '../openings/table';
import {photoTable} from '../photos/table';
import {projectTable} from '../projects/table';
import {conflictTable} from 'store/sync/conflictTable';
import {listWindowSets} from '../windowSets/queries';
import {createWindowSetStatements, windowSetTable} from '../windowSets/table';

function defineRecordType(table, idField, fileFields = []) {
  return {
    idField,
    fileFields,
    getFilePaths: data => fileFields.map(field => data[field]),
    createSaveStatements: data => [table.createUpsert(data)],
    createDeleteStatement: table.createDelete,
    listRecords: (store, ids) => table.selectByColumn(store, idField, ids),
  };
}

/** The units that are versioned and synced, parents before children. */
export const RECORD_TYPES = {
  project: defineRecordType(projectTable, 'id'),
  openingOrder: defineRecordType(openingOrderTable, 'projectId'),
  opening: defineRecordType(openingTable, 'id'),
  windowSet: {
    ...defineRecordType(windowSetTable, 'openingId'),
    createSaveStatements: createWindowSetStatements,
    listRecords: listWindowSets,
  },
  photo: defineRecordType(photoTable, 'id', ['filePath', 'thumbnailPath']),
  attachment: defineRecordType(attachmentTable, 'id', ['filePath']),
  conflict: defineRecordType(conflictTable, 'id'),
};
