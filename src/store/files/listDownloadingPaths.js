/** Returns the relative paths of the files that sync has yet to download. */
export async function listDownloadingPaths(store) {
  const rows = await store.query('SELECT path FROM pendingDownloads');
  return rows.map(row => row.path);
}
