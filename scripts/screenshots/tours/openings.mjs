import {
  callDriver,
  chooseFile,
  fireReadings,
  goBack,
  injectFault,
  removeFault,
  runInApp,
  scrollTo,
  tap,
  tapRow,
  tapText,
} from '../steps.mjs';

const TEXT_FILE = {
  name: 'notes.txt',
  mimeType: 'text/plain',
  buffer: Buffer.from('Neither a PDF nor an image'),
};
const PHOTO_FILE = {
  name: 'Window.jpg',
  mimeType: 'image/jpeg',
  buffer: Buffer.from('Never decoded: the resizer stalls'),
};
const PDF_FILE = {
  name: 'Quote.pdf',
  mimeType: 'application/pdf',
  buffer: Buffer.from('%PDF-1.4'),
};

const CLOSED_SHOPFRONT = {
  name: 'Showroom',
  status: 'closed',
  openings: [
    {
      wTop: 9640,
      wMid: 9640,
      hLeft: 2460,
      hRight: 2460,
      windowSet: {
        name: 'Facade',
        elements: Array(20).fill({width: 480, height: 2400}),
      },
    },
  ],
};

const openSampleFlat = [callDriver('loadSampleProjects'), tapRow('Flat 4B')];

const removeStoredFiles = runInApp(async ({services: {fileSystem}}) => {
  const {documentsDirectory} = fileSystem;
  for (const {path} of await fileSystem.listDirectory(documentsDirectory)) {
    await fileSystem.removePath(path);
  }
});

export const openingEditor = {
  'New opening': [...openSampleFlat, tap('projectDetail.addOpening')],
  'Reading not understood': [fireReadings('1.200m', 'abc')],
  'Reading out of range': [fireReadings('25')],
  'Outlier hint': [fireReadings('1020', '1202', '1500', '1500', '1497')],
  'Last reading': [fireReadings('1920', '1922', '300', '900')],
  'Result sheet': [tap('sizes.recommendedFrame')],
  'Write failed': [
    tap('common.close'),
    callDriver('setDiskFull', true),
    tap('fields.wMid'),
    fireReadings('1198'),
  ],
  'Room suggestions': [
    callDriver('setDiskFull', false),
    tap('common.retry'),
    tap('opening.room'),
  ],
  'End of the form': [scrollTo('attachments.title')],
  'Copied readings': [tap('opening.duplicate')],
  'Details before measuring': [tap('opening.nextOpening'), tapRow('W6')],
  'Pending centimetres': [
    callDriver('restartApp'),
    tapRow('School annex'),
    tap('projectDetail.addOpening'),
    ...['1', '2', '0'].map(tapText),
  ],
  'Read as millimetres': [fireReadings('120')],
  'Read-only opening': [
    callDriver('restartApp'),
    tapRow('Bakery shopfront'),
    tapRow('W1'),
  ],
};

export const setEditor = {
  'New set': [...openSampleFlat, tap('projectDetail.addSet')],
  'Size missing': [tap('common.save')],
  'Opening choice': [tap('setEditor.newOpeningDetail')],
  'Set too large': [
    tapText('W3'),
    tap('setEditor.fieldNames.width'),
    fireReadings('800', '1400'),
  ],
  'Set not saved': [callDriver('setDiskFull', true), tap('common.save')],
  'Set in its opening': [
    callDriver('setDiskFull', false),
    callDriver('restartApp'),
    tapRow('Flat 4B'),
    tapRow('B1'),
    scrollTo('opening.type'),
  ],
  'Set details': [tapRow('Balcony unit'), scrollTo('setEditor.name')],
  'Delete set': [tap('setEditor.deleteSet')],
  'Twenty elements, read-only': [
    callDriver('seed', {projects: [CLOSED_SHOPFRONT]}),
    tapRow('Showroom'),
    tapRow('W1'),
    tapRow('Facade'),
  ],
};

export const photos = {
  'Camera denied': [
    ...openSampleFlat,
    tapRow('W1'),
    callDriver('setCameraStatus', 'denied'),
    tap('photos.takeName'),
  ],
  'Wrong file type': [chooseFile('attachments.add', TEXT_FILE)],
  'Attachment menu': [tap('attachments.actions', {name: 'Floor plan.pdf'})],
  Caption: [goBack(), tap('photos.name', {number: 1}), tap('photos.caption')],
  'Delete photo': [tap('common.cancel'), tap('photos.delete')],
  'Selected line': [
    tap('common.cancel'),
    tap('dimensionLines.title'),
    tap('dimensionLines.name', {number: 1}),
  ],
  'Line label': [tap('dimensionLines.changeLabel', {label: ''})],
  'Copying a file': [
    callDriver('restartApp'),
    tapRow('Flat 4B'),
    tapRow('W1'),
    injectFault('documentPicker', 'copyToCache', 'stall'),
    chooseFile('attachments.add', PDF_FILE),
  ],
  'Adding a photo': [
    removeFault(),
    callDriver('restartApp'),
    tapRow('Flat 4B'),
    tapRow('W1'),
    injectFault('imageResizer', 'resizeImage', 'stall'),
    chooseFile('photos.pickName', PHOTO_FILE),
  ],
  'Missing files': [
    removeStoredFiles,
    goBack(),
    tapRow('W1'),
    scrollTo('photos.title'),
  ],
  'Missing photo': [tap('photos.name', {number: 1})],
  'Export with missing files': [goBack(2), tap('projectDetail.export')],
};
