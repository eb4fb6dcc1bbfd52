import {configure} from '@testing-library/react-native';

// The first render of a file loads React Native's modules lazily, which takes
// seconds on a busy machine.
configure({asyncUtilTimeout: 10_000});

// react-native-draggable-flatlist causes both, the first on every render.
const LIBRARY_WARNING =
  /Dependencies should only be used|InteractionManager has been deprecated/;
const {warn} = console;
console.warn = (message, ...details) => {
  if (!LIBRARY_WARNING.test(message)) {
    warn(message, ...details);
  }
};
