import {useContext, useId, useLayoutEffect} from 'react';
import {OverlayStackContext} from './contexts';

/** Keeps the caller in the overlay stack while `isOpen`. */
export function useIsTopOverlay(isOpen) {
  const overlayId = useId();
  const [overlayIds, setOverlayIds] = useContext(OverlayStackContext);

  useLayoutEffect(() => {
    if (isOpen) {
      setOverlayIds(ids => [...ids, overlayId]);
      return () => setOverlayIds(ids => ids.filter(id => id !== overlayId));
    }
  }, [isOpen, overlayId, setOverlayIds]);

  return overlayIds[overlayIds.length - 1] === overlayId;
}
