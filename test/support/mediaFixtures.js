import {resolvePath} from 'store/files/paths';
import {seedProjects} from '../../dev/samples/seedProjects';
import {createTestServices} from './createTestServices';
import {createTestStore} from './createTestStore';
import {createTestJpeg} from './testJpeg';

export const PLAN_DOCUMENT = {
  content: '%PDF-1.4 plan',
  name: 'Floor plan.pdf',
  mimeType: 'application/pdf',
};

/** Returns a photo for `seedProjects`. */
export function createPhotoSeed(values) {
  const size = {width: 800, height: 600};
  return {...size, bytes: createTestJpeg(size), ...values};
}

/** Returns an attachment for `seedProjects`. */
export function createAttachmentSeed() {
  const bytes = new Uint8Array(2048);
  return {name: 'Floor plan.pdf', mime: 'application/pdf', bytes};
}

/** Stores one project that holds one opening. */
export async function seedOpening(opening = {}, project = {}) {
  const services = createTestServices();
  const [{projectId, openingIds}] = await seedProjects(services, [
    {name: 'Flat 4B', ...project, openings: [opening]},
  ]);
  const {store} = await createTestStore(services);
  return {services, store, projectId, openingId: openingIds[0]};
}

export function removeStoredFile({fileSystem}, relativePath) {
  return fileSystem.removePath(resolvePath(fileSystem, relativePath));
}

/** Records that sync has yet to fetch the file at `relativePath`. */
export function markAsDownloading(store, relativePath) {
  const sql = 'INSERT INTO pendingDownloads (path) VALUES (?)';
  return store.writeChanges(() => ({
    statements: [{sql, params: [relativePath]}],
  }));
}

/** Makes the next call of `service[methodName]` wait for the returned function. */
export function pauseNextCall(service, methodName) {
  const method = service[methodName];
  let resumeCall;
  const resumed = new Promise(resolve => (resumeCall = resolve));
  jest.spyOn(service, methodName).mockImplementationOnce(async (...args) => {
    await resumed;
    return method(...args);
  });
  return resumeCall;
}
