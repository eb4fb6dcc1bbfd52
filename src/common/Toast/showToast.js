import Toast from 'react-native-toast-message';

const SHORT_DURATION_MS = 3000;
const LONG_DURATION_MS = 7000;

/** `tone` is 'success', 'info', 'warning' or 'error'. */
export function showToast(
  message,
  {tone = 'success', actionLabel, onAction} = {},
) {
  const isShort = tone === 'success' && !onAction;
  Toast.show({
    type: 'message',
    visibilityTime: isShort ? SHORT_DURATION_MS : LONG_DURATION_MS,
    props: {message, tone, actionLabel, onAction},
  });
}

/** Shows the user's text for `error`, with a Retry button if `onRetry` is given. */
export function showErrorToast(error, {onRetry} = {}) {
  Toast.show({
    type: 'failure',
    visibilityTime: LONG_DURATION_MS,
    props: {error, onRetry},
  });
}
