import {Badge} from 'common/Badge/Badge';
import {useIsKeypadVisible} from 'common/ReadingInput/useReadingController';
import {ResultBar} from 'common/ResultBar/ResultBar';
import {useLengthFormat} from 'hooks/useLengthFormat';
import {useTranslation} from 'hooks/useTranslation';
import {describeWarning} from 'localization/describeWarning';

export function SetResultBar({controller, check, frame, units}) {
  const {t} = useTranslation();
  const {formatSize} = useLengthFormat(units);
  const isKeypadVisible = useIsKeypadVisible(controller);
  const isTooLarge = check?.warnings.length > 0;

  function getDetail() {
    if (check?.warnings.length > 1) {
      const {width, height} = check.spare;
      return t('setEditor.fit.excess', {width: -width, height: -height});
    }
    if (isTooLarge) {
      return describeWarning(t, check.warnings[0]).title;
    }
    return frame
      ? t('setEditor.frame', {size: formatSize(frame).replace(/ /g, '\u00A0')})
      : t('setEditor.notMeasured');
  }

  const badge = isTooLarge ? (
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
      detail={getDetail()}
      detailColor={isTooLarge ? 'warningOnInverse' : undefined}
      badge={check?.spare && badge}
      isAboveKeypad={isKeypadVisible}
    />
  );
}
