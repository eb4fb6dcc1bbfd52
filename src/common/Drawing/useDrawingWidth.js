import {useCallback, useState} from 'react';

// Used until the first layout. It fits the narrowest phone.
const INITIAL_WIDTH = 270;

/** Returns [width, onLayout] for a drawing that fills its container. */
export function useDrawingWidth() {
  const [width, setWidth] = useState(INITIAL_WIDTH);
  const handleLayout = useCallback(({nativeEvent: {layout}}) => {
    // A hidden screen reports a width of 0.
    if (layout.width > 0) {
      setWidth(Math.floor(layout.width));
    }
  }, []);
  return [width, handleLayout];
}
