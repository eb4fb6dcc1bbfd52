/** Sets the insets that react-native-safe-area-context reports. */
export function setSafeAreaInsets({top, bottom}) {
  const {style} = document.documentElement;
  style.setProperty('--inset-top', `${top}px`);
  style.setProperty('--inset-bottom', `${bottom}px`);
}
