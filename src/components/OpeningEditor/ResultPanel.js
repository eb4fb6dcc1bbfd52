import {Button} from 'common/Button/Button';
import {SidePanel} from 'common/SidePanel/SidePanel';
import {Label} from 'common/Text/Text';
import {useAnnouncement} from 'hooks/useAnnouncement';
import {useLengthFormat} from 'hooks/useLengthFormat';
import {useTranslation} from 'hooks/useTranslation';
import {FrameSizeText} from './FrameSizeText';
import {ResultDetails} from './ResultDetails';
import {useDeferredResult} from './useOpeningResult';

/** A tablet's side panel with the live result. */
export function ResultPanel({onNextOpening}) {
  const {t} = useTranslation();
  const result = useDeferredResult();
  const {formatSizeWithUnit} = useLengthFormat(result.project.units);
  const {frame} = result.evaluation;
  useAnnouncement(frame && formatSizeWithUnit(frame));
  const footer = onNextOpening && (
    <Button
      variant="secondary"
      icon="plus"
      label={t('opening.nextOpening')}
      onPress={onNextOpening}
    />
  );
  return (
    <SidePanel footer={footer}>
      <Label role="heading">{t('sizes.recommendedFrame')}</Label>
      <ResultDetails result={result} liveSizeText={<FrameSizeText />} />
    </SidePanel>
  );
}
