import {
  createAttachmentPath,
  createPhotoPaths,
  getParentDirectory,
  resolvePath,
} from 'store/files/paths';
import {createOpening} from 'store/openings/commands';
import {createProject} from 'store/projects/commands';
import {createSave} from 'store/records/changes';
import {getFilePaths, loadRecords} from 'store/records/loadRecords';
import {versionTable} from 'store/records/versions';
import {saveWindowSet} from 'store/windowSets/commands';
import {getWindowSet} from 'store/windowSets/queries';

export function addProject({store}, name = 'Flat 4B') {
  return createProject(store, {name, context: 'replacement', units: 'mm'});
}

export function addOpening({store}, projectId, values = {}) {
  return createOpening(store, projectId, {
    label: 'W1',
    type: 'window',
    ...values,
  });
}

export async function saveSet({store}, {projectId, openingId}, width) {
  const values = {
    name: 'Set',
    elements: [{kind: 'fixed', width, height: 1400}],
  };
  const loadedSet = await getWindowSet(store, openingId);
  return saveWindowSet(store, {
    projectId,
    openingId,
    loadedSet,
    values,
  });
}

async function writeFiles({fileSystem}, change, content) {
  for (const relativePath of getFilePaths(change)) {
    const path = resolvePath(fileSystem, relativePath);
    await fileSystem.makeDirectory(getParentDirectory(path));
    await fileSystem.writeFile(path, content);
  }
}

/** Stores the records `changes` as local edits, with `content` in each file. */
export async function saveRecords({store}, changes, content = 'image') {
  for (const change of changes) {
    await writeFiles(store, change, content);
  }
  await store.writeChanges(() => ({
    changes: changes.map(({type, data, projectId}) =>
      createSave(type, data, projectId),
    ),
  }));
}

export async function addPhoto(
  device,
  {projectId, openingId},
  {content, width = 800} = {},
) {
  const id = device.store.createId();
  const data = {
    id,
    openingId,
    ...createPhotoPaths(id),
    width,
    height: 600,
    caption: null,
    dimensionLines: [],
    createdAt: 1,
  };
  await saveRecords(device, [{type: 'photo', projectId, data}], content);
  return data;
}

export async function addAttachment(device, {projectId, openingId}) {
  const id = device.store.createId();
  const data = {
    id,
    openingId,
    filePath: createAttachmentPath(id, 'pdf'),
    mime: 'application/pdf',
    name: 'plan.pdf',
    size: 4,
    createdAt: 1,
  };
  await saveRecords(device, [{type: 'attachment', projectId, data}], 'plan');
  return data;
}

/** Returns every live record of the device, parents first. */
export async function listRecords({store}) {
  const records = await loadRecords(
    store,
    await versionTable.selectRecords(store, ''),
  );
  const types = [...new Set(records.map(record => record.type))];
  return types.flatMap(type =>
    records
      .filter(record => record.type === type)
      .sort((first, second) => first.id.localeCompare(second.id)),
  );
}

export async function listData(device, type) {
  const records = await listRecords(device);
  return records
    .filter(record => record.type === type)
    .map(record => record.data);
}

/** Returns the content of each stored file by relative path. */
export async function readFiles({fileSystem}) {
  const directory = fileSystem.documentsDirectory;
  const entries = [];
  for (const path of fileSystem.listFilePaths(directory)) {
    entries.push([
      path.slice(directory.length + 1),
      await fileSystem.readFile(path),
    ]);
  }
  return Object.fromEntries(entries);
}

export async function readContents(device) {
  return {records: await listRecords(device), files: await readFiles(device)};
}
