import {useState} from 'react';
import {WarningBadge} from 'common/Badge/WarningBadge';
import {BottomSheet} from 'common/BottomSheet/BottomSheet';
import {useIsKeypadVisible} from 'common/ReadingInput/useReadingController';
import {ResultBar} from 'common/ResultBar/ResultBar';
import {useAnnouncement} from 'hooks/useAnnouncement';
import {useLengthFormat} from 'hooks/useLengthFormat';
import {useTranslation} from 'hooks/useTranslation';
import {describeResult} from './describeResult';
import {FrameSizeText} from './FrameSizeText';
import {ResultActions} from './ResultActions';
import {ResultDetails} from './ResultDetails';
import {useDeferredResult} from './useOpeningResult';

/** A phone's result bar, and the sheet with the details that it opens. */
export function ResultSummary({controller, onNextOpening}) {
  const {t} = useTranslation();
  const result = useDeferredResult();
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
        sizeText={<FrameSizeText />}
        badge={<WarningBadge evaluation={result.evaluation} />}
        isAboveKeypad={isKeypadVisible}
        onPress={() => setIsSheetVisible(true)}>
        {onNextOpening && !isKeypadVisible && (
          <ResultActions
            opening={result.opening}
            controller={controller}
            onNextOpening={onNextOpening}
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
