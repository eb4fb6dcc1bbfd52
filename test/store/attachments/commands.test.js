import {LIMITS} from 'domain/limits';
import {addAttachment, deleteAttachment} from 'store/attachments/commands';
import {listAttachments} from 'store/attachments/queries';
import {resolvePath} from 'store/files/paths';
import {
  createAttachmentSeed,
  PLAN_DOCUMENT,
  seedOpening,
} from '../../support/mediaFixtures';

async function setUp(opening, project) {
  const context = await seedOpening(opening, project);
  const {services, store, openingId} = context;
  const {documentPicker, fileSystem} = services;
  return {
    ...context,
    fileSystem,
    copyToCache: jest.spyOn(documentPicker, 'copyToCache'),
    async addDocument(values, signal) {
      documentPicker.queueResult({...PLAN_DOCUMENT, ...values});
      const pickedDocument = await documentPicker.pickDocument({
        kind: 'attachment',
      });
      return addAttachment(store, {
        documentPicker,
        openingId,
        pickedDocument,
        signal,
      });
    },
    getAttachments: () => listAttachments(store, openingId),
  };
}

test('stores the file with its name, type and measured size', async () => {
  const {addDocument, getAttachments, fileSystem} = await setUp();
  await addDocument({size: null});
  const [attachment] = await getAttachments();
  expect(attachment).toMatchObject({
    name: 'Floor plan.pdf',
    mime: 'application/pdf',
    size: 13,
  });
  const path = resolvePath(fileSystem, attachment.filePath);
  expect(await fileSystem.readFile(path, 'utf8')).toBe(PLAN_DOCUMENT.content);
});

test('removes the directory of the temporary copy', async () => {
  const {addDocument, fileSystem} = await setUp();
  await addDocument();
  expect(await fileSystem.listDirectory(fileSystem.cacheDirectory)).toEqual([]);
});

test('lists attachments in the order of adding', async () => {
  const {addDocument, getAttachments} = await setUp();
  const names = ['d.pdf', 'a.pdf', 'c.pdf', 'b.pdf'];
  for (const name of names) {
    await addDocument({name});
  }
  expect((await getAttachments()).map(({name}) => name)).toEqual(names);
});

test.each([
  ['attachmentTypeRefused', {name: 'notes.txt', mimeType: 'text/plain'}],
  ['attachmentTooLarge', {size: LIMITS.attachmentBytes + 1}],
])('refuses with %s before it copies', async (code, values) => {
  const {addDocument, copyToCache} = await setUp();
  await expect(addDocument(values)).rejects.toMatchObject({code});
  expect(copyToCache).not.toHaveBeenCalled();
});

test('refuses a file that exceeds the free space before it copies', async () => {
  const {addDocument, copyToCache, services} = await setUp();
  services.disk.setFreeSpace(10_000_000);
  await expect(addDocument({size: 20_000_000})).rejects.toMatchObject({
    code: 'diskFull',
  });
  expect(copyToCache).not.toHaveBeenCalled();
});

test('accepts a file of exactly 50 MB', async () => {
  const {addDocument, getAttachments} = await setUp();
  await addDocument({content: new Uint8Array(LIMITS.attachmentBytes)});
  expect(await getAttachments()).toMatchObject([{size: 52_428_800}]);
});

test('refuses an oversized file of unreported size, and removes its copy', async () => {
  const {addDocument, fileSystem} = await setUp();
  const content = new Uint8Array(LIMITS.attachmentBytes + 1);
  await expect(addDocument({content, size: null})).rejects.toMatchObject({
    code: 'attachmentTooLarge',
    params: {limitMb: 50},
  });
  expect(fileSystem.listFilePaths()).toEqual([]);
});

test('leaves no row or file when the disk fills up after the copy', async () => {
  const {addDocument, getAttachments, fileSystem, services} = await setUp();
  const {moveFile} = fileSystem;
  jest
    .spyOn(fileSystem, 'moveFile')
    .mockImplementationOnce(async (from, to) => {
      await moveFile(from, to);
      services.disk.setFull(true);
    });
  await expect(addDocument()).rejects.toThrow('disk is full');
  expect(await getAttachments()).toEqual([]);
  expect(fileSystem.listFilePaths()).toEqual([]);
});

test('discards the copy when the signal is aborted', async () => {
  const {addDocument, fileSystem} = await setUp();
  expect(await addDocument({}, AbortSignal.abort())).toBeNull();
  expect(fileSystem.listFilePaths()).toEqual([]);
});

test('deletes the row and the file', async () => {
  const {addDocument, getAttachments, fileSystem, store} = await setUp();
  await deleteAttachment(store, await addDocument());
  expect(await getAttachments()).toEqual([]);
  expect(fileSystem.listFilePaths()).toEqual([]);
});

test.each([
  ['adding', ({addDocument}) => addDocument()],
  ['deleting', ({store}, id) => deleteAttachment(store, id)],
])('a Closed project refuses %s an attachment', async (name, runCommand) => {
  const context = await setUp(
    {attachments: [createAttachmentSeed()]},
    {status: 'closed'},
  );
  const [{id}] = await context.getAttachments();
  await expect(runCommand(context, id)).rejects.toMatchObject({
    code: 'projectClosed',
  });
});
