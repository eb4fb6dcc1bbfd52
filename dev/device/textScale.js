import {createContext, useContext, useSyncExternalStore} from 'react';
import {Dimensions, StyleSheet, Text, TextInput} from 'react-native';

const TextScaleContext = createContext(1);
let textScale = 1;

function scaleTextProps(props, scale) {
  if (scale === 1 || props.allowFontScaling === false) {
    return props;
  }
  const factor = Math.min(scale, props.maxFontSizeMultiplier || Infinity);
  const {fontSize, lineHeight} = StyleSheet.flatten(props.style) ?? {};
  const style = [
    props.style,
    fontSize && {fontSize: fontSize * factor},
    lineHeight && {lineHeight: lineHeight * factor},
  ];
  return {...props, style};
}

function subscribeToDimensions(listener) {
  const subscription = Dimensions.addEventListener('change', listener);
  return () => subscription.remove();
}

/** Adds the phone's text size setting, which react-native-web lacks. */
export function installTextScale() {
  for (const component of [Text, TextInput]) {
    const renderUnscaled = component.render;
    component.render = function ScaledText(props, ref) {
      const scale = useContext(TextScaleContext);
      return renderUnscaled(scaleTextProps(props, scale), ref);
    };
  }
  // This listener precedes the app's, so they all see the corrected value.
  subscribeToDimensions(({window: metrics}) => {
    metrics.fontScale = textScale;
  });
}

export function TextScaleProvider({children}) {
  const scale = useSyncExternalStore(subscribeToDimensions, () => textScale);
  return <TextScaleContext value={scale}>{children}</TextScaleContext>;
}

export function setTextScale(scale) {
  textScale = scale;
  window.visualViewport.dispatchEvent(new Event('resize'));
}
