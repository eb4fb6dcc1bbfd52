import {createICloudSyncStore} from 'services/syncStore/createICloudSyncStore';
import {createFakeCloud} from '../../dev/fakes/sync/createFakeCloud';
import {createFakeCloudDrive} from '../../dev/fakes/sync/createFakeCloudDrive';
import {createFakeCloudModule} from '../../dev/fakes/sync/createFakeCloudModule';
import {createFakeSyncStore} from '../../dev/fakes/sync/createFakeSyncStore';
import {createTestServices} from '../support/createTestServices';

const FILE_PATH = 'photos/one.jpg';

const fakeAdapter = {
  createAccount: createFakeCloud,
  createClient(cloud, fileSystem) {
    const syncStore = createFakeSyncStore({fileSystem, cloud});
    return {
      syncStore,
      runTransfers: () => {},
      goOffline: () => syncStore.setConditions({unavailableReason: 'offline'}),
      fillStorage: () => syncStore.setConditions({isStorageFull: true}),
      switchAccount: syncStore.switchAccount,
    };
  },
};

const iosAdapter = {
  createAccount: createFakeCloudDrive,
  createClient(drive, fileSystem) {
    const cloudModule = createFakeCloudModule({fileSystem, drive});
    return {
      syncStore: createICloudSyncStore({
        cloudModule,
        eventEmitter: cloudModule,
        fileSystem,
      }),
      runTransfers: cloudModule.runTransfers,
      goOffline: () => cloudModule.setOnline(false),
      fillStorage: () => (drive.isFull = true),
      switchAccount: cloudModule.switchAccount,
    };
  },
};

function createRecord(id, {generation = 0, updatedAt = 1, ...values} = {}) {
  const data = generation % 2 === 0 ? {caption: 'Łódź 🪟'} : null;
  return {
    type: 'photo',
    id,
    version: {generation, updatedAt},
    data,
    descendants: [],
    filePaths: [],
    ...values,
  };
}

