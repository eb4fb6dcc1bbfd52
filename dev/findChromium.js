const which = require('which');

const EXECUTABLE_NAMES = [
  'chromium',
  'chromium-browser',
  'google-chrome',
  'google-chrome-stable',
];

/** Returns CHROMIUM_PATH, or the path of the first Chromium on PATH. */
function findChromium() {
  const executablePath =
    process.env.CHROMIUM_PATH ||
    EXECUTABLE_NAMES.map(name => which.sync(name, {nothrow: true})).find(
      Boolean,
    );
  if (!executablePath) {
    throw new Error('Chromium is not on PATH and CHROMIUM_PATH is not set');
  }
  return executablePath;
}

module.exports = {findChromium};
