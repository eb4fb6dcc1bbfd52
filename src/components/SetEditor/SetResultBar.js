import {useTranslation} from 'react-i18next';
import {Badge} from 'common/Badge/Badge';
import {useIsKeypadVisible} from 'common/ReadingInput/useReadingController';
import {ResultBar} from 'common/ResultBar/ResultBar';
import {useLengthFormat} from 'hooks/useLengthFormat';

export function SetResultBar({controller, check, frame, units}) {
  const {t} = useTranslation();
  const {formatSize} = useLengthFormat(units);
  const isKeypadVisible = useIsKeypadVisible(controller);
  const badge = check?.warnings.length ? (
    <Badge
      tone="warning"
      icon="triangle-alert"
      label={t('setEditor.fit.tooLargeBadge')}
    />
  ) : (
    <Badge tone="success" icon="check" label={t('setEditor.fit.fitsBadge')} />
  );
  return (
    <ResultBar
      title={t('sizes.setSize')}
      sizeText={check ? formatSize(check.size) : t('sizes.noSize')}
      units={check && units}
      detail={
        frame
          ? t('setEditor.frame', {size: formatSize(frame)})
          : t('setEditor.notMeasured')
      }
      badge={check?.spare && badge}
      isAboveKeypad={isKeypadVisible}
    />
  );
}
