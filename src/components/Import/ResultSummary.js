import {Notice} from 'common/Notice/Notice';
import {useTranslation} from 'hooks/useTranslation';

function getTone(importedCount, failedCount) {
  if (failedCount > 0) {
    return importedCount > 0 ? 'warning' : 'error';
  }
  return importedCount > 0 ? 'success' : 'info';
}

export function ResultSummary({importedCount, failedCount}) {
  const {t} = useTranslation();
  const isPartial = importedCount > 0 && failedCount > 0;
  return (
    <Notice
      tone={getTone(importedCount, failedCount)}
      title={
        importedCount > 0
          ? t('importSheet.results.imported', {count: importedCount})
          : t('importSheet.results.none')
      }
      detail={
        isPartial && t('importSheet.results.failedCount', {count: failedCount})
      }
    />
  );
}
