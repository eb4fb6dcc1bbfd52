import {expect, test} from './support/fixtures';

// The preview's page, its static files, and the stand-in for the PDF renderer.
const PREVIEW_PATH = /^\/(assets\/[^/]+|print)?$/;

test('a survey and its export make no network request', async ({
  app,
  page,
  context,
  baseURL,
}) => {
  const requestedUrls = [];
  const recordUrl = source => requestedUrls.push(new URL(source.url()));
  context.on('request', recordUrl);
  page.on('websocket', recordUrl);

  await app.reload();
  await app.loadSampleProjects();
  await app.tap('Flat 4B');
  await app.tap('Add opening');
  await app.tap('Width top');
  await app.fireReadings('1.200', '1.198');
  await app.tap('Done');
  await app.tap('Export');
  await app.tap('ZIP');
  await app.tap('Share ZIP');
  await app.completeShare();
  context.off('request', recordUrl);
  page.off('websocket', recordUrl);

  const networkUrls = requestedUrls.filter(
    ({protocol}) => protocol !== 'blob:',
  );
  const foreignUrls = networkUrls.filter(
    ({origin, pathname}) => origin !== baseURL || !PREVIEW_PATH.test(pathname),
  );
  expect(networkUrls.map(({pathname}) => pathname)).toContain('/print');
  expect(foreignUrls.map(String)).toEqual([]);
});
