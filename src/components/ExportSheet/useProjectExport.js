import {useEffect, useRef, useState} from 'react';
import {exportProject} from 'exports/exportProject';
import {shareExport} from 'exports/shareExport';
import {useServices} from 'hooks/useServices';
import {useStore} from 'hooks/useStore';
import {isCancellation} from 'jobs/cancellation';
import {useShareFollowUp} from './useShareFollowUp';

/** Creates and shares one file at a time. `onSent` runs before the status question. */
export function useProjectExport(projectId, onSent) {
  const services = useServices();
  const store = useStore();
  const {confirmSent, recordShare} = useShareFollowUp(projectId);
  // 'idle', 'creating' or 'sharing'.
  const [phase, setPhase] = useState('idle');
  const [percent, setPercent] = useState(0);
  const [error, setError] = useState(null);
  const controllerRef = useRef(null);

  useEffect(() => () => controllerRef.current?.abort(), []);

  async function createFile(format, signal) {
    // A locked phone suspends the app in the middle of a long export.
    services.keepAwake.setKeepAwake(true);
    try {
      return await exportProject(store, {
        projectId,
        format,
        services,
        signal,
        onProgress: fraction => setPercent(Math.floor(fraction * 100)),
      });
    } finally {
      services.keepAwake.setKeepAwake(false);
    }
  }

  async function createAndShare(format, signal) {
    setError(null);
    setPercent(0);
    setPhase('creating');
    try {
      const file = await createFile(format, signal);
      setPhase('sharing');
      return {file, shareResult: await shareExport(services, file)};
    } catch (exportError) {
      setError(isCancellation(exportError) ? null : exportError);
      return {file: null, shareResult: 'cancelled'};
    } finally {
      setPhase('idle');
    }
  }

  async function startExport(format) {
    if (controllerRef.current) {
      return;
    }
    controllerRef.current = new AbortController();
    const {signal} = controllerRef.current;
    const {file, shareResult} = await createAndShare(format, signal);
    controllerRef.current = null;
    if (await confirmSent(shareResult)) {
      onSent();
      await recordShare(file.contentRevision);
    }
  }

  return {
    exportState: {phase, percent, error},
    startExport,
    cancelExport: () => controllerRef.current?.abort(),
    clearError: () => setError(null),
  };
}
