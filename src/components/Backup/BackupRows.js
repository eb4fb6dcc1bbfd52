import {useState} from 'react';
import {ListRow} from 'common/List/ListRow';
import {useProjectImport} from 'components/Import/useProjectImport';
import {useStoreQuery} from 'hooks/useStoreQuery';
import {useTranslation} from 'hooks/useTranslation';
import {countProjects} from 'store/projects/countProjects';
import {BackupSheet} from './BackupSheet';

/** A fragment of rows for a ListGroup. */
export function BackupRows() {
  const {t} = useTranslation();
  const {data: projectCount} = useStoreQuery(countProjects);
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const {startImport, importSheet} = useProjectImport();
  const isEmpty = projectCount === 0;

  return (
    <>
      <ListRow
        icon="folder-archive"
        title={t('backup.title')}
        detail={t(isEmpty ? 'backup.noProjects' : 'backup.rowDetail')}
        isDisabled={isEmpty}
        onPress={() => setIsSheetVisible(true)}
      />
      <ListRow
        icon="download"
        title={t('importSheet.title')}
        detail={t('importSheet.rowDetail')}
        onPress={startImport}
      />
      <BackupSheet
        projectCount={projectCount}
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
      />
      {importSheet}
    </>
  );
}
