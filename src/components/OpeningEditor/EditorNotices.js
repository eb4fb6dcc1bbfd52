import {useTranslation} from 'react-i18next';
import {Notice} from 'common/Notice/Notice';
import {isReadOnly} from 'domain/statusTransitions';
import {useStore} from 'hooks/useStore';
import {describeError} from 'localization/describeError';
import {changeProjectStatus} from 'store/projects/commands';
import {useStyles} from './styles';

/** Pinned under the header, so that a failed write cannot scroll out of view. */
export function EditorNotices({project, saveError, onRetry}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const store = useStore();
  return (
    <>
      {isReadOnly(project) && (
        <Notice
          tone="neutral"
          icon="lock"
          title={t('opening.readOnlyTitle')}
          actionLabel={t('opening.reopen')}
          onAction={() => changeProjectStatus(store, project.id, 'active')}
          style={styles.pinnedNotice}
        />
      )}
      {saveError && (
        <Notice
          tone="error"
          title={t('opening.saveFailed')}
          detail={describeError(t, saveError)}
          actionLabel={t('common.retry')}
          onAction={onRetry}
          style={styles.pinnedNotice}
        />
      )}
    </>
  );
}
