import {createTestServices} from '../../support/createTestServices';
import {readJpegSize} from '../../support/testJpeg';

let services;

beforeEach(() => {
  services = createTestServices();
});

async function resizePhoto(size) {
  services.imagePicker.queueResult([size]);
  const [{path}] = await services.imagePicker.takePhoto();
  const resized = await services.imageResizer.resizeImage({
    path,
    maxEdge: 2048,
    quality: 80,
  });
  return readJpegSize(services.fileSystem.readBytes(resized.path));
}

test('the resizer limits the long edge', async () => {
  expect(await resizePhoto({width: 3024, height: 4032})).toEqual({
    width: 1536,
    height: 2048,
  });
});

test('the resizer never enlarges', async () => {
  const size = {width: 800, height: 600};

  expect(await resizePhoto(size)).toEqual(size);
});

test('the camera rejects without its permission', async () => {
  services.permissions.setCameraStatus('denied');

  await expect(services.imagePicker.takePhoto()).rejects.toMatchObject({
    code: 'permissionDenied',
  });
});

test('the share sheet rejects a file outside the cache directory', async () => {
  const path = `${services.fileSystem.documentsDirectory}/report.pdf`;
  await services.fileSystem.writeFile(path, 'report', 'utf8');

  await expect(services.shareSheet.shareFile({path})).rejects.toThrow(
    'cacheDirectory',
  );
});

test('the PDF renderer rejects a concurrent call', async () => {
  const request = {html: '<p></p>', fileName: 'report'};
  services.pdfRenderer.queueResult(new Promise(() => {}));
  services.pdfRenderer.renderPdf(request);

  await expect(services.pdfRenderer.renderPdf(request)).rejects.toThrow(
    'CONVERSION_IN_PROGRESS',
  );
});

test('the document picker copies a pick only once', async () => {
  const {documentPicker} = services;
  documentPicker.queueResult({name: 'plan.pdf', content: '%PDF'});
  const pick = await documentPicker.pickDocument({kind: 'attachment'});
  await documentPicker.copyToCache(pick);

  await expect(documentPicker.copyToCache(pick)).rejects.toMatchObject({
    code: 'copyFailed',
  });
});

test('the document viewer rejects a file without an extension', async () => {
  const path = `${services.fileSystem.documentsDirectory}/plan`;
  await services.fileSystem.writeFile(path, '%PDF', 'utf8');

  await expect(
    services.documentViewer.viewDocument({path, mimeType: 'application/pdf'}),
  ).rejects.toMatchObject({code: 'noViewer'});
});

test('the preferences reject a value that is not a string', async () => {
  await expect(services.preferences.setItem('key', true)).rejects.toThrow(
    'must be a string',
  );
});
