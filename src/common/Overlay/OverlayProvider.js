import {PortalHost, PortalProvider} from '@gorhom/portal';
import {useMemo, useState} from 'react';
import {View} from 'react-native';
import {OverlayStackContext} from './contexts';
import {useStyles} from './styles';

/**
 * Draws sheets and dialogs above `children`. They are not native modals, because
 * iOS refuses to present a picker or the share sheet while a modal closes.
 */
export function OverlayProvider({children}) {
  const styles = useStyles();
  const [overlayIds, setOverlayIds] = useState([]);
  const stack = useMemo(() => [overlayIds, setOverlayIds], [overlayIds]);
  return (
    <PortalProvider shouldAddRootHost={false}>
      <View
        collapsable={false}
        aria-hidden={overlayIds.length > 0}
        style={styles.content}>
        {children}
      </View>
      <OverlayStackContext value={stack}>
        <PortalHost name="root" />
      </OverlayStackContext>
    </PortalProvider>
  );
}
