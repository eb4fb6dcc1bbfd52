import {EmptyState} from 'common/EmptyState/EmptyState';
import {useTranslation} from 'hooks/useTranslation';
import {useStyles} from './styles';

export function NoOpenings({isEditable}) {
  const {t} = useTranslation();
  const styles = useStyles();
  return (
    <EmptyState
      icon="ruler"
      title={t('projectDetail.empty.title')}
      message={
        isEditable
          ? t('projectDetail.empty.message')
          : t('projectDetail.empty.closedMessage')
      }
      style={styles.noOpenings}
    />
  );
}
