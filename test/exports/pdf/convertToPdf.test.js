import {createTextPdf} from '../../../dev/fakes/createTextPdf';
import {setUpProject} from '../support/fixtures';

const PDF_BYTES = createTextPdf(['Report']);

/** Makes the next conversion wait. Returns the function that finishes it. */
function deferConversion({pdfRenderer}) {
  let finishConversion;
  pdfRenderer.queueResult(
    new Promise(resolve => (finishConversion = () => resolve(PDF_BYTES))),
  );
  return finishConversion;
}

async function waitUntilConverting({pdfRenderer}) {
  while (pdfRenderer.renderedHtml.length === 0) {
    await jest.advanceTimersByTimeAsync(1);
  }
}

afterEach(() => jest.useRealTimers());

test('a renderer that never settles gives a timeout', async () => {
  const {services, exportFile} = await setUpProject();
  jest.useFakeTimers();
  deferConversion(services);
  const outcome = exportFile('pdf').catch(error => error);

  await jest.advanceTimersByTimeAsync(60_000);

  expect(await outcome).toMatchObject({code: 'pdfTimeout'});
});

test('the timeout of Android gives the same error', async () => {
  const {services, exportFile} = await setUpProject();
  services.pdfRenderer.queueResult(
    Object.assign(new Error('Timed out'), {code: 'PDF_CONVERSION_TIMEOUT'}),
  );

  await expect(exportFile('pdf')).rejects.toMatchObject({code: 'pdfTimeout'});
});

test.each([
  ['an empty', new Uint8Array(0)],
  ['a truncated', PDF_BYTES.slice(0, 200)],
])('%s PDF is a failure and is removed', async (_, bytes) => {
  const {services, exportFile, listTemporaryFiles} = await setUpProject();
  services.pdfRenderer.queueResult(bytes);

  await expect(exportFile('pdf')).rejects.toMatchObject({code: 'exportFailed'});
  expect(listTemporaryFiles()).toEqual([]);
});

describe('after a cancel during the conversion', () => {
  async function cancelConversion() {
    const project = await setUpProject();
    jest.useFakeTimers();
    const finishConversion = deferConversion(project.services);
    const controller = new AbortController();
    const outcome = project
      .exportFile('pdf', {signal: controller.signal})
      .catch(error => error);
    await waitUntilConverting(project.services);
    controller.abort();
    return {...project, finishConversion, error: await outcome};
  }

  test('the export ends without waiting for the renderer', async () => {
    const {error} = await cancelConversion();

    expect(error).toMatchObject({code: 'jobCancelled'});
  });

  test('the late PDF is removed', async () => {
    const {finishConversion, listTemporaryFiles} = await cancelConversion();

    finishConversion();
    await jest.advanceTimersByTimeAsync(100);

    expect(listTemporaryFiles()).toEqual([]);
  });

  test('the next conversion waits for the renderer', async () => {
    const {services, exportFile, finishConversion} = await cancelConversion();
    const nextExport = exportFile('pdf');
    await jest.advanceTimersByTimeAsync(100);
    expect(services.pdfRenderer.renderedHtml).toHaveLength(1);

    finishConversion();

    await expect(nextExport).resolves.toHaveProperty('path');
  });
});
