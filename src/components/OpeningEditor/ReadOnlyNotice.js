import {useTranslation} from 'react-i18next';
import {Notice} from 'common/Notice/Notice';
import {useStore} from 'hooks/useStore';
import {changeProjectStatus} from 'store/projects/commands';

export function ReadOnlyNotice({projectId}) {
  const {t} = useTranslation();
  const store = useStore();
  return (
    <Notice
      tone="neutral"
      icon="lock"
      title={t('opening.readOnlyTitle')}
      actionLabel={t('opening.reopen')}
      onAction={() => changeProjectStatus(store, projectId, 'active')}
    />
  );
}
