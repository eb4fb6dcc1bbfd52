import {
  openingSchema,
  parseValues,
  photoSchema,
  projectSchema,
  windowSetSchema,
} from 'domain/schemas';
import {getSizeRules} from 'domain/sizeRules';
import {
  createAttachmentPath,
  createPhotoPaths,
  getParentDirectory,
  resolvePath,
} from 'store/files/paths';
import {openStore} from 'store/openStore';
import {createSave} from 'store/records/changes';
import {getSettings} from 'store/settings/queries';
import {createWindowSetCopy} from 'store/windowSets/createWindowSetCopy';
import {createFakeClock} from '../fakes/createFakeClock';

async function writeFile({fileSystem}, relativePath, bytes) {
  const path = resolvePath(fileSystem, relativePath);
  await fileSystem.makeDirectory(getParentDirectory(path));
  await fileSystem.writeBytes(path, bytes);
}

async function createPhotoRecord(store, photo) {
  const {bytes, thumbnailBytes = bytes, width, height} = photo;
  const id = store.createId();
  const paths = createPhotoPaths(id);
  await writeFile(store, paths.filePath, bytes);
  await writeFile(store, paths.thumbnailPath, thumbnailBytes);
  const fields = parseValues(photoSchema, photo);
  return {...fields, ...paths, id, width, height};
}

async function createAttachmentRecord(store, {name, mime, bytes}) {
  const id = store.createId();
  const filePath = createAttachmentPath(id, name.split('.').pop());
  await writeFile(store, filePath, bytes);
  return {id, filePath, mime, name, size: bytes.length};
}

async function createOpeningChanges(store, values, {projectId, sortIndex}) {
  const {windowSet, photos = [], attachments = []} = values;
  const defaults = {label: `W${sortIndex + 1}`, type: 'window'};
  const fields = parseValues(openingSchema, {...defaults, ...values});
  const openingId = store.createId();
  const changes = [];
  const addChange = (type, data) =>
    changes.push(createSave(type, data, projectId));
  // Files are listed in order of creation, so each needs its own time.
  const addFileChange = (type, data) =>
    addChange(type, {
      ...data,
      openingId,
      createdAt: store.clock.getTime() + changes.length,
    });

  addChange('opening', {...fields, id: openingId, projectId, sortIndex});
  if (windowSet) {
    const setFields = parseValues(windowSetSchema, {
      name: 'Set',
      ...windowSet,
      elements: windowSet.elements.map(element => ({
        kind: 'fixed',
        ...element,
      })),
    });
    addChange('windowSet', createWindowSetCopy(store, setFields, openingId));
  }
  for (const photo of photos) {
    addFileChange('photo', await createPhotoRecord(store, photo));
  }
  for (const attachment of attachments) {
    addFileChange(
      'attachment',
      await createAttachmentRecord(store, attachment),
    );
  }
  return changes;
}

async function seedProject(store, values, settings) {
  const {context = 'replacement', status = 'draft', openings = []} = values;
  const defaults = {context, units: 'mm', ...getSizeRules(settings, context)};
  const time = store.clock.getTime();
  const projectId = store.createId();
  const project = {
    ...parseValues(projectSchema, {...defaults, ...values}),
    id: projectId,
    status,
    createdAt: time,
    detailsEditedAt: time,
  };
  const changesByOpening = await Promise.all(
    openings.map((opening, sortIndex) =>
      createOpeningChanges(store, opening, {projectId, sortIndex}),
    ),
  );
  await store.writeChanges(() => ({
    changes: [
      createSave('project', project, projectId),
      ...changesByOpening.flat(),
    ],
  }));
  return {projectId, openingIds: changesByOpening.map(([{id}]) => id)};
}

/**
 * Writes whole projects through the store, one transaction each, and resolves
 * `[{projectId, openingIds}]`. Besides its own fields, a project may have
 * `editedAt` and `openings`, and an opening may have `windowSet`,
 * `photos: [{bytes, width, height}]` and `attachments: [{name, mime, bytes}]`.
 */
export async function seedProjects(services, projects) {
  const clock = createFakeClock();
  const store = await openStore({...services, clock});
  const settings = await getSettings(store);
  const seededProjects = [];
  for (const project of projects) {
    clock.setTime(project.editedAt ?? services.clock.getTime());
    seededProjects.push(await seedProject(store, project, settings));
  }
  return seededProjects;
}
