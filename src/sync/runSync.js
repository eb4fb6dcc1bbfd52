import {
  confirmPushedVersions,
  requeueUnconfirmedVersions,
} from 'store/sync/pendingVersions';
import {adoptAccount, getSyncState, saveSyncTime} from 'store/sync/syncState';
import {applyIncomingRecords} from './applyIncomingRecords';
import {downloadFiles} from './downloadFiles';
import {pullChanges} from './pullChanges';
import {pushChanges} from './pushChanges';

/**
 * Runs one pass, and rejects if a call fails. Resolves to `{state}`:
 * 'unavailable' with `reason`, 'accountChanged' with `accountId`, 'storageFull',
 * 'transferring' with `transferCount`, or 'upToDate'.
 */
export async function runSync(store, syncStore) {
  const status = await syncStore.getStatus();
  if (status.state === 'unavailable') {
    return status;
  }
  const {accountId} = await getSyncState(store);
  if (accountId === null) {
    await adoptAccount(store, status.accountId);
  } else if (accountId !== status.accountId) {
    return {state: 'accountChanged', accountId: status.accountId};
  }

  const remainingCount = await pullChanges(store, syncStore);
  await applyIncomingRecords(store);
  // An empty upload queue was either sent or discarded by a sign-out. Pushing
  // again writes only what iCloud lacks.
  if (status.uploadCount === 0) {
    await requeueUnconfirmedVersions(store);
  }
  await pushChanges(store, syncStore);
  const missingFileCount = await downloadFiles(store, syncStore);

  const finalStatus = await syncStore.getStatus();
  if (finalStatus.state === 'unavailable') {
    return finalStatus;
  }
  if (finalStatus.isStorageFull) {
    return {state: 'storageFull'};
  }
  if (status.uploadCount === 0 && finalStatus.uploadCount === 0) {
    await confirmPushedVersions(store);
  }
  const transferCount =
    remainingCount + missingFileCount + finalStatus.uploadCount;
  if (transferCount > 0) {
    return {state: 'transferring', transferCount};
  }
  await saveSyncTime(store, store.clock.getTime());
  return {state: 'upToDate'};
}
