// The package's default entry replaces the global Promise on Hermes.
import ExcelJS from 'exceljs/dist/exceljs.bare.min.js';
import {createJobStage} from 'jobs/createJob';
import {createReportContext} from '../createReportContext';
import {addWorksheet} from './addWorksheet';
import {createElementSheet} from './createElementSheet';
import {createOpeningSheet} from './createOpeningSheet';
import {createProjectSheet} from './createProjectSheet';
import {createWarningSheet} from './createWarningSheet';

const SHEET_FACTORIES = [
  createProjectSheet,
  createOpeningSheet,
  createElementSheet,
  createWarningSheet,
];
const PROGRESS_PER_SHEET = 0.15;

export async function writeXlsx({snapshot, path, job}) {
  const report = await createReportContext(snapshot);
  const workbook = new ExcelJS.Workbook();
  workbook.creator = 'Mullion';
  workbook.lastModifiedBy = 'Mullion';
  workbook.created = new Date(snapshot.exportedAt);
  workbook.modified = workbook.created;
  for (const [index, createSheet] of SHEET_FACTORIES.entries()) {
    const start = index * PROGRESS_PER_SHEET;
    const stage = createJobStage(job, start, start + PROGRESS_PER_SHEET);
    await addWorksheet(workbook, createSheet(report), stage);
  }
  // An instance of the Buffer class that the exceljs bundle carries.
  const content = await workbook.xlsx.writeBuffer();
  await job.yieldIfDue();
  await job.services.fileSystem.writeFile(
    path,
    content.toString('base64'),
    'base64',
  );
}
