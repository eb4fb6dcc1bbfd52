import {resolvePath} from 'store/files/paths';

// The queue flags of a version are left out: a repeated push may change them.
const SELECTS_BY_TABLE = {
  projects: '*',
  openingOrders: 'projectId AS id, *',
  openings: '*',
  windowSets: '*',
  setElements: '*',
  photos: '*',
  attachments: '*',
  conflicts: '*',
  settings: '*',
  recordVersions: "type || '/' || id AS id, generation, updatedAt, basedOn",
};
const PATH_COLUMNS = ['filePath', 'thumbnailPath', 'logoPath'];

async function readRows(database) {
  const rows = {};
  for (const [table, columns] of Object.entries(SELECTS_BY_TABLE)) {
    for (const row of await database.query(`SELECT ${columns} FROM ${table}`)) {
      rows[`${table}/${row.id}`] = row;
    }
  }
  return rows;
}

/**
 * Resolves to `{rows, files}`: each row by `<table>/<id>`, and the content of each
 * file that a row refers to. Rejects if such a file is missing, unless sync has
 * yet to download it.
 */
export async function readStoredData({database, fileSystem}) {
  const rows = await readRows(database);
  const downloads = await database.query('SELECT path FROM pendingDownloads');
  const relativePaths = Object.values(rows)
    .flatMap(row => PATH_COLUMNS.map(column => row[column]))
    .filter(Boolean);

  const files = {};
  for (const relativePath of relativePaths) {
    const path = resolvePath(fileSystem, relativePath);
    const isPending = downloads.some(row => row.path === relativePath);
    if (!isPending || (await fileSystem.hasPath(path))) {
      files[path] = Buffer.from(fileSystem.readBytes(path)).toString('base64');
    }
  }
  return {rows, files};
}

/** Returns the files that `storedData` does not refer to, temporary ones included. */
export function listOrphanedFiles({fileSystem}, storedData) {
  return fileSystem.listFilePaths().filter(path => !(path in storedData.files));
}
