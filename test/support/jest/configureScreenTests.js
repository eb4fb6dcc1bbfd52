import {configure} from '@testing-library/react-native';

// The first render of a file loads React Native's modules lazily, which takes
// seconds on a busy machine.
configure({asyncUtilTimeout: 10_000});

// react-native-draggable-flatlist passes dependency arrays to Reanimated's
// hooks, and Reanimated warns about each one on every render.
const DEPENDENCIES_WARNING = '[Reanimated] Dependencies should only be used';
const {warn} = console;
console.warn = (message, ...details) => {
  if (!String(message).startsWith(DEPENDENCIES_WARNING)) {
    warn(message, ...details);
  }
};
