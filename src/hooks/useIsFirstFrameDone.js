import {useDeferredValue} from 'react';

/** False in the first render, so that a screen opens without what lies below it. */
export function useIsFirstFrameDone() {
  return useDeferredValue(true, false);
}
