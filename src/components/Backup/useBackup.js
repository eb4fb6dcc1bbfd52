import {useEffect, useRef, useState} from 'react';
import {shareExport} from 'exports/shareExport';
import {useServices} from 'hooks/useServices';
import {useStore} from 'hooks/useStore';
import {isCancellation} from 'jobs/cancellation';
import {removeTemporaryPath} from 'store/files/removeTemporaryPath';

/**
 * Creates and shares one backup at a time. Unless the share is cancelled,
 * `onShared` receives `{shareResult, unavailableFiles}`.
 */
export function useBackup(onShared) {
  const services = useServices();
  const store = useStore();
  // 'idle', 'creating' or 'sharing'.
  const [phase, setPhase] = useState('idle');
  const [percent, setPercent] = useState(0);
  const [error, setError] = useState(null);
  const controllerRef = useRef(null);

  useEffect(() => () => controllerRef.current?.abort(), []);

  async function createFile(signal) {
    // A locked phone suspends the app in the middle of a long backup.
    services.keepAwake.setKeepAwake(true);
    try {
      // Loaded on first use, so that the ZIP library is not evaluated at start-up.
      const {createBackup} = await import('exports/createBackup');
      return await createBackup(store, {
        services,
        signal,
        onProgress: fraction => setPercent(Math.floor(fraction * 100)),
      });
    } finally {
      services.keepAwake.setKeepAwake(false);
    }
  }

  async function shareFile(file) {
    let shareResult = 'cancelled';
    try {
      shareResult = await shareExport(services, file);
      return shareResult;
    } finally {
      // A backup can take gigabytes, and no other app will read this one.
      if (shareResult === 'cancelled') {
        await removeTemporaryPath(services.fileSystem, file.directory);
      }
    }
  }

  async function startBackup() {
    if (controllerRef.current) {
      return;
    }
    controllerRef.current = new AbortController();
    setError(null);
    setPercent(0);
    setPhase('creating');
    try {
      const file = await createFile(controllerRef.current.signal);
      setPhase('sharing');
      const shareResult = await shareFile(file);
      if (shareResult !== 'cancelled') {
        onShared({shareResult, unavailableFiles: file.unavailableFiles});
      }
    } catch (backupError) {
      setError(isCancellation(backupError) ? null : backupError);
    } finally {
      controllerRef.current = null;
      setPhase('idle');
    }
  }

  return {
    backupState: {phase, percent, error},
    startBackup,
    cancelBackup: () => controllerRef.current?.abort(),
    clearError: () => setError(null),
  };
}
