import {
  cleanupAsync,
  configure,
  screen,
} from '@testing-library/react-native/pure';

// With a cold cache, the first render compiles the libraries that it uses.
configure({asyncUtilTimeout: 60_000});

function listStringsInViews(node) {
  return (node.children ?? []).flatMap(child => {
    if (typeof child !== 'string') {
      return listStringsInViews(child);
    }
    return node.type === 'View' ? [child] : [];
  });
}

// A phone rejects a string outside Text, and the test renderer does not.
afterEach(() => {
  const tree = screen.isDetached ? null : screen.toJSON();
  expect([tree ?? []].flat().flatMap(listStringsInViews)).toEqual([]);
});

// The library's own clean-up first yields to the event loop, where the timers of
// lists and animations would update the mounted tree outside act().
afterEach(cleanupAsync);

// Node's default. React captures a stack for each element, and Jest raises the
// limit to 100 frames.
Error.stackTraceLimit = 10;

// react-native-draggable-flatlist causes both, the first on every render.
const LIBRARY_WARNING =
  /Dependencies should only be used|InteractionManager has been deprecated/;
const {warn} = console;
console.warn = (message, ...details) => {
  if (!LIBRARY_WARNING.test(message)) {
    warn(message, ...details);
  }
};
