import {BackHandler} from 'react-native';

const handlers = new Set();

/** Calls the app's BackHandler listeners, newest first, until one handles it. */
export function pressBackButton() {
  return [...handlers].reverse().some(handler => handler());
}

/** Implements BackHandler, which react-native-web lacks, on the Escape key. */
export function installBackButton() {
  BackHandler.addEventListener = (eventName, handler) => {
    handlers.add(handler);
    return {remove: () => handlers.delete(handler)};
  };
  window.addEventListener(
    'keydown',
    event => {
      const isSystemDialogOpen = document.querySelector('dialog[open]');
      if (event.key === 'Escape' && !isSystemDialogOpen) {
        pressBackButton();
      }
    },
    {capture: true},
  );
}
