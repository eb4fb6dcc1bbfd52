import {useTranslation} from 'hooks/useTranslation';
import {Badge} from './Badge';

export function WarningBadge({evaluation: {warnings, hasError}}) {
  const {t} = useTranslation();
  if (hasError) {
    return <Badge tone="error" icon="circle-alert" label={t('sizes.error')} />;
  }
  if (warnings.length === 0) {
    return <Badge tone="success" icon="check" label={t('sizes.ok')} />;
  }
  return (
    <Badge
      tone="warning"
      icon="triangle-alert"
      label={String(warnings.length)}
      accessibleName={t('warningCount', {count: warnings.length})}
    />
  );
}
