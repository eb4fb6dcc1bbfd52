import {ListGroup} from 'common/List/ListGroup';
import {ListRow} from 'common/List/ListRow';
import {useTranslation} from 'hooks/useTranslation';

export function BackupGuide() {
  const {t} = useTranslation();
  return (
    <ListGroup>
      <ListRow
        icon="folder-archive"
        title={t('backup.contentsTitle')}
        detail={t('backup.contentsDetail')}
      />
      <ListRow
        icon="cloud"
        title={t('backup.storeTitle')}
        detail={t('backup.storeDetail')}
      />
      <ListRow
        icon="download"
        title={t('backup.restoreTitle')}
        detail={t('backup.restoreDetail')}
      />
    </ListGroup>
  );
}
