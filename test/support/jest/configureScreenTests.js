import {configure} from '@testing-library/react-native';

// The first render of a file loads React Native's modules lazily, which takes
// seconds on a busy machine.
configure({asyncUtilTimeout: 10_000});
