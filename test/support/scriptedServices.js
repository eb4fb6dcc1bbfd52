// The fakes that need a user or a browser, driven by queues in tests.
import {createFakeDocumentPicker} from '../../dev/fakes/createFakeDocumentPicker';
import {createFakeDocumentViewer} from '../../dev/fakes/createFakeDocumentViewer';
import {createFakeImagePicker} from '../../dev/fakes/createFakeImagePicker';
import {createFakeImageResizer} from '../../dev/fakes/createFakeImageResizer';
import {createFakePdfRenderer} from '../../dev/fakes/createFakePdfRenderer';
import {createFakeShareSheet} from '../../dev/fakes/createFakeShareSheet';
import {createTextPdf} from '../../dev/fakes/createTextPdf';
import {encodeUtf8} from '../../dev/fakes/encoding';
import {createResultQueue} from './createResultQueue';
import {createTestJpeg, readJpegSize} from './testJpeg';

export function createTestShareSheet({fileSystem}) {
  const {queueResult, takeResult} = createResultQueue('completed');
  const sharedFiles = [];
  const presentSheet = file => {
    sharedFiles.push(file);
    return takeResult();
  };
  return {
    ...createFakeShareSheet({fileSystem, presentSheet}),
    queueResult,
    sharedFiles,
  };
}

export function createTestPdfRenderer({fileSystem}) {
  const {queueResult, takeResult} = createResultQueue(
    createTextPdf(['Test report']),
  );
  const renderedHtml = [];
  const printHtml = html => {
    renderedHtml.push(html);
    return takeResult();
  };
  return {
    ...createFakePdfRenderer({fileSystem, printHtml}),
    queueResult,
    renderedHtml,
  };
}

export function createTestImagePicker({fileSystem, permissions}) {
  const {queueResult, takeResult} = createResultQueue([]);
  const chooseImages = async () =>
    (await takeResult()).map(image => image.bytes ?? createTestJpeg(image));
  return {
    ...createFakeImagePicker({fileSystem, permissions, chooseImages}),
    queueResult,
  };
}

export function createTestImageResizer({fileSystem}) {
  return createFakeImageResizer({
    fileSystem,
    decodeImage: readJpegSize,
    encodeImage: (image, size) => createTestJpeg(size),
  });
}

function toChosenDocument({content, name = null, mimeType = null, size}) {
  const bytes =
    typeof content === 'string' ? encodeUtf8(content) : new Uint8Array(content);
  return {
    name,
    mimeType,
    size: size === undefined ? bytes.length : size,
    readBytes: async () => bytes,
  };
}

export function createTestDocumentPicker({fileSystem}) {
  const {queueResult, takeResult} = createResultQueue(null);
  const chooseDocument = async () => {
    const result = await takeResult();
    return result && toChosenDocument(result);
  };
  return {
    ...createFakeDocumentPicker({fileSystem, chooseDocument}),
    queueResult,
  };
}

export function createTestDocumentViewer({fileSystem}) {
  const {queueResult, takeResult} = createResultQueue();
  const viewedDocuments = [];
  const presentDocument = async viewedDocument => {
    await takeResult();
    viewedDocuments.push(viewedDocument);
  };
  return {
    ...createFakeDocumentViewer({fileSystem, presentDocument}),
    queueResult,
    viewedDocuments,
  };
}
