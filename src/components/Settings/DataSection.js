import {ListGroup} from 'common/List/ListGroup';
import {BackupRows} from 'components/Backup/BackupRows';
import {SyncSettings} from 'components/Sync/SyncSettings';
import {useTranslation} from 'hooks/useTranslation';
import {Section} from './Section';

export function DataSection() {
  const {t} = useTranslation();
  return (
    <Section title={t('settings.sections.data')}>
      <ListGroup>
        <SyncSettings />
        <BackupRows />
      </ListGroup>
    </Section>
  );
}
