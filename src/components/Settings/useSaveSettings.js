import {writeWithRetry} from 'common/Toast/writeWithRetry';
import {useStore} from 'hooks/useStore';
import {updateSettings} from 'store/settings/commands';

/** Returns `saveSettings(values)`, which shows a failure with Retry instead of rejecting. */
export function useSaveSettings() {
  const store = useStore();
  return values => writeWithRetry(() => updateSettings(store, values));
}
