import {useEffect, useRef, useState} from 'react';
import {useServices} from 'hooks/useServices';
import {useStore} from 'hooks/useStore';
import {isCancellation} from 'jobs/cancellation';

const IDLE_STATE = {phase: 'idle'};

const isUnsaved = ({outcome}) =>
  outcome === 'cancelled' || outcome === 'skipped';

/**
 * Runs one import at a time. `importState.phase` is 'idle', 'running',
 * 'choosing' (with `conflicts`, `newCount` and `acceptConflicts`),
 * 'cancelling', 'finished' (with `results`) or 'failed' (with `error`).
 */
export function useImportRun() {
  const services = useServices();
  const store = useStore();
  const [state, setState] = useState(IDLE_STATE);
  const [fileName, setFileName] = useState(null);
  const [percent, setPercent] = useState(0);
  const controllerRef = useRef(null);

  useEffect(() => () => controllerRef.current?.abort(), []);

  function resolveConflicts(question) {
    return new Promise(resolve => {
      function acceptConflicts(indexes) {
        setState({phase: 'running'});
        resolve(indexes);
      }
      setState({phase: 'choosing', ...question, acceptConflicts});
    });
  }

  async function pickFile() {
    try {
      return await services.documentPicker.pickDocument({kind: 'import'});
    } catch (error) {
      // The failure must not be shown under the previous file's name.
      setFileName(null);
      throw error;
    }
  }

  async function runImport(pickedDocument, signal) {
    setFileName(pickedDocument.name);
    setPercent(0);
    setState({phase: 'running'});
    // A locked phone suspends the app in the middle of a long import.
    services.keepAwake.setKeepAwake(true);
    try {
      // Loaded on first use, so that the ZIP library is not evaluated at start-up.
      const {importDocument} = await import('imports/importDocument');
      const results = await importDocument(store, {
        services,
        pickedDocument,
        signal,
        resolveConflicts,
        onProgress: fraction => setPercent(Math.floor(fraction * 100)),
      });
      const hasNothingToReport = signal.aborted && results.every(isUnsaved);
      setState(hasNothingToReport ? IDLE_STATE : {phase: 'finished', results});
    } finally {
      services.keepAwake.setKeepAwake(false);
    }
  }

  async function startImport() {
    if (controllerRef.current) {
      return;
    }
    controllerRef.current = new AbortController();
    try {
      const pickedDocument = await pickFile();
      if (pickedDocument) {
        await runImport(pickedDocument, controllerRef.current.signal);
      }
    } catch (error) {
      setState(isCancellation(error) ? IDLE_STATE : {phase: 'failed', error});
    } finally {
      controllerRef.current = null;
    }
  }

  /** Cancels a running import, or dismisses the outcome of a finished one. */
  function closeImport() {
    if (['finished', 'failed'].includes(state.phase)) {
      setState(IDLE_STATE);
    } else if (controllerRef.current) {
      setState({phase: 'cancelling'});
      controllerRef.current.abort();
    }
  }

  return {importState: {...state, fileName, percent}, startImport, closeImport};
}
