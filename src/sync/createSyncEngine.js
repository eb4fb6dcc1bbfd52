import pLimit from 'p-limit';
import {bindDeviceId} from 'store/sync/device';
import {
  countSkippedRecords,
  dismissSkippedRecords,
} from 'store/sync/skippedRecords';
import {adoptAccount, getSyncState} from 'store/sync/syncState';
import {createScheduler} from './createScheduler';
import {guardSyncStore} from './guardSyncStore';
import {runSync} from './runSync';

// The first screen loads before the first pass, and a series of readings or of
// downloads shares one pass.
const START_DELAY_MS = 1_000;
const EDIT_DELAY_MS = 3_000;
const REMOTE_CHANGE_DELAY_MS = 1_000;

const STATES_WITHOUT_RETRY = ['upToDate', 'accountChanged'];
const NO_SKIPPED_RECORDS = {corrupt: 0, newerFormat: 0};

/**
 * Schedules the passes and holds their status: a result of runSync, or the state
 * 'off', 'syncing' or 'failed' (with `error`), each with `skippedCounts`.
 */
export function createSyncEngine({store, syncStore}) {
  const listeners = new Set();
  const runExclusively = pLimit(1);
  const idleStatus = syncStore.isSupported
    ? {state: 'off'}
    : {state: 'unavailable', reason: 'unsupported'};
  let status = {...idleStatus, skippedCounts: NO_SKIPPED_RECORDS};
  let scheduler = null;
  let isDeviceIdBound = false;

  function setStatus(values) {
    status = {skippedCounts: status.skippedCounts, ...values};
    listeners.forEach(listener => listener());
  }

  async function bindDevice() {
    if (syncStore.isSupported && !isDeviceIdBound) {
      await bindDeviceId(store, syncStore.getInstallationId);
      isDeviceIdBound = true;
    }
  }

  async function getPassStatus(isActive) {
    try {
      await bindDevice();
      const result = await runSync(store, guardSyncStore(syncStore, isActive));
      const {lastSyncedAt} = await getSyncState(store);
      const skippedCounts = await countSkippedRecords(store);
      return {...result, lastSyncedAt, skippedCounts};
    } catch (error) {
      return {state: 'failed', error, lastSyncedAt: status.lastSyncedAt};
    }
  }

  async function runPass(isActive) {
    // A problem stays on screen during its automatic retries.
    if (status.state === 'upToDate') {
      setStatus({...status, state: 'syncing'});
    }
    const passStatus = await runExclusively(() => getPassStatus(isActive));
    if (isActive()) {
      setStatus(passStatus);
    }
    return STATES_WITHOUT_RETRY.includes(passStatus.state);
  }

  /** Starts syncing, and returns the function that stops it. */
  function startSync() {
    let isActive = true;
    scheduler = createScheduler(() => runPass(() => isActive));
    const {requestRun, stop} = scheduler;
    const unsubscribeFromStore = store.subscribe(changes => {
      // Only the changes that sync itself applies come with a version.
      if (changes.some(change => !change.version)) {
        requestRun(EDIT_DELAY_MS);
      }
    });
    const unsubscribeFromCloud = syncStore.subscribe(() =>
      requestRun(REMOTE_CHANGE_DELAY_MS),
    );
    setStatus({state: 'syncing'});
    requestRun(START_DELAY_MS);

    return function stopSync() {
      isActive = false;
      stop();
      unsubscribeFromStore();
      unsubscribeFromCloud();
      setStatus({...idleStatus, skippedCounts: NO_SKIPPED_RECORDS});
    };
  }

  function retrySync() {
    setStatus({state: 'syncing', lastSyncedAt: status.lastSyncedAt});
    scheduler.requestRun(0);
  }

  return {
    bindDevice,
    startSync,
    retrySync,
    requestSync: () => scheduler?.requestRun(0),
    getStatus: () => status,

    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },

    /** Uploads this device's data to the account `accountId`. */
    async acceptAccount(accountId) {
      await runExclusively(() => adoptAccount(store, accountId));
      retrySync();
    },

    async dismissSkippedReport() {
      await dismissSkippedRecords(store);
      setStatus({...status, skippedCounts: NO_SKIPPED_RECORDS});
    },
  };
}
