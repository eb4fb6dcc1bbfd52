const TAPPABLE_ROLES = ['button', 'radio', 'tab', 'switch', 'link', 'textbox'];

/** Drives the preview on a Playwright `page`, through `window.mullion`. */
function createAppDriver(page) {
  const callControl = (name, argument) =>
    page.evaluate(
      ([controlName, value]) => window.mullion[controlName](value),
      [name, argument],
    );

  // Every screen has a button, and the start-up screen has none.
  async function waitUntilStarted() {
    await page.waitForFunction(() => window.mullion);
    await page.getByRole('button').first().waitFor();
  }

  async function callAndRestart(name, argument) {
    const result = await callControl(name, argument);
    await waitUntilStarted();
    return result;
  }

  const findControl = options =>
    TAPPABLE_ROLES.map(role => page.getByRole(role, options)).reduce(
      (combined, locator) => combined.or(locator),
    );

  return {
    async open(parameters = {}) {
      await page.goto(
        `/?${new URLSearchParams({frame: 'off', ...parameters})}`,
      );
      await waitUntilStarted();
    },

    async reload() {
      await page.reload();
      await waitUntilStarted();
    },

    /** Taps the control named `name`, or else the last whose name contains it. */
    async tap(name) {
      const partialMatches = findControl({name});
      await partialMatches.first().waitFor();
      const exactMatches = findControl({name, exact: true});
      const hasExactMatch = (await exactMatches.count()) > 0;
      await (hasExactMatch ? exactMatches : partialMatches).last().click();
    },

    /** Types each reading and Enter with real key events, as a meter does. */
    async fireReadings(...readings) {
      for (const reading of readings) {
        await page.keyboard.type(reading);
        await page.keyboard.press('Enter');
      }
    },

    /** Runs `openChooser`, then chooses `files`: paths or `{name, mimeType, buffer}`. */
    async chooseFiles(openChooser, files) {
      const [chooser] = await Promise.all([
        page.waitForEvent('filechooser'),
        openChooser(),
      ]);
      await chooser.setFiles(files);
    },

    seed: data => callAndRestart('seed', data),
    restartApp: () => callAndRestart('restartApp'),
    loadSampleProjects: () => callAndRestart('loadSampleProjects'),
    generateProjects: options => callAndRestart('generateProjects', options),
    translate: (key, params) => callControl('translate', {key, params}),
    setDiskFull: isFull => callControl('setDiskFull', isFull),
    setCameraStatus: status => callControl('setCameraStatus', status),
    setTextScale: scale => callControl('setTextScale', scale),
    setSafeAreaInsets: insets => callControl('setSafeAreaInsets', insets),
    pressBackButton: () => callControl('pressBackButton'),

    listFilePaths: () =>
      page.evaluate(() => {
        const {fileSystem} = window.mullion.services;
        return fileSystem.listFilePaths(fileSystem.documentsDirectory);
      }),

    queryDatabase: (sql, params) =>
      page.evaluate(
        args => window.mullion.services.database.query(...args),
        [sql, params],
      ),
  };
}

module.exports = {createAppDriver};
