import {Notice} from 'common/Notice/Notice';
import {countOpenings} from 'exports/countOpenings';
import {useTranslation} from 'hooks/useTranslation';

export function OpeningsNotice({openings}) {
  const {t} = useTranslation();
  const {openingCount, warnedCount} = countOpenings(openings);
  if (openingCount === 0) {
    return (
      <Notice
        tone="info"
        title={t('exportSheet.noOpeningsTitle')}
        detail={t('exportSheet.noOpeningsDetail')}
      />
    );
  }
  return (
    warnedCount > 0 && (
      <Notice
        tone="warning"
        title={t('exportSheet.warnedOpenings', {count: warnedCount})}
        detail={t('exportSheet.warnedDetail')}
      />
    )
  );
}
