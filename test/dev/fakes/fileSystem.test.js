import {createTestServices} from '../../support/createTestServices';

let disk;
let fileSystem;
let directory;
let filePath;

beforeEach(async () => {
  ({disk, fileSystem} = createTestServices());
  directory = fileSystem.documentsDirectory;
  filePath = `${directory}/file.txt`;
  await fileSystem.writeFile(filePath, 'abc', 'utf8');
});

test('rejects a write below a missing parent', async () => {
  await expect(
    fileSystem.writeFile(`${directory}/missing/file.txt`, '', 'utf8'),
  ).rejects.toThrow('ENOENT');
});

describe.each(['moveFile', 'copyFile'])('%s', method => {
  test('rejects an existing destination', async () => {
    await fileSystem.writeFile(`${directory}/other.txt`, '', 'utf8');

    await expect(
      fileSystem[method](filePath, `${directory}/other.txt`),
    ).rejects.toThrow('EEXIST');
  });

  test('rejects a destination whose parent is missing', async () => {
    await expect(
      fileSystem[method](filePath, `${directory}/missing/file.txt`),
    ).rejects.toThrow('ENOENT');
  });
});

test('rejects the removal of a missing path', async () => {
  await expect(fileSystem.removePath(`${directory}/missing`)).rejects.toThrow(
    'ENOENT',
  );
});

test('removes a directory with its descendants and no sibling', async () => {
  await fileSystem.makeDirectory(`${directory}/file/nested`);
  await fileSystem.copyFile(filePath, `${directory}/file/nested/copy.txt`);

  await fileSystem.removePath(`${directory}/file`);

  expect(fileSystem.listFilePaths()).toEqual([filePath]);
});

test.each(['file:///app/Documents/a', 'photos/a.jpg', '/app/Documents/../a'])(
  'rejects the path %s',
  async path => {
    await expect(fileSystem.hasPath(path)).rejects.toThrow('path must');
  },
);

test('rejects data that is not a string', async () => {
  await expect(
    fileSystem.writeFile(filePath, new Uint8Array(1), 'base64'),
  ).rejects.toThrow('data must be a string');
});

test('decodes each appended chunk separately', async () => {
  await fileSystem.appendFile(filePath, btoa('d'));
  await fileSystem.appendFile(filePath, btoa('e'));

  expect(await fileSystem.readFile(filePath, 'utf8')).toBe('abcde');
});

test('rejects a chunk that starts at the end of the file', async () => {
  await expect(fileSystem.readChunk(filePath, 3, 1)).rejects.toThrow(
    'select none',
  );
});

test('rejects a write on a full disk', async () => {
  disk.setFull(true);

  await expect(fileSystem.writeFile(filePath, 'd', 'utf8')).rejects.toThrow(
    'ENOSPC',
  );
});

test('finds a file only below the moved documents directory', async () => {
  await fileSystem.moveDocumentsDirectory();

  expect(fileSystem.documentsDirectory).not.toBe(directory);
  expect(fileSystem.listFilePaths()).toEqual([
    `${fileSystem.documentsDirectory}/file.txt`,
  ]);
});
