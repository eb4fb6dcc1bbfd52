import {createContext, useContext} from 'react';
import {useWatch} from 'react-hook-form';

/** Holds `{control, project}`, which a reading does not change. */
export const OpeningSourcesContext = createContext(null);
export const DeferredResultContext = createContext(null);

/**
 * Returns `{opening, project, windowSet, evaluation, hints, activeField}` one
 * render after a reading, so that its users do not delay the value and frame size.
 */
export function useDeferredResult() {
  return useContext(DeferredResultContext);
}

/** Returns the live value of the reading `field`. */
export function useReading(field) {
  const {control} = useContext(OpeningSourcesContext);
  return useWatch({control, name: field});
}
