export function createAddDownloadStatement({type, id}, path) {
  return {
    sql: 'INSERT OR REPLACE INTO pendingDownloads (path, type, id) VALUES (?, ?, ?)',
    params: [path, type, id],
  };
}

export function createClearDownloadsStatement(recordId) {
  return {sql: 'DELETE FROM pendingDownloads WHERE id = ?', params: [recordId]};
}

export function createFinishDownloadStatement(path) {
  return {sql: 'DELETE FROM pendingDownloads WHERE path = ?', params: [path]};
}

/** Returns `{type, id, version, path}` for each file, thumbnails first. */
export async function listPendingDownloads(store) {
  const rows = await store.query(
    `SELECT type, id, generation, path
     FROM pendingDownloads CROSS JOIN recordVersions USING (id, type)
     ORDER BY path NOT LIKE 'thumbnails/%'`,
  );
  return rows.map(({generation, ...file}) => ({
    ...file,
    version: {generation},
  }));
}

export async function isDownloadPending(store, path) {
  const rows = await store.query(
    'SELECT 1 FROM pendingDownloads WHERE path = ?',
    [path],
  );
  return rows.length > 0;
}

/** Returns the relative paths of the files that sync has yet to download. */
export async function listDownloadingPaths(store) {
  const rows = await store.query('SELECT path FROM pendingDownloads');
  return rows.map(row => row.path);
}
