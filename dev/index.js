// Narrower windows have no room for the control panel beside a phone.
const MIN_PANEL_WINDOW_WIDTH = 768;

const parameters = new URLSearchParams(window.location.search);
const container = document.getElementById('root');
const isAppAlone =
  parameters.get('frame') === 'off' ||
  window.innerWidth < MIN_PANEL_WINDOW_WIDTH;

if (isAppAlone) {
  import('./startApp').then(({startApp}) => startApp(container, parameters));
} else {
  import('./panel/startPanel').then(({startPanel}) => startPanel(container));
}
