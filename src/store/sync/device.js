/**
 * Gives the database a new device id if it was restored from a backup. Two
 * devices with one id would each count the other's edits as their own ancestry.
 */
export function bindDeviceId(store, getInstallationId) {
  // Edits wait, so that none is stamped with the old id.
  return store.readConsistently(async () => {
    await store.query(
      `UPDATE device SET id = lower(hex(randomblob(8))), installationId = ?1
       WHERE installationId IS NOT ?1`,
      [await getInstallationId()],
    );
    const [device] = await store.query('SELECT id FROM device');
    store.deviceId = device.id;
  });
}
