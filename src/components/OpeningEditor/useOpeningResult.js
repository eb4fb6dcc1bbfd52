import {createContext, useContext} from 'react';

export const OpeningResultContext = createContext(null);

/** Returns the live `{opening, project, windowSet, evaluation, hints}`. */
export function useOpeningResult() {
  return useContext(OpeningResultContext);
}

export const DeferredResultContext = createContext(null);

/**
 * Returns the result with `activeField`, one render later than useOpeningResult.
 * The parts that use it do not delay a reading's value and frame size.
 */
export function useDeferredResult() {
  return useContext(DeferredResultContext);
}
