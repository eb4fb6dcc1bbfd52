import {useMemo} from 'react';
import {useWatch} from 'react-hook-form';

/** Returns an object with the live values of the form fields `names`, a stable array. */
export function useFieldValues(control, names) {
  const values = useWatch({control, name: names});
  return useMemo(
    () => Object.fromEntries(names.map((name, index) => [name, values[index]])),
    [names, values],
  );
}
