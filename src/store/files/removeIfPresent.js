/** Removes a file or a directory. `removePath` alone rejects a missing path. */
export async function removeIfPresent(fileSystem, path) {
  if (await fileSystem.hasPath(path)) {
    await fileSystem.removePath(path);
  }
}
