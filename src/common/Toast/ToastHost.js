import {useSafeAreaInsets} from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import {sizes, spacing} from 'theme/metrics';
import {ErrorToastMessage} from './ErrorToastMessage';
import {ToastMessage} from './ToastMessage';

// The library keeps a hidden toast mounted, where screen readers would find it.
const TOAST_CONFIG = {
  message: ({isVisible, hide, props}) =>
    isVisible && <ToastMessage {...props} onHide={hide} />,
  failure: ({isVisible, hide, props}) =>
    isVisible && <ErrorToastMessage {...props} onHide={hide} />,
};

export function ToastHost() {
  const {top} = useSafeAreaInsets();
  // Below the header, so that Back and Done stay within reach.
  const topOffset = top + sizes.mainAction + spacing.sm;
  return <Toast type="message" config={TOAST_CONFIG} topOffset={topOffset} />;
}