describe.each([
  ['the fake SyncStore', fakeAdapter],
  ['the iOS SyncStore', iosAdapter],
])('%s', (storeName, adapter) => {
  let account;
  let writer;
  let reader;

  async function createClient() {
    const {fileSystem} = createTestServices();
    const client = {...adapter.createClient(account, fileSystem), fileSystem};
    await client.syncStore.getStatus();
    return client;
  }

  async function pushRecords(records, client = writer) {
    await client.syncStore.pushRecords(records);
    client.runTransfers();
  }

  async function pullAll(startCursor = null) {
    const records = [];
    let page = {cursor: startCursor};
    do {
      reader.runTransfers();
      page = await reader.syncStore.pullRecords(page.cursor);
      records.push(...page.records);
    } while (page.hasMore || page.remainingCount > 0);
    return {records, cursor: page.cursor};
  }

  async function pushPhoto() {
    const {fileSystem} = writer;
    await fileSystem.makeDirectory(`${fileSystem.documentsDirectory}/photos`);
    await fileSystem.writeFile(
      `${fileSystem.documentsDirectory}/${FILE_PATH}`,
      'image',
    );
    const record = createRecord('one', {filePaths: [FILE_PATH]});
    await pushRecords([record]);
    return record;
  }

  beforeEach(async () => {
    account = adapter.createAccount();
    writer = await createClient();
    reader = await createClient();
  });

  test('reports an available account', async () => {
    expect(await reader.syncStore.getStatus()).toEqual({
      state: 'available',
      accountId: account.accountId,
      uploadCount: 0,
      isStorageFull: false,
    });
  });

  test('reports why it is unavailable', async () => {
    reader.goOffline();
    expect(await reader.syncStore.getStatus()).toEqual({
      state: 'unavailable',
      reason: 'offline',
    });
  });

  test('reports full storage', async () => {
    writer.fillStorage();
    await pushRecords([createRecord('one')]);
    expect((await writer.syncStore.getStatus()).isStorageFull).toBe(true);
  });

  test('reports a changed account', async () => {
    reader.switchAccount(adapter.createAccount({accountId: 'other'}));
    expect((await reader.syncStore.getStatus()).accountId).toBe('other');
  });

  test('gives each installation a stable id of its own', async () => {
    const id = await writer.syncStore.getInstallationId();
    expect(await writer.syncStore.getInstallationId()).toBe(id);
    expect(await reader.syncStore.getInstallationId()).not.toBe(id);
  });

  test('delivers a record unchanged, with its source', async () => {
    const record = createRecord('one');
    await pushRecords([record]);
    expect((await pullAll()).records).toEqual([
      {...record, source: expect.any(String)},
    ]);
  });

  test('delivers nothing twice after the cursor', async () => {
    await pushRecords([createRecord('one')]);
    const {cursor} = await pullAll();
    expect((await pullAll(cursor)).records).toEqual([]);
  });

  test('delivers a late record with an old timestamp', async () => {
    await pushRecords([createRecord('one', {updatedAt: 500})]);
    const {cursor} = await pullAll();
    await pushRecords([createRecord('two', {updatedAt: 1})]);
    expect((await pullAll(cursor)).records).toMatchObject([{id: 'two'}]);
  });

  test('delivers a page again for a cursor that was not advanced', async () => {
    const {cursor} = await pullAll();
    await pushRecords([createRecord('one')]);
    await pullAll(cursor);
    expect((await pullAll(cursor)).records).toMatchObject([{id: 'one'}]);
  });

  test('starts from the beginning for an unknown cursor', async () => {
    await pushRecords([createRecord('one')]);
    await pullAll();
    expect((await pullAll('unknown:1')).records).toHaveLength(1);
  });

  test('delivers more records than one page holds', async () => {
    await pushRecords(
      Array.from({length: 450}, (value, index) => createRecord(`id-${index}`)),
    );
    const {records} = await pullAll();
    expect(new Set(records.map(record => record.id)).size).toBe(450);
  });

  test('keeps one version of a record per writer', async () => {
    for (const updatedAt of [1, 2, 3]) {
      await pushRecords([createRecord('one', {updatedAt})]);
    }
    expect(account.listPaths()).toHaveLength(1);
    expect((await pullAll()).records).toMatchObject([
      {version: {updatedAt: 3}},
    ]);
  });

  test('keeps concurrent versions of two writers', async () => {
    await pushRecords([createRecord('one', {updatedAt: 1})]);
    await pullAll();
    await pushRecords([createRecord('one', {updatedAt: 2})], reader);
    expect(account.listPaths()).toHaveLength(2);
  });

  test('stores a record that is pushed twice once', async () => {
    const record = await pushPhoto();
    const paths = account.listPaths();
    await pushRecords([record]);
    expect(account.listPaths()).toEqual(paths);
  });

  test('delivers the file of a record', async () => {
    const file = {...(await pushPhoto()), path: FILE_PATH};
    const path = `${reader.fileSystem.cacheDirectory}/download`;
    do {
      reader.runTransfers();
    } while (!(await reader.syncStore.downloadFile(file, path)));
    expect(await reader.fileSystem.readFile(path)).toBe('image');
  });

  test('resolves to false for a file that has not arrived', async () => {
    const file = {...createRecord('one'), path: FILE_PATH};
    expect(
      await reader.syncStore.downloadFile(file, '/app/Caches/download'),
    ).toBe(false);
  });

  test('removes the data and files of deleted descendants', async () => {
    await pushPhoto();
    await pullAll();
    const descendants = [createRecord('one', {generation: 1})];
    await pushRecords(
      [createRecord('parent', {type: 'opening', generation: 1, descendants})],
      reader,
    );
    expect(account.listPaths()).toEqual([
      expect.stringContaining('opening.parent.1.'),
    ]);
  });

  test('keeps a tombstone when its record is created again', async () => {
    await pushRecords([createRecord('one', {generation: 1})]);
    await pushRecords([createRecord('one', {generation: 2})]);
    expect((await pullAll()).records).toHaveLength(2);
  });

  test('notifies a subscriber of a remote change until it unsubscribes', async () => {
    const listener = jest.fn();
    const unsubscribe = reader.syncStore.subscribe(listener);
    await pushRecords([createRecord('one')]);
    reader.runTransfers();
    unsubscribe();
    await pushRecords([createRecord('two')]);
    reader.runTransfers();
    expect(listener).toHaveBeenCalledTimes(1);
  });
});
