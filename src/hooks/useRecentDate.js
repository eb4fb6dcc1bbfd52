import {formatRecentDate} from 'localization/formatDate';
import {useServices} from './useServices';
import {useTranslation} from './useTranslation';

/** Returns `timestamp` as "Today, 09:12", "Yesterday" or "6 Jan", and null for null. */
export function useRecentDate(timestamp) {
  const {t, i18n} = useTranslation();
  const {clock} = useServices();
  if (timestamp === null || timestamp === undefined) {
    return null;
  }
  return formatRecentDate(timestamp, {
    t,
    language: i18n.language,
    now: clock.getTime(),
  });
}
