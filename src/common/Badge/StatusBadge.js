import {useTranslation} from 'hooks/useTranslation';
import {STATUS_TONES} from 'theme/tones';
import {Badge} from './Badge';

export function StatusBadge({status, style}) {
  const {t} = useTranslation();
  return (
    <Badge
      label={t(`statuses.${status}`)}
      tone={STATUS_TONES[status]}
      style={style}
    />
  );
}
