import {useMemo} from 'react';
import {SetSummaryCard} from 'components/SetEditor/SetSummaryCard';
import {useDeferredResult} from './useOpeningResult';

export function OpeningSetCard({onPress, isReadOnly}) {
  const {opening, project, windowSet} = useDeferredResult();
  // Without a set, the card does not depend on the readings.
  const measuredOpening = windowSet && opening;
  return useMemo(
    () => (
      <SetSummaryCard
        project={project}
        opening={measuredOpening}
        windowSet={windowSet}
        onPress={onPress}
        isReadOnly={isReadOnly}
      />
    ),
    [project, measuredOpening, windowSet, onPress, isReadOnly],
  );
}
