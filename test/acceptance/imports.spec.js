import {createAppDriver} from '../../dev/automation/createAppDriver';
import {expect, test as baseTest} from './support/fixtures';

const test = baseTest.extend({
  // A second phone: a new browser context has its own storage.
  emptyApp: async ({browser}, use) => {
    const context = await browser.newContext();
    const page = await context.newPage();
    const app = createAppDriver(page);
    await app.open();
    await use({app, page});
    await context.close();
  },
});

const FLAT = {
  name: 'Flat 4B',
  openings: [
    {
      label: 'Tür',
      wTop: 1200,
      wMid: 1198,
      hLeft: 1500,
      hRight: 1497,
      photos: [{caption: 'Reveal'}, {}],
      attachments: [{name: 'plan.pdf'}],
    },
  ],
};

/** Resolves to the SHA-256 of each photo and attachment, by record id. */
function hashStoredFiles(page) {
  return page.evaluate(async () => {
    const {database, fileSystem} = window.mullion.services;
    const rows = await database.query(
      'SELECT id, filePath FROM photos UNION SELECT id, filePath FROM attachments',
    );
    const hashes = {};
    for (const {id, filePath} of rows) {
      const bytes = fileSystem.readBytes(
        `${fileSystem.documentsDirectory}/${filePath}`,
      );
      hashes[id] = new Uint8Array(
        await crypto.subtle.digest('SHA-256', bytes),
      ).join();
    }
    return hashes;
  });
}

async function shareZip(app) {
  await app.tap('Share ZIP');
  return {...(await app.completeShare()), mimeType: 'application/zip'};
}

async function shareBackup(app) {
  await app.tap('Settings');
  await app.tap('Back up all projects');
  return shareZip(app);
}

const importFile = (app, file) =>
  app.chooseFiles(() => app.tap('Import project'), [file]);

test('a project ZIP restores sizes, photos and attachments in an empty app', async ({
  app,
  page,
  emptyApp,
}) => {
  await app.seed({projects: [FLAT]});
  await app.tap('Flat 4B');
  await app.tap('Export');
  await app.tap('ZIP');
  const file = await shareZip(app);

  await importFile(emptyApp.app, file);
  await emptyApp.app.tap('Open project');

  await expect(emptyApp.page.getByTestId('opening-row')).toContainText(
    '1168 × 1447',
  );
  const hashes = await hashStoredFiles(emptyApp.page);
  expect(Object.keys(hashes)).toHaveLength(3);
  expect(hashes).toEqual(await hashStoredFiles(page));
});

test('a backup restores every project in an empty app', async ({
  app,
  page,
  emptyApp,
}) => {
  await app.seed({projects: [FLAT, {name: 'Bakery', status: 'closed'}]});
  const file = await shareBackup(app);

  await importFile(emptyApp.app, file);
  await expect(emptyApp.page.getByText('2 projects imported')).toBeVisible();
  await emptyApp.app.tap('Done');

  await expect(emptyApp.page.getByTestId('project-card')).toHaveCount(2);
  expect(await hashStoredFiles(emptyApp.page)).toEqual(
    await hashStoredFiles(page),
  );
});

test('Keep both adds a copy of a project that exists', async ({app, page}) => {
  await app.seed({projects: [FLAT]});
  await importFile(app, await shareBackup(app));

  await app.tap('Keep both');
  await app.tap('Continue');
  await app.tap('Done');
  await app.tap('Back');

  await expect(page.getByTestId('project-card')).toHaveCount(2);
  await expect(
    page.getByTestId('project-card').filter({hasText: 'Flat 4B (imported)'}),
  ).toBeVisible();
});

test('a truncated ZIP is refused with its cause', async ({app, page}) => {
  const buffer = Buffer.from('PK\x03\x04 and no central directory');

  await importFile(app, {name: 'cut.zip', mimeType: 'application/zip', buffer});

  await expect(
    page.getByText('This ZIP is incomplete or damaged'),
  ).toBeVisible();
});
