import {useCallback, useRef, useState} from 'react';
import {Overlay} from 'common/Overlay/Overlay';
import {ConfirmDialog} from './ConfirmDialog';
import {ConfirmContext} from './useConfirm';

export function ConfirmProvider({children}) {
  const [request, setRequest] = useState(null);
  const resolveRef = useRef(null);

  const confirm = useCallback(options => {
    // A request that is still open is replaced, and counts as declined.
    resolveRef.current?.(false);
    setRequest(options);
    return new Promise(resolve => {
      resolveRef.current = resolve;
    });
  }, []);

  function settleRequest(isConfirmed) {
    setRequest(null);
    resolveRef.current(isConfirmed);
  }

  return (
    <ConfirmContext value={confirm}>
      {children}
      <Overlay
        isVisible={request !== null}
        onClose={() => settleRequest(false)}>
        <ConfirmDialog
          {...request}
          onConfirm={() => settleRequest(true)}
          onCancel={() => settleRequest(false)}
        />
      </Overlay>
    </ConfirmContext>
  );
}
