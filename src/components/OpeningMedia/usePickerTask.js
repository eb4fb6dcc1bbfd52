import {useRef, useState} from 'react';
import {showErrorToast} from 'common/Toast/showToast';
import {useIsMountedRef} from 'hooks/useIsMountedRef';

/**
 * Runs one `task({signal, setProgress})` at a time, since the native pickers
 * keep a single callback. `failure` is `{error, task}` for the last run.
 */
export function usePickerTask() {
  const [progress, setProgress] = useState(null);
  const [failure, setFailure] = useState(null);
  const controllerRef = useRef(null);
  const isMountedRef = useIsMountedRef();

  async function runTask(task) {
    if (controllerRef.current) {
      return;
    }
    controllerRef.current = new AbortController();
    setFailure(null);
    try {
      await task({signal: controllerRef.current.signal, setProgress});
    } catch (error) {
      // A task continues after the user has left the opening.
      if (isMountedRef.current) {
        setFailure({error, task});
      } else {
        showErrorToast(error);
      }
    } finally {
      controllerRef.current = null;
      setProgress(null);
    }
  }

  return {
    progress,
    failure,
    runTask,
    cancelTask: () => controllerRef.current?.abort(),
  };
}
