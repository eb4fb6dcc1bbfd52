import {
  callDriver,
  chooseFile,
  finishShare,
  goBack,
  importSharedFile,
  injectFault,
  removeFault,
  tap,
  tapRow,
  tapText,
  waitForText,
} from '../steps.mjs';

const TRUNCATED_ZIP = {
  name: 'Flat 4B.zip',
  mimeType: 'application/zip',
  buffer: Buffer.from('PK\x03\x04 and no central directory'),
};

export const exportAndImport = {
  'Export failed': [
    callDriver('loadSampleProjects'),
    tapRow('Flat 4B'),
    tap('projectDetail.export'),
    injectFault('pdfRenderer', 'renderPdf', 'reject'),
    tap('exportSheet.share', {format: 'PDF'}),
    waitForText('errors.exportFailed'),
  ],
  'Export in progress': [
    removeFault(),
    injectFault('pdfRenderer', 'renderPdf', 'stall'),
    tap('exportSheet.share', {format: 'PDF'}),
  ],
  'Was the file sent?': [
    tap('common.cancel'),
    tapText('JSON'),
    tap('exportSheet.share', {format: 'JSON'}),
    finishShare('unknown result'),
  ],
  'Mark as Active?': [tap('exportSheet.wasSent.confirm')],
  Shared: [tap('exportSheet.activate.confirm')],
  'Import conflict': [
    callDriver('restartApp'),
    importSharedFile(),
    waitForText('importSheet.conflicts.title'),
  ],
  Imported: [
    tap('importSheet.conflicts.keepBoth'),
    tap('importSheet.conflicts.continue'),
    waitForText('importSheet.results.imported', {count: 1}),
  ],
  'Import failed': [
    tap('common.done'),
    chooseFile('importSheet.title', TRUNCATED_ZIP),
    waitForText('errors.importZipDamaged'),
  ],
};

export const backup = {
  'Backup unconfirmed': [
    callDriver('loadSampleProjects'),
    tap('settings.title'),
    tap('backup.title'),
    tap('exportSheet.share', {format: 'ZIP'}),
    finishShare('unknown result'),
  ],
  'Backup failed': [
    tap('common.done'),
    tap('backup.title'),
    callDriver('setDiskFull', true),
    tap('exportSheet.share', {format: 'ZIP'}),
  ],
  'Restore choices': [
    callDriver('setDiskFull', false),
    goBack(),
    importSharedFile(),
    waitForText('importSheet.conflicts.title'),
  ],
  'Import in progress': [
    tap('importSheet.conflicts.importAll'),
    injectFault('fileSystem', 'readChunk', 'stall'),
    tap('importSheet.conflicts.continue'),
  ],
};
