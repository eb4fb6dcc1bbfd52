import {useTranslation} from 'react-i18next';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import {describeError} from 'localization/describeError';
import {sizes, spacing} from 'theme/metrics';
import {ToastMessage} from './ToastMessage';

export function ToastHost() {
  const {t} = useTranslation();
  const {top} = useSafeAreaInsets();

  // The library keeps a hidden toast mounted, where screen readers would find it.
  const config = {
    message: ({isVisible, hide, props}) =>
      isVisible && <ToastMessage {...props} onHide={hide} />,
    failure: ({isVisible, hide, props}) =>
      isVisible && (
        <ToastMessage
          tone="error"
          message={describeError(t, props.error)}
          actionLabel={t('common.retry')}
          onAction={props.onRetry}
          onHide={hide}
        />
      ),
  };

  // Below the header, so that Back and Done stay within reach.
  return (
    <Toast
      type="message"
      config={config}
      topOffset={top + sizes.mainAction + spacing.sm}
    />
  );
}
