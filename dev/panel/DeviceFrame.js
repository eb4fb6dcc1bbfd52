import {useEffect, useRef, useState} from 'react';
import {subscribeToApp} from './panelEvents';

// The bezel and the space around it, on both sides together.
const FRAME_MARGIN = 64;
const SHAKE_KEYFRAMES = {translate: ['0', '-2px', '2px', '0']};
const SHAKE_COUNTS = {success: 1, failure: 4};

function getAppUrl() {
  const parameters = new URLSearchParams(window.location.search);
  parameters.set('frame', 'off');
  return `?${parameters}`;
}

function useElementSize(elementRef) {
  const [size, setSize] = useState({width: Infinity, height: Infinity});
  useEffect(() => {
    const observer = new ResizeObserver(([entry]) =>
      setSize(entry.contentRect),
    );
    observer.observe(elementRef.current);
    return () => observer.disconnect();
  }, [elementRef]);
  return size;
}

/** The app in an iframe, so that its window has the size of the device. */
export function DeviceFrame({device, theme}) {
  const stageRef = useRef(null);
  const stageSize = useElementSize(stageRef);
  const scale = Math.min(
    1,
    stageSize.width / (device.width + FRAME_MARGIN),
    stageSize.height / (device.height + FRAME_MARGIN),
  );
  const deviceStyle = {
    width: device.width,
    height: device.height,
    colorScheme: theme,
    '--scale': scale,
    '--corner-radius': `${device.cornerRadius}px`,
    '--inset-top': `${device.insets.top}px`,
  };

  useEffect(
    () =>
      subscribeToApp('vibrate', kind =>
        stageRef.current.animate(SHAKE_KEYFRAMES, {
          duration: 90,
          iterations: SHAKE_COUNTS[kind],
        }),
      ),
    [],
  );

  return (
    <main className="stage" ref={stageRef}>
      <div className="device" style={deviceStyle}>
        <iframe title="Mullion" src={getAppUrl()} />
        <div className="status-bar" aria-hidden>
          9:41
          <span className="battery" />
        </div>
        {device.insets.bottom > 0 && <div className="home-indicator" />}
      </div>
    </main>
  );
}
