import {createContext, useContext, useDeferredValue} from 'react';

const IsFirstFrameContext = createContext(false);

/**
 * Wraps a screen's content, which then renders in two steps while the screen
 * slides in: first without the parts in `AfterFirstFrame`, then with them.
 */
export function FirstFrame({children}) {
  const isFirstFrame = useDeferredValue(false, true);
  return (
    <IsFirstFrameContext value={isFirstFrame}>{children}</IsFirstFrameContext>
  );
}

/** For parts that are off screen, or whose parent reserves their size. */
export function AfterFirstFrame({children}) {
  return useContext(IsFirstFrameContext) ? null : children;
}
