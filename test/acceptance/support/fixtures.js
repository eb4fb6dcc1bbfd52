import fs from 'node:fs/promises';
import {test as baseTest, expect} from '@playwright/test';
import {createAppDriver} from '../../../dev/automation/createAppDriver';

function createShareSheetDriver(page) {
  const tapButton = name =>
    page
      .getByRole('dialog', {name: 'Share sheet'})
      .getByRole('button', {name})
      .click({timeout: 45_000});

  async function downloadThrough(buttonName) {
    const [download] = await Promise.all([
      page.waitForEvent('download', {timeout: 45_000}),
      tapButton(buttonName),
    ]);
    const buffer = await fs.readFile(await download.path());
    return {name: download.suggestedFilename(), buffer};
  }

  return {
    completeShare: () => downloadThrough('Complete share'),
    shareWithUnknownResult: () => downloadThrough('unknown result'),
    cancelShare: () => tapButton('Cancel share'),
  };
}

/** Returns `page` to the state of a new one, apart from its caches. */
async function resetPage(page, origin) {
  await page.context().setOffline(false);
  // The app saves its database when it unloads, so this precedes the clearing.
  await page.goto('about:blank');
  await page.mouse.move(0, 0);
  const session = await page.context().newCDPSession(page);
  await session.send('Storage.clearDataForOrigin', {
    origin,
    storageTypes: 'indexeddb,local_storage',
  });
  await session.detach();
}

/** Each test starts in an empty app and fails on any uncaught page error. */
export const test = baseTest.extend({
  // A new page would compile the app again, which takes about a second.
  workerPage: [
    async ({browser}, use, {project}) => {
      const {baseURL, locale, timezoneId} = project.use;
      const context = await browser.newContext({baseURL, locale, timezoneId});
      await use(await context.newPage());
      await context.close();
    },
    {scope: 'worker'},
  ],

  context: ({workerPage}, use) => use(workerPage.context()),

  async page({workerPage, baseURL, viewport, colorScheme, reducedMotion}, use) {
    await resetPage(workerPage, baseURL);
    await workerPage.setViewportSize(viewport);
    await workerPage.emulateMedia({colorScheme, reducedMotion});
    await use(workerPage);
  },

  app: [
    async ({page}, use) => {
      const pageErrors = [];
      const recordError = error => pageErrors.push(error.stack);
      page.on('pageerror', recordError);
      const app = {...createAppDriver(page), ...createShareSheetDriver(page)};
      await app.open();
      await use(app);
      page.off('pageerror', recordError);
      expect(pageErrors).toEqual([]);
    },
    {auto: true},
  ],
});

export {expect};
