import {useEffect, useRef} from 'react';
import {showToast} from 'common/Toast/showToast';
import {useTranslation} from 'hooks/useTranslation';
import {useSync} from './useSync';

// These states need the user's action, and the user may never open Settings.
const BLOCKING_STATES = ['accountChanged', 'storageFull'];

/** Reports each blocking state once per launch. */
export function SyncProblemToast() {
  const {t} = useTranslation();
  const {state} = useSync().status;
  const reportedStatesRef = useRef(new Set());

  useEffect(() => {
    if (
      BLOCKING_STATES.includes(state) &&
      !reportedStatesRef.current.has(state)
    ) {
      reportedStatesRef.current.add(state);
      showToast(t(`sync.toasts.${state}`), {tone: 'warning'});
    }
  }, [state, t]);

  return null;
}
