import * as library from '@dr.pogodin/react-native-fs';

import {fileSystem} from 'services/fileSystem';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  CachesDirectoryPath: '/var/cache',
  DocumentDirectoryPath: '/var/documents',
  TemporaryDirectoryPath: '/var/tmp/',
  appendFile: jest.fn(),
  copyFile: jest.fn(),
  exists: jest.fn(),
  getFSInfo: jest.fn(),
  moveFile: jest.fn(),
  read: jest.fn(),
  readDir: jest.fn(),
  stat: jest.fn(),
}));

beforeEach(() => jest.clearAllMocks());

test('exposes its directories without a trailing slash', () => {
  expect(fileSystem).toMatchObject({
    documentsDirectory: '/var/documents',
    cacheDirectory: '/var/cache',
    temporaryDirectory: '/var/tmp',
  });
});

test('appends data as base64, not as the default UTF-8', async () => {
  await fileSystem.appendFile('/a.zip', 'UEs=');

  expect(library.appendFile).toHaveBeenCalledWith('/a.zip', 'UEs=', 'base64');
});

test('reports the free space of the internal storage', async () => {
  library.getFSInfo.mockResolvedValue({freeSpace: 500, freeSpaceEx: 9000});

  expect(await fileSystem.getFreeSpace()).toBe(500);
});

describe.each(['moveFile', 'copyFile'])('%s', method => {
  test('passes an unused destination to the library', async () => {
    library.exists.mockResolvedValue(false);
    await fileSystem[method]('/a', '/b');

    expect(library[method]).toHaveBeenCalledWith('/a', '/b');
  });

  test('rejects an existing destination without overwriting it', async () => {
    library.exists.mockResolvedValue(true);

    await expect(fileSystem[method]('/a', '/b')).rejects.toThrow('exists: /b');
    expect(library[method]).not.toHaveBeenCalled();
  });
});

describe('readChunk on a file of 100 bytes', () => {
  beforeEach(() => {
    library.stat.mockResolvedValue({size: 100});
    library.read.mockResolvedValue('UEs=');
  });

  test('resolves the chunk as base64', async () => {
    expect(await fileSystem.readChunk('/a', 10, 2)).toBe('UEs=');
    expect(library.read).toHaveBeenCalledWith('/a', 2, 10, 'base64');
  });

  test('limits the length to the end of the file', async () => {
    await fileSystem.readChunk('/a', 90, 64);

    expect(library.read).toHaveBeenCalledWith('/a', 10, 90, 'base64');
  });

  test.each([
    {position: 100, length: 64},
    {position: 0, length: 0},
  ])(
    'is empty for position $position and length $length',
    async ({position, length}) => {
      expect(await fileSystem.readChunk('/a', position, length)).toBe('');
    },
  );
});

describe('listDirectory', () => {
  const ENTRY = {
    name: 'a.pdf',
    path: '/var/cache/a.pdf',
    size: 12,
    mtime: new Date(5000),
    isDirectory: () => false,
  };

  test('converts an entry to plain values', async () => {
    library.readDir.mockResolvedValue([ENTRY]);

    expect(await fileSystem.listDirectory('/var/cache')).toEqual([
      {
        name: 'a.pdf',
        path: '/var/cache/a.pdf',
        size: 12,
        modifiedAt: 5000,
        isDirectory: false,
      },
    ]);
  });

  test('keeps the requested prefix when iOS resolves a symbolic link', async () => {
    library.readDir.mockResolvedValue([
      {...ENTRY, path: '/private/var/cache/a.pdf'},
    ]);

    const [entry] = await fileSystem.listDirectory('/var/cache');
    expect(entry.path).toBe('/var/cache/a.pdf');
  });

  test('reads a null modification time as 0', async () => {
    library.readDir.mockResolvedValue([{...ENTRY, mtime: null}]);

    const [entry] = await fileSystem.listDirectory('/var/cache');
    expect(entry.modifiedAt).toBe(0);
  });
});
