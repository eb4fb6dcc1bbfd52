import {createContext, useContext} from 'react';

export const OpeningResultContext = createContext(null);

/** Returns the live `{opening, project, windowSet, evaluation, hints}`. */
export function useOpeningResult() {
  return useContext(OpeningResultContext);
}
