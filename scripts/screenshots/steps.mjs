import fs from 'node:fs/promises';

// A step is a function of the session `{page, app}`. A step that takes a `key`
// finds its control through the language file, so it works in any language.

const TRANSITION_MS = 100;
const SHARE_TIMEOUT_MS = 45_000;

/** Returns a step builder that calls `action(session, text)` with the text of `key`. */
const createTextStep = action => (key, params) => async session =>
  action(session, await session.app.translate(key, params));

const findVisibleText = (page, text, options) =>
  page.getByText(text, options).filter({visible: true});

export const tapText =
  text =>
  ({app}) =>
    app.tap(text);

export const tap = createTextStep(({app}, text) => app.tap(text));

export const tapFirst = createTextStep(({page}, name) =>
  page.getByRole('button', {name}).first().click(),
);

export const waitForText = createTextStep(({page}, text) =>
  findVisibleText(page, text).first().waitFor(),
);

export const scrollTo = createTextStep(({page}, text) =>
  findVisibleText(page, text, {exact: true})
    .last()
    .evaluate(element => element.scrollIntoView({block: 'start'})),
);

/** Taps the first card or row whose name starts with `text`. */
export const tapRow =
  text =>
  async ({page}) => {
    const row = page
      .getByRole('button', {name: new RegExp(`^${text}`)})
      .first();
    await row.hover();
    // The list must receive the scroll event of the hover before the next screen hides it.
    await page.waitForTimeout(TRANSITION_MS);
    await row.click();
  };

export const fill =
  (key, text) =>
  async ({page, app}) =>
    page.getByLabel(await app.translate(key), {exact: true}).fill(text);

export const fireReadings =
  (...readings) =>
  ({app}) =>
    app.fireReadings(...readings);

export const swipeFirstCard =
  () =>
  async ({page}) => {
    const card = page.getByTestId('project-card').first();
    const {x, y, width, height} = await card.boundingBox();
    await page.mouse.move(x + width * 0.7, y + height / 2);
    await page.mouse.down();
    await page.mouse.move(x + width * 0.2, y + height / 2, {steps: 8});
    await page.mouse.up();
  };

/** Closes the top sheet, dialog or screen, `count` times. */
export const goBack =
  (count = 1) =>
  async ({page, app}) => {
    const findButton = async key =>
      page.getByRole('button', {name: await app.translate(key), exact: true});
    const button = (await findButton('common.back')).or(
      await findButton('common.close'),
    );
    for (let index = 0; index < count; index += 1) {
      // In a browser the navigator does not listen to Android's Back button.
      if (!(await app.pressBackButton())) {
        await button.click();
      }
      await page.waitForTimeout(TRANSITION_MS);
    }
  };

export const chooseFile = (key, file) => session =>
  session.app.chooseFiles(() => tap(key)(session), [file]);

/** Answers the share sheet with `buttonName`, and keeps the file in the session. */
export const finishShare = buttonName => async session => {
  const {page} = session;
  const options = {timeout: SHARE_TIMEOUT_MS};
  const [download] = await Promise.all([
    page.waitForEvent('download', options),
    page.getByRole('button', {name: buttonName}).click(options),
  ]);
  session.sharedFile = {
    name: download.suggestedFilename(),
    mimeType: 'application/octet-stream',
    buffer: await fs.readFile(await download.path()),
  };
};

export const importSharedFile = () => session =>
  chooseFile('importSheet.title', session.sharedFile)(session);

/** Calls a method of the app driver, such as `seed` or `setDiskFull`. */
export const callDriver =
  (methodName, ...args) =>
  ({app}) =>
    app[methodName](...args);

/** Runs `callback(window.mullion, argument)` in the browser. */
export const runInApp =
  (callback, argument) =>
  async ({page}) => {
    const controls = await page.evaluateHandle(() => window.mullion);
    await controls.evaluate(callback, argument);
  };

/** `behavior` is 'stall' (never settles) or 'reject'. */
export const injectFault = (serviceName, methodName, behavior) =>
  runInApp(
    ({services}, [service, method, mode]) => {
      const original = services[service][method];
      window.removeFault = () => {
        services[service][method] = original;
      };
      services[service][method] = () =>
        mode === 'stall'
          ? new Promise(() => {})
          : Promise.reject(new Error(`${service}.${method} failed`));
    },
    [serviceName, methodName, behavior],
  );

export const removeFault = () => runInApp(() => window.removeFault());

export async function runSteps(session, steps) {
  for (const step of steps) {
    await step(session);
  }
}
