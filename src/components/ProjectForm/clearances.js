import {useWatch} from 'react-hook-form';

export const CLEARANCE_FIELDS = ['gapSide', 'gapTop', 'gapBottom'];

/** Returns the clearances that the form holds now. */
export function useClearances(control) {
  const [gapSide, gapTop, gapBottom] = useWatch({
    control,
    name: CLEARANCE_FIELDS,
  });
  return {gapSide, gapTop, gapBottom};
}
