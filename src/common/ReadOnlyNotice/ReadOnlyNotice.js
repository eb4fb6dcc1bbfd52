import {Notice} from 'common/Notice/Notice';
import {useStore} from 'hooks/useStore';
import {useTranslation} from 'hooks/useTranslation';
import {changeProjectStatus} from 'store/projects/commands';

/** Explains a Closed project. With `projectId`, it also offers to reopen it. */
export function ReadOnlyNotice({projectId}) {
  const {t} = useTranslation();
  const store = useStore();
  const hasAction = Boolean(projectId);
  return (
    <Notice
      tone="neutral"
      icon="lock"
      title={t('readOnly.title')}
      detail={!hasAction && t('readOnly.detail')}
      actionLabel={hasAction && t('readOnly.reopen')}
      onAction={() => changeProjectStatus(store, projectId, 'active')}
    />
  );
}
