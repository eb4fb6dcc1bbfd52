import {
  useEffect,
  useLayoutEffect,
  useRef,
  useState,
  useSyncExternalStore,
} from 'react';
import {useServices} from 'hooks/useServices';
import {SINK_FIELD, createReadingController} from './createReadingController';

const getDefaultKind = () => 'reading';

/**
 * Returns the controller that a screen's ReadingFields and ReadingDock share.
 *
 * - `fields`: the field names, in the order of Next and of Laser mode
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
  useEffect(() => controller.dispose, [controller]);
  return controller;
}

/** Re-renders only when `select(state)`, a primitive or a stable object, changes. */
export function useReadingState(controller, select) {
  return useSyncExternalStore(controller.subscribe, () =>
    select(controller.getState()),
  );
}

const selectActiveField = ({activeField}) =>
  activeField === SINK_FIELD ? null : activeField;

/** Returns the field that takes the next reading, or null. */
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
