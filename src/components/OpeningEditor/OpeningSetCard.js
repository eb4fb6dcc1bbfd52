import {SetSummaryCard} from 'components/SetEditor/SetSummaryCard';
import {useOpeningResult} from './useOpeningResult';

export function OpeningSetCard(cardProps) {
  const {opening, project, windowSet} = useOpeningResult();
  return (
    <SetSummaryCard
      {...cardProps}
      project={project}
      opening={opening}
      windowSet={windowSet}
    />
  );
}
