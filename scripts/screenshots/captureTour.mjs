import {runSteps} from './steps.mjs';

const STEP_TIMEOUT_MS = 10_000;
const SETTLE_DELAY_MS = 500;

async function openSession(preview, variant) {
  const {device, colorScheme, language, textScale} = variant;
  const {page, app} = await preview.openApp({
    viewport: {width: device.width, height: device.height},
    locale: language,
    colorScheme,
    reducedMotion: 'reduce',
  });
  page.setDefaultTimeout(STEP_TIMEOUT_MS);
  await app.setSafeAreaInsets(device.insets);
  await app.setTextScale(textScale);
  return {page, app};
}

/**
 * Resolves to `[{name, image, error}]`, one entry per scene of `tour`. A scene
 * whose steps fail has `error` and is the last entry.
 */
export async function captureTour(preview, tour, variant) {
  const session = await openSession(preview, variant);
  const captures = [];
  for (const [name, steps] of Object.entries(tour)) {
    const error = await runSteps(session, steps).catch(stepError => stepError);
    await session.page.waitForTimeout(SETTLE_DELAY_MS);
    captures.push({name, error, image: await session.page.screenshot()});
    if (error) {
      break;
    }
  }
  await session.page.close();
  return captures;
}
