import {useContext} from 'react';
import {useTranslation} from 'react-i18next';
import {Badge} from 'common/Badge/Badge';
import {WarningCountsContext} from './WarningCountsProvider';

export function WarningCountBadge({projectId}) {
  const {t} = useTranslation();
  const count = useContext(WarningCountsContext)?.get(projectId);
  if (!count) {
    return null;
  }
  return (
    <Badge
      tone="warning"
      icon="triangle-alert"
      label={String(count)}
      accessibleName={t('projectList.openingsWithWarnings', {count})}
    />
  );
}
