import {createJobStage} from 'jobs/createJob';
import {createReportContext} from '../createReportContext';
import {convertToPdf} from './convertToPdf';
import {MAX_HTML_LENGTH, loadImages, omitPhotos} from './loadImages';
import {renderReport} from './renderReport';

// Above Android's own limit of 30 s. iOS has none.
const BASE_TIMEOUT_MS = 45_000;
const TIMEOUT_PER_OPENING_MS = 100;

// The markup's length is known only after rendering, so it can displace photos.
async function renderWithinLimit(report, job) {
  const html = await renderReport(report, createJobStage(job, 0, 0.8));
  const excessLength = html.length - MAX_HTML_LENGTH;
  if (excessLength <= 0) {
    return html;
  }
  const images = omitPhotos(report.images, excessLength);
  return renderReport({...report, images}, createJobStage(job, 0.8, 1));
}

export async function writePdf({snapshot, path, job}) {
  const report = {
    ...(await createReportContext(snapshot)),
    images: await loadImages(snapshot, createJobStage(job, 0, 0.6)),
  };
  const html = await renderWithinLimit(report, createJobStage(job, 0.6, 0.75));
  const timeoutMs =
    BASE_TIMEOUT_MS + snapshot.openings.length * TIMEOUT_PER_OPENING_MS;
  await convertToPdf({html, path, timeoutMs, job});
}
