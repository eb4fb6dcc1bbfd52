import {describeError} from 'localization/describeError';

/** Returns the status line as `{summary, reason, icon, color}`. */
export function describeSyncStatus(t, status, lastSyncedDate) {
  const describeProblem = (color, reason) => ({
    icon: 'cloud-off',
    summary: t(`sync.states.${status.state}`),
    color,
    reason,
  });
  switch (status.state) {
    case 'off':
    case 'unavailable':
      return {
        icon: 'cloud-off',
        summary: t('sync.states.unavailable'),
        reason: t(`sync.reasons.${status.reason ?? 'off'}`),
      };
    case 'accountChanged':
      return describeProblem('warningText', t('sync.reasons.accountChanged'));
    case 'storageFull':
      return describeProblem('errorText', t('sync.reasons.storageFull'));
    case 'failed':
      return describeProblem('errorText', describeError(t, status.error));
    case 'upToDate':
      return {
        icon: 'cloud',
        summary: t('sync.states.upToDate', {date: lastSyncedDate}),
      };
    case 'transferring':
      return {
        icon: 'refresh-cw',
        summary: t('sync.states.transferring', {count: status.transferCount}),
      };
    default:
      return {icon: 'refresh-cw', summary: t('sync.states.syncing')};
  }
}
