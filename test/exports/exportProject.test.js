import {FORMATS} from 'exports/formats';
import {deleteProject} from 'store/projects/commands';
import {MEASURED_OPENING, createPhoto, setUpProject} from './support/fixtures';

const PROJECT = {
  name: 'Flat 4/B',
  openings: [{...MEASURED_OPENING, photos: [createPhoto()]}],
};

describe.each(Object.keys(FORMATS))('%s', format => {
  test('the file is named after the project, the date and the time', async () => {
    const {services, exportFile} = await setUpProject(PROJECT);
    services.clock.setTime(new Date(2026, 2, 12, 14, 5).getTime());

    const {path} = await exportFile(format);

    expect(path.split('/').pop()).toBe(`Flat 4-B 2026-03-12 1405.${format}`);
  });

  test('no file remains except the export', async () => {
    const {exportFile, listTemporaryFiles} = await setUpProject(PROJECT);

    const {path} = await exportFile(format);

    expect(listTemporaryFiles()).toEqual([path]);
  });

  test('progress never decreases, and ends at 1', async () => {
    const {exportFile} = await setUpProject(PROJECT);
    const fractions = [];

    await exportFile(format, {onProgress: value => fractions.push(value)});

    expect(fractions).toEqual([...fractions].sort((a, b) => a - b));
    expect(fractions.at(-1)).toBe(1);
  });

  test('a cancel leaves no file', async () => {
    const {exportFile, listTemporaryFiles} = await setUpProject(PROJECT);
    const controller = new AbortController();
    const onProgress = () => controller.abort();

    await expect(
      exportFile(format, {signal: controller.signal, onProgress}),
    ).rejects.toMatchObject({code: 'jobCancelled'});
    expect(listTemporaryFiles()).toEqual([]);
  });

  test('a disk with too little space is reported and leaves no file', async () => {
    const {services, exportFile, listTemporaryFiles} =
      await setUpProject(PROJECT);
    services.disk.setFreeSpace(300);

    await expect(exportFile(format)).rejects.toMatchObject({
      code: 'exportDiskFull',
    });
    expect(listTemporaryFiles()).toEqual([]);
  });
});

test('two exports in the same minute do not overwrite each other', async () => {
  const {exportFile, listTemporaryFiles} = await setUpProject(PROJECT);

  await exportFile('json');
  await exportFile('json');

  expect(listTemporaryFiles()).toHaveLength(2);
});

test('a deleted project is reported as not found', async () => {
  const {store, projectId, exportFile} = await setUpProject(PROJECT);
  await deleteProject(store, projectId);

  await expect(exportFile('json')).rejects.toMatchObject({code: 'notFound'});
});

test('a write failure with free space is not reported as a full disk', async () => {
  const {services, exportFile} = await setUpProject(PROJECT);
  services.fileSystem.writeFile = () => Promise.reject(new Error('ENOENT'));

  await expect(exportFile('json')).rejects.toMatchObject({
    code: 'exportFailed',
  });
});
