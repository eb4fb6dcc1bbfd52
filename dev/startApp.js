import {createRoot} from 'react-dom/client';
import {App} from '../src/App';
import {createPreviewServices} from './browser/createPreviewServices';
import {createControls} from './createControls';
import './device/device.css';
import {installBackButton} from './device/backButton';
import {installMeasureLayout} from './device/installMeasureLayout';
import {installSubmitBehavior} from './device/installSubmitBehavior';
import {installTouchBehavior} from './device/installTouchBehavior';
import {installTextScale, TextScaleProvider} from './device/textScale';
import {notifyPanel} from './panel/panelEvents';

// Text that is measured in a fallback font keeps the wrong size.
const loadFonts = () =>
  Promise.all([...document.fonts].map(fontFace => fontFace.load()));

/** Runs the app on the fake services and exposes `window.mullion`. */
export async function startApp(container, parameters) {
  const [{services, storage}] = await Promise.all([
    createPreviewServices({locale: parameters.get('locale')}),
    loadFonts(),
  ]);
  installBackButton();
  installMeasureLayout();
  installSubmitBehavior();
  installTextScale();
  installTouchBehavior();

  let root;
  function mountApp() {
    root = createRoot(container);
    root.render(
      <TextScaleProvider>
        <App services={services} />
      </TextScaleProvider>,
    );
  }
  const unmountApp = () => root.unmount();

  mountApp();
  window.mullion = createControls({services, storage, mountApp, unmountApp});
  // The panel's buttons query the database.
  await services.database.open();
  notifyPanel('ready', window.mullion);
}
