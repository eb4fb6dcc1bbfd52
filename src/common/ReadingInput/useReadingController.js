import {
  useEffect,
  useLayoutEffect,
  useRef,
  useState,
  useSyncExternalStore,
} from 'react';
import {useServices} from 'hooks/useServices';
import {createReadingController} from './createReadingController';
import {selectActiveField, selectPending} from './readingState';

const getDefaultKind = () => 'reading';

/**
 * Returns the controller that a screen's ReadingFields and ReadingDock share.
 *
 * - `fields`: the field names, in the order of Next and of Laser mode
 * - `initialField`: the field that has the focus when the screen opens, if any
 * - `units`: 'mm' or 'cm'
 * - `isLaserMode`: whether Enter moves the focus on
 * - `getValue(field)`: the current value in mm, or null
 * - `getLabel(field)`: the field's full name
 * - `getKind(field)`: 'reading', 'offset' or 'sizeRule'
 * - `onCommit(field, valueMm)`: takes a value, or null for a cleared one. It may
 *   return a function, which Undo then calls instead of `onCommit`.
 */
export function useReadingController(givenOptions) {
  const {haptics} = useServices();
  const options = {
    getKind: getDefaultKind,
    units: 'mm',
    haptics,
    ...givenOptions,
  };
  const optionsRef = useRef(options);
  useLayoutEffect(() => {
    optionsRef.current = options;
  });
  const [controller] = useState(() =>
    createReadingController(() => optionsRef.current),
  );
  useEffect(() => {
    const {initialField} = controller.getOptions();
    if (initialField) {
      controller.focusField(initialField);
    }
    return controller.dispose;
  }, [controller]);
  return controller;
}

/** Re-renders only when `select(state)`, a primitive or a stable object, changes. */
export function useReadingState(controller, select) {
  return useSyncExternalStore(controller.subscribe, () =>
    select(controller.getState()),
  );
}

export function useActiveField(controller) {
  return useReadingState(controller, selectActiveField);
}

/** The keypad is shown while a field is active. */
export function useIsKeypadVisible(controller) {
  return useReadingState(
    controller,
    state => selectActiveField(state) !== null,
  );
}

export function useHasPendingText(controller) {
  return useReadingState(controller, state => selectPending(state) !== null);
}
