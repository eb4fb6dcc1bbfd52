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

/** Each test starts in an empty app and fails on any uncaught page error. */
export const test = baseTest.extend({
  app: [
    async ({page}, use) => {
      const pageErrors = [];
      page.on('pageerror', error => pageErrors.push(error.stack));
      const app = {...createAppDriver(page), ...createShareSheetDriver(page)};
      await app.open();
      await use(app);
      expect(pageErrors).toEqual([]);
    },
    {auto: true},
  ],
});

export {expect};
