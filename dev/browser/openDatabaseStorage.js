import {get, set} from 'idb-keyval';
import {applyPatch, createPatch} from './databasePatch';

const FILE_KEY = 'database';
const PATCH_KEY = 'mullion.databasePatch';
const SAVE_DELAY_MS = 500;

async function loadDatabaseFile() {
  const savedBytes = (await get(FILE_KEY)) ?? new Uint8Array();
  const patch = localStorage.getItem(PATCH_KEY);
  if (!patch) {
    return savedBytes;
  }
  const bytes = applyPatch(savedBytes, patch);
  await set(FILE_KEY, bytes);
  localStorage.removeItem(PATCH_KEY);
  return bytes;
}

/**
 * Saves the database file to IndexedDB once writes pause. An unloading page
 * cannot wait for IndexedDB, so it leaves the unsaved pages in localStorage.
 */
export async function openDatabaseStorage({exportBytes}) {
  const initialBytes = await loadDatabaseFile();
  // IndexedDB holds one of these: the last finished save or one in progress.
  let storedCandidates = [initialBytes];
  let saveTimer = null;

  function cancelSave() {
    clearTimeout(saveTimer);
    saveTimer = null;
  }

  async function save() {
    cancelSave();
    const bytes = exportBytes();
    storedCandidates.push(bytes);
    await set(FILE_KEY, bytes);
    storedCandidates = storedCandidates.slice(storedCandidates.indexOf(bytes));
  }

  function savePatch() {
    if (saveTimer !== null || storedCandidates.length > 1) {
      const patch = createPatch(exportBytes(), storedCandidates);
      localStorage.setItem(PATCH_KEY, patch);
    }
  }

  window.addEventListener('pagehide', savePatch);
  // A page that returns from the back-forward cache outdates its own patch.
  window.addEventListener('pageshow', () => localStorage.removeItem(PATCH_KEY));

  let isClosed = false;
  return {
    initialBytes,
    save,
    scheduleSave() {
      cancelSave();
      saveTimer = isClosed ? null : setTimeout(save, SAVE_DELAY_MS);
    },
    close() {
      isClosed = true;
      cancelSave();
      window.removeEventListener('pagehide', savePatch);
    },
  };
}
