import {useContext} from 'react';
import {Badge} from 'common/Badge/Badge';
import {useTranslation} from 'hooks/useTranslation';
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
