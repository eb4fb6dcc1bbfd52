import pLimit from 'p-limit';
import pTimeout from 'p-timeout';
import {AppError} from 'domain/AppError';
import {raceWithAbort, throwIfAborted} from 'jobs/cancellation';
import {removeTemporaryPath} from 'store/files/removeTemporaryPath';

const ANDROID_TIMEOUT_CODE = 'PDF_CONVERSION_TIMEOUT';
const TRAILER_BYTES = 1024;

// Android rejects a concurrent conversion, and iOS loses the earlier one.
const queueByRenderer = new WeakMap();
let conversionCount = 0;

function getQueue(pdfRenderer) {
  if (!queueByRenderer.has(pdfRenderer)) {
    queueByRenderer.set(pdfRenderer, pLimit(1));
  }
  return queueByRenderer.get(pdfRenderer);
}

// iOS ignores the result of its write, so a full disk resolves like a success.
async function assertCompletePdf(fileSystem, path) {
  const byteCount = await fileSystem.getFileSize(path);
  const position = Math.max(0, byteCount - TRAILER_BYTES);
  const isComplete =
    byteCount > 0 &&
    atob(await fileSystem.readChunk(path, position, TRAILER_BYTES)).includes(
      '%%EOF',
    );
  if (!isComplete) {
    throw new Error(`The PDF of ${byteCount} bytes has no %%EOF marker`);
  }
}

/** Also removes the renderer's file if it arrives after a cancel or a timeout. */
async function renderToPath({pdfRenderer, fileSystem}, html, path) {
  conversionCount += 1;
  const fileName = `report-${conversionCount}`;
  const temporaryPath = await pdfRenderer.renderPdf({html, fileName});
  try {
    await assertCompletePdf(fileSystem, temporaryPath);
    await fileSystem.moveFile(temporaryPath, path);
  } finally {
    await removeTemporaryPath(fileSystem, temporaryPath);
  }
}

/** Prints `html` to `path`. The renderer itself can neither time out nor be cancelled. */
export async function convertToPdf({html, path, timeoutMs, job}) {
  const {services, signal} = job;
  const conversion = getQueue(services.pdfRenderer)(() => {
    throwIfAborted(signal);
    return pTimeout(renderToPath(services, html, path), timeoutMs);
  });
  try {
    await raceWithAbort(conversion, signal);
  } catch (error) {
    const isTimeout =
      error instanceof pTimeout.TimeoutError ||
      error.code === ANDROID_TIMEOUT_CODE;
    throw isTimeout ? new AppError('pdfTimeout', error.message) : error;
  }
}
