import {createBackup} from 'exports/createBackup';
import {exportProject} from 'exports/exportProject';
import {importDocument} from 'imports/importDocument';
import {resolvePath} from 'store/files/paths';
import {getProjectContents} from 'store/projects/contents';
import {createTextPdf} from '../../../dev/fakes/createTextPdf';
import {seedProjects} from '../../../dev/samples/seedProjects';
import {createTestStore} from '../../support/createTestStore';
import {createTestJpeg} from '../../support/testJpeg';

export const createPhoto = (width = 640, height = 480) => ({
  width,
  height,
  bytes: createTestJpeg({width, height}),
});

export const PROJECT = {
  name: 'Flat 4B',
  client: 'Müller 🏠',
  openings: [
    {
      label: 'Tür',
      wTop: 1200,
      hLeft: 1500,
      notes: 'First line\nSecond line',
      windowSet: {elements: [{width: 800, height: 1400}]},
      photos: [createPhoto(), createPhoto(320, 240)],
      attachments: [
        {
          name: 'plan.pdf',
          mime: 'application/pdf',
          bytes: createTextPdf(['Plan']),
        },
      ],
    },
    {label: 'W2', wTop: 900},
  ],
};
export const FIRST_PHOTO_NAME = 'photos/001-Tür-01.jpg';
export const ATTACHMENT_NAME = 'attachments/001-Tür-01-plan.pdf';

/** Resolves to `{store, services, projectIds}` of a phone that holds `projects`. */
export async function createDevice(projects = [], baseServices = undefined) {
  const {store, services} = await createTestStore(baseServices);
  const seededProjects = await seedProjects(services, projects);
  return {
    store,
    services,
    projectIds: seededProjects.map(({projectId}) => projectId),
  };
}

/** Resolves to the bytes of the first project's export. */
export async function exportBytes({store, services, projectIds}, format) {
  const [projectId] = projectIds;
  const {path} = await exportProject(store, {projectId, format, services});
  return services.fileSystem.readBytes(path);
}

export async function createBackupBytes({store, services}) {
  const {path} = await createBackup(store, {services});
  return services.fileSystem.readBytes(path);
}

export const acceptAll = async ({conflicts}) =>
  conflicts.map(({index}) => index);
export const skipAll = async () => [];

/** Picks `content` on the device and imports it. */
export async function importContent(
  {store, services},
  content,
  {size, resolveConflicts = skipAll, ...options} = {},
) {
  services.documentPicker.queueResult({content, name: 'picked', size});
  const pickedDocument = await services.documentPicker.pickDocument({
    kind: 'import',
  });
  return importDocument(store, {
    services,
    pickedDocument,
    resolveConflicts,
    ...options,
  });
}

const omitKeys = (record, keys) =>
  Object.fromEntries(
    Object.entries(record).filter(([key]) => !keys.includes(key)),
  );

/**
 * Resolves to every stored field of a project, with each file's bytes in place
 * of its path, and without `updatedAt`, which an import sets anew.
 */
export async function readStoredProject({store}, projectId) {
  const {fileSystem} = store;
  const {project, openings} = await getProjectContents(store, projectId);
  const readMedia = record => ({
    ...omitKeys(record, ['updatedAt', 'filePath', 'thumbnailPath']),
    extension: record.filePath.split('.').pop(),
    content: Buffer.from(
      fileSystem.readBytes(resolvePath(fileSystem, record.filePath)),
    ).toString('base64'),
  });
  return {
    project: omitKeys(project, [
      'updatedAt',
      'sharedRevision',
      'sizeRulesEditedAt',
    ]),
    openings: openings.map(opening => ({
      // The array order stands for sortIndex.
      ...omitKeys(opening, ['updatedAt', 'sortIndex']),
      windowSet:
        opening.windowSet && omitKeys(opening.windowSet, ['updatedAt']),
      photos: opening.photos.map(readMedia),
      attachments: opening.attachments.map(readMedia),
    })),
  };
}

/** Resolves to the device's file paths and record count, to show that nothing remains. */
export async function readFootprint({store, services}) {
  const [{recordCount}] = await store.query(
    'SELECT count(*) AS recordCount FROM recordVersions',
  );
  return {recordCount, filePaths: services.fileSystem.listFilePaths()};
}

export const EMPTY_FOOTPRINT = {recordCount: 0, filePaths: []};
