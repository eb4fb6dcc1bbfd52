import {useDeferredValue} from 'react';
import {StatusLine} from './StatusLine';
import {useReadingState} from './useReadingController';

/** Deferred, so that a meter's burst of keys renders the line once, after the value. */
export function ReadingStatus({controller}) {
  const state = useReadingState(controller, currentState => currentState);
  return <StatusLine controller={controller} state={useDeferredValue(state)} />;
}
