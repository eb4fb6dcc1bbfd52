// Takes screenshots of the preview with the sample projects loaded:
//   node scripts/screenshot.mjs --device small --locale de --text-scale 1.3 \
//     "Flat 4B" shot:detail W1 "Width top" fire:1.234 shot:editor
// A step is the accessible name of a control to tap, or one of STEP_HANDLERS.
import path from 'node:path';
import {parseArgs} from 'node:util';
import {startPreview} from '../dev/automation/startPreview.mjs';
import {DEVICES} from '../dev/device/devices.mjs';

const ANIMATION_DELAY_MS = 500;

const {values: options, positionals} = parseArgs({
  allowPositionals: true,
  options: {
    device: {type: 'string', default: 'phone'},
    theme: {type: 'string', default: 'light'},
    locale: {type: 'string', default: 'en-GB'},
    'text-scale': {type: 'string', default: '1'},
    empty: {type: 'boolean', default: false},
    output: {type: 'string', default: 'build/screenshots'},
  },
});

const STEP_HANDLERS = {
  async shot({page}, name) {
    const outputPath = path.resolve(options.output, `${name}.png`);
    await page.waitForTimeout(ANIMATION_DELAY_MS);
    await page.screenshot({path: outputPath});
    console.log(outputPath);
  },
  async scroll({page}, distance) {
    const {width, height} = page.viewportSize();
    await page.mouse.move(width / 2, height / 3);
    await page.mouse.wheel(0, Number(distance));
  },
  fire: ({app}, readings) => app.fireReadings(...readings.split(';')),
  type: ({page}, text) => page.keyboard.type(text),
  disk: ({app}, state) => app.setDiskFull(state === 'full'),
  camera: ({app}, status) => app.setCameraStatus(status),
};

function runStep(session, step) {
  const [, name, argument] = step.match(/^(\w+):(.*)$/) ?? [];
  return Object.hasOwn(STEP_HANDLERS, name)
    ? STEP_HANDLERS[name](session, argument)
    : session.app.tap(step);
}

async function takeScreenshots(preview) {
  const {width, height, insets} = DEVICES[options.device];
  const session = await preview.openApp({
    viewport: {width, height},
    deviceScaleFactor: 1.5,
    colorScheme: options.theme,
    locale: options.locale,
  });
  session.page.setDefaultTimeout(10_000);
  await session.app.setSafeAreaInsets(insets);
  await session.app.setTextScale(Number(options['text-scale']));
  if (!options.empty) {
    await session.app.loadSampleProjects();
  }
  const endsWithShot = positionals.at(-1)?.startsWith('shot:');
  const steps = endsWithShot ? positionals : [...positionals, 'shot:screen'];
  try {
    for (const step of steps) {
      await runStep(session, step);
    }
  } catch (error) {
    await STEP_HANDLERS.shot(session, 'failure');
    throw error;
  }
}

if (!Object.hasOwn(DEVICES, options.device)) {
  throw new Error(`--device must be one of ${Object.keys(DEVICES).join(', ')}`);
}
const preview = await startPreview();
try {
  await takeScreenshots(preview);
} finally {
  await preview.close();
}
