import {createReportContext} from '../createReportContext';
import {createJobStage} from '../job/createJob';
import {convertToPdf} from './convertToPdf';
import {loadImages} from './loadImages';
import {renderReport} from './renderReport';

// Above Android's own limit of 30 s. iOS has none.
const BASE_TIMEOUT_MS = 45_000;
const TIMEOUT_PER_OPENING_MS = 100;

export async function writePdf({snapshot, path, job}) {
  const report = {
    ...(await createReportContext(snapshot)),
    images: await loadImages(snapshot, createJobStage(job, 0, 0.6)),
  };
  const html = await renderReport(report, createJobStage(job, 0.6, 0.75));
  const timeoutMs =
    BASE_TIMEOUT_MS + snapshot.openings.length * TIMEOUT_PER_OPENING_MS;
  await convertToPdf({html, path, timeoutMs, job});
}
