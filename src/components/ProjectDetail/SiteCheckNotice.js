import {Notice} from 'common/Notice/Notice';
import {useTranslation} from 'hooks/useTranslation';

const MAX_NAMED_OPENINGS = 4;

/** Returns "W2", "W1, W2 and D1" or "W1, W2, W3, W4 and 7 more". */
function describeLabels(t, openings) {
  const labels = openings.slice(0, MAX_NAMED_OPENINGS).map(({label}) => label);
  if (openings.length > labels.length) {
    return t('projectDetail.warnings.moreLabels', {
      labels: labels.join(', '),
      count: openings.length - labels.length,
    });
  }
  if (labels.length === 1) {
    return labels[0];
  }
  return t('projectDetail.warnings.labelPair', {
    first: labels.slice(0, -1).join(', '),
    last: labels.at(-1),
  });
}

export function SiteCheckNotice({warnedOpenings, onPress}) {
  const {t} = useTranslation();
  if (warnedOpenings.length === 0) {
    return (
      <Notice
        tone="success"
        icon="clipboard-check"
        isAnnounced={false}
        title={t('siteCheck.title')}
        detail={t('projectDetail.warnings.none')}
        onPress={onPress}
      />
    );
  }
  return (
    <Notice
      tone="warning"
      title={t('projectDetail.warnings.title', {count: warnedOpenings.length})}
      detail={describeLabels(t, warnedOpenings)}
      onPress={onPress}
    />
  );
}
