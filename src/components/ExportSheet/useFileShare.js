import {useEffect, useRef, useState} from 'react';
import {shareExport} from 'exports/shareExport';
import {useServices} from 'hooks/useServices';
import {isCancellation} from 'jobs/cancellation';
import {removeTemporaryPath} from 'store/files/removeTemporaryPath';

async function shareOrRemoveFile(services, file) {
  let shareResult = 'cancelled';
  try {
    shareResult = await shareExport(services, file);
    return shareResult;
  } finally {
    // A ZIP can take gigabytes, and no other app will read this file.
    if (shareResult === 'cancelled') {
      await removeTemporaryPath(services.fileSystem, file.directory);
    }
  }
}

/**
 * Creates and shares one file at a time. `createFile(jobOptions)` resolves to
 * `{path, mimeType, directory}`. Unless the share is cancelled or fails,
 * `onShared(file, shareResult)` follows, with 'completed' or 'unknown'.
 */
export function useFileShare({createFile, onShared}) {
  const services = useServices();
  // 'idle', 'creating' or 'sharing'.
  const [phase, setPhase] = useState('idle');
  const [percent, setPercent] = useState(0);
  const [error, setError] = useState(null);
  const controllerRef = useRef(null);

  useEffect(() => () => controllerRef.current?.abort(), []);

  async function createFileWithKeepAwake(signal) {
    // A locked phone suspends the app in the middle of a long export.
    services.keepAwake.setKeepAwake(true);
    try {
      return await createFile({
        services,
        signal,
        onProgress: fraction => setPercent(Math.floor(fraction * 100)),
      });
    } finally {
      services.keepAwake.setKeepAwake(false);
    }
  }

  async function createAndShareFile(signal) {
    setError(null);
    setPercent(0);
    setPhase('creating');
    try {
      const file = await createFileWithKeepAwake(signal);
      setPhase('sharing');
      return {file, shareResult: await shareOrRemoveFile(services, file)};
    } catch (exportError) {
      setError(isCancellation(exportError) ? null : exportError);
      return {file: null, shareResult: 'cancelled'};
    } finally {
      setPhase('idle');
    }
  }

  async function startExport() {
    if (controllerRef.current) {
      return;
    }
    controllerRef.current = new AbortController();
    const {signal} = controllerRef.current;
    const {file, shareResult} = await createAndShareFile(signal);
    controllerRef.current = null;
    if (shareResult !== 'cancelled') {
      await onShared(file, shareResult);
    }
  }

  return {
    exportState: {phase, percent, error},
    startExport,
    cancelExport: () => controllerRef.current?.abort(),
    clearError: () => setError(null),
  };
}
