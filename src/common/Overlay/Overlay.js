import {Portal} from '@gorhom/portal';
import {useEffect, useRef, useState} from 'react';
import {Keyboard} from 'react-native';
import {OverlayLayer, TRANSITION_MS} from './OverlayLayer';

/** Mounts `children` above the app while `isVisible`, and through the exit transition. */
export function Overlay({isVisible, onClose, children}) {
  const [isMounted, setIsMounted] = useState(isVisible);
  // The caller may already have cleared the data behind a closing overlay.
  const lastVisibleChildrenRef = useRef(null);

  if (isVisible && !isMounted) {
    setIsMounted(true);
  }

  useEffect(() => {
    if (isVisible) {
      lastVisibleChildrenRef.current = children;
    }
  });

  useEffect(() => {
    if (isVisible) {
      Keyboard.dismiss();
    } else if (isMounted) {
      const timerId = setTimeout(() => setIsMounted(false), TRANSITION_MS);
      return () => clearTimeout(timerId);
    }
  }, [isVisible, isMounted]);

  if (!isMounted) {
    return null;
  }
  return (
    <Portal>
      <OverlayLayer isOpen={isVisible} onClose={onClose}>
        {isVisible ? children : lastVisibleChildrenRef.current}
      </OverlayLayer>
    </Portal>
  );
}
