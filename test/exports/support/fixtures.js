import {exportProject} from 'exports/exportProject';
import {updateSettings} from 'store/settings/commands';
import {createTextPdf} from '../../../dev/fakes/createTextPdf';
import {seedProjects} from '../../../dev/samples/seedProjects';
import {READINGS} from '../../domain/fixtures';
import {createTestStore} from '../../support/createTestStore';
import {createTestJpeg} from '../../support/testJpeg';

/** In a replacement project, the frame is 1168 × 1447, with no warning. */
export const MEASURED_OPENING = READINGS;

/** The frame is 1712 × 2108, and the set 1700 × 2100. */
export const SET_OPENING = {
  label: 'B1',
  type: 'balconyDoor',
  wTop: 1742,
  wMid: 1744,
  hLeft: 2158,
  hRight: 2160,
  windowSet: {
    name: 'Balcony set',
    elements: [
      {kind: 'fixed', width: 800, height: 1400, bottomOffset: 700},
      {
        kind: 'door',
        width: 900,
        height: 2100,
        operation: 'turn',
        hingeSide: 'right',
        direction: 'outward',
      },
    ],
  },
};

export function createPhoto({width = 80, height = 60, ...fields} = {}) {
  return {...fields, width, height, bytes: createTestJpeg({width, height})};
}

export function createAttachment(name, text = name) {
  return {name, mime: 'application/pdf', bytes: createTextPdf([text])};
}

/** Seeds `project` on a new device, and resolves to functions that export it. */
export async function setUpProject(project = {}, settings = {}) {
  const {store, services} = await createTestStore();
  await updateSettings(store, settings);
  const [{projectId, openingIds}] = await seedProjects(services, [
    {name: 'Flat 4B', ...project},
  ]);
  const {fileSystem, pdfRenderer} = services;

  async function exportFile(format, options) {
    const file = await exportProject(store, {
      projectId,
      format,
      services,
      ...options,
    });
    return {...file, bytes: Buffer.from(fileSystem.readBytes(file.path))};
  }

  return {
    store,
    services,
    projectId,
    openingIds,
    exportFile,
    exportBytes: async format => (await exportFile(format)).bytes,
    exportJson: async () => JSON.parse((await exportFile('json')).bytes),
    async exportHtml() {
      await exportFile('pdf');
      return pdfRenderer.renderedHtml.at(-1);
    },
    listTemporaryFiles: () =>
      fileSystem
        .listFilePaths()
        .filter(path => !path.startsWith(fileSystem.documentsDirectory)),
  };
}
