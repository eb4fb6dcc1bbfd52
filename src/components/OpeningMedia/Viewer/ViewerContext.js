import {createContext} from 'react';

/** The result of `useViewer`. The photo viewer passes its bars only `imageIndex`. */
export const ViewerContext = createContext(null);
