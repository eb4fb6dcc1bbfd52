import {ListRow} from 'common/List/ListRow';
import {ToggleRow} from 'common/List/ToggleRow';
import {useRecentDate} from 'hooks/useRecentDate';
import {useServices} from 'hooks/useServices';
import {useSettings} from 'hooks/useSettings';
import {useStore} from 'hooks/useStore';
import {useTranslation} from 'hooks/useTranslation';
import {setSyncEnabled} from 'store/sync/syncState';
import {AccountChangeRow} from './AccountChangeRow';
import {ConflictListRow} from './ConflictListRow';
import {describeSyncStatus} from './describeSyncStatus';
import {SkippedRecordsRow} from './SkippedRecordsRow';
import {useSync} from './useSync';

/** The rows of Settings for iCloud sync. */
export function SyncSettings() {
  const {t} = useTranslation();
  const store = useStore();
  const {isSupported} = useServices().syncStore;
  const isEnabled = useSettings().icloud && isSupported;
  const {engine, status} = useSync();
  const lastSyncedDate = useRecentDate(status.lastSyncedAt);
  const {icon, summary, reason, color} = describeSyncStatus(
    t,
    status,
    lastSyncedDate,
  );
  const canRetry =
    isEnabled &&
    ['failed', 'storageFull', 'unavailable'].includes(status.state);

  return (
    <>
      <ToggleRow
        icon={icon}
        title={t('sync.title')}
        detail={[summary, reason].filter(Boolean).join('\n')}
        detailColor={color}
        value={isEnabled}
        isDisabled={!isSupported}
        onChange={value => setSyncEnabled(store, value)}
      />
      {canRetry && (
        <ListRow
          icon="refresh-cw"
          title={t('sync.retry')}
          detail={
            lastSyncedDate && t('sync.lastSynced', {date: lastSyncedDate})
          }
          trailing={null}
          onPress={engine.retrySync}
        />
      )}
      {status.state === 'accountChanged' && (
        <AccountChangeRow
          onAccept={() => engine.acceptAccount(status.accountId)}
        />
      )}
      <SkippedRecordsRow
        counts={status.skippedCounts}
        onDismiss={engine.dismissSkippedReport}
      />
      <ConflictListRow />
    </>
  );
}
