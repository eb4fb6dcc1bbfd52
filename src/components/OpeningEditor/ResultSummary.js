import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {BottomSheet} from 'common/BottomSheet/BottomSheet';
import {WarningBadge} from 'common/Badge/WarningBadge';
import {Button} from 'common/Button/Button';
import {useIsKeypadVisible} from 'common/ReadingInput/useReadingController';
import {ResultBar} from 'common/ResultBar/ResultBar';
import {useAnnouncement} from 'hooks/useAnnouncement';
import {useLengthFormat} from 'hooks/useLengthFormat';
import {describeResult} from './describeResult';
import {ResultDetails} from './ResultDetails';
import {useStyles} from './styles';
import {useOpeningResult} from './useOpeningResult';

/** A phone's result bar, and the sheet with the details that it opens. */
export function ResultSummary({controller, onNextOpening}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const result = useOpeningResult();
  const lengthFormat = useLengthFormat(result.project.units);
  const isKeypadVisible = useIsKeypadVisible(controller);
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const summary = describeResult(t, result, lengthFormat);
  useAnnouncement(`${summary.sizeText}. ${summary.detail}`);

  return (
    <>
      <ResultBar
        title={t('sizes.recommendedFrame')}
        {...summary}
        badge={<WarningBadge evaluation={result.evaluation} />}
        isAboveKeypad={isKeypadVisible}
        onPress={() => setIsSheetVisible(true)}>
        {onNextOpening && !isKeypadVisible && (
          <Button
            isCompact
            icon="plus"
            label={t('opening.nextOpening')}
            onPress={onNextOpening}
            style={styles.nextOpeningButton}
          />
        )}
      </ResultBar>
      <BottomSheet
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
        title={t('sizes.recommendedFrame')}>
        <ResultDetails result={result} />
      </BottomSheet>
    </>
  );
}
