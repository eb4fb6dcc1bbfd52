const DEFAULT_FREE_BYTES = 32 * 1024 ** 3;

/** The free space that the fake database and the fake file system share. */
export function createFakeDisk() {
  let freeBytes = DEFAULT_FREE_BYTES;

  return {
    getFreeSpace: () => freeBytes,
    /** Sets the size of the largest write that succeeds. Writes do not reduce it. */
    setFreeSpace(byteCount) {
      freeBytes = byteCount;
    },
    isFull: () => freeBytes === 0,
    setFull(isFull) {
      freeBytes = isFull ? 0 : DEFAULT_FREE_BYTES;
    },
  };
}
