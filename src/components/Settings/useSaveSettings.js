import {useCallback} from 'react';
import {showErrorToast} from 'common/Toast/showToast';
import {useStore} from 'hooks/useStore';
import {updateSettings} from 'store/settings/commands';

/** Returns `saveSettings(values)`, which shows a failure with Retry instead of rejecting. */
export function useSaveSettings() {
  const store = useStore();
  return useCallback(
    async function saveSettings(values) {
      try {
        await updateSettings(store, values);
      } catch (error) {
        showErrorToast(error, {onRetry: () => saveSettings(values)});
      }
    },
    [store],
  );
}
