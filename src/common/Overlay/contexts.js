import {createContext} from 'react';

/** `[overlayIds, setOverlayIds]`: the open overlays, from bottom to top. */
export const OverlayStackContext = createContext(null);

/** A shared value that runs from 0 (closed) to 1 (open). */
export const OverlayProgressContext = createContext(null);
