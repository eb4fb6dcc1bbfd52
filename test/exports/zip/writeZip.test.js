import JSZip from 'jszip';
import {listPhotos} from 'store/photos/queries';
import {createAttachment, createPhoto, setUpProject} from '../support/fixtures';
import {readProjectSheet, readWorkbook} from '../support/readers';

const OPENINGS = [
  {
    label: 'W1',
    photos: [createPhoto({width: 8}), createPhoto({width: 16})],
    attachments: [createAttachment('plan.pdf', 'First')],
  },
  {
    label: 'W1',
    photos: [createPhoto({width: 24})],
    attachments: [createAttachment('plan.pdf', 'Second')],
  },
];

async function exportArchive({exportBytes}) {
  const archive = await JSZip.loadAsync(await exportBytes('zip'));
  const json = JSON.parse(await archive.file(/\.json$/)[0].async('string'));
  return {archive, json};
}

async function removeSecondPhoto({store, services, openingIds}) {
  const [, {filePath}] = await listPhotos(store, openingIds[0]);
  const {fileSystem} = services;
  await fileSystem.removePath(`${fileSystem.documentsDirectory}/${filePath}`);
  return filePath;
}

test('two openings with one label overwrite no entry', async () => {
  const project = await setUpProject({openings: OPENINGS});
  project.services.clock.setTime(new Date(2026, 2, 12, 14, 5).getTime());

  const {archive} = await exportArchive(project);

  expect(Object.keys(archive.files)).toEqual([
    'Flat 4B 2026-03-12 1405.pdf',
    'Flat 4B 2026-03-12 1405.xlsx',
    'Flat 4B 2026-03-12 1405.json',
    'Flat 4B 2026-03-12 1405.xml',
    'photos/001-W1-01.jpg',
    'photos/001-W1-02.jpg',
    'attachments/001-W1-01-plan.pdf',
    'photos/002-W1-01.jpg',
    'attachments/002-W1-01-plan.pdf',
  ]);
});

test('each entry that the JSON names holds the stored file', async () => {
  const listFiles = openings =>
    openings.flatMap(opening => [...opening.photos, ...opening.attachments]);

  const {archive, json} = await exportArchive(
    await setUpProject({openings: OPENINGS}),
  );

  const contents = await Promise.all(
    listFiles(json.openings).map(({entryName}) =>
      archive.file(entryName).async('array'),
    ),
  );
  expect(contents).toEqual(listFiles(OPENINGS).map(({bytes}) => [...bytes]));
});

test('photos are exported after the documents directory moves', async () => {
  const project = await setUpProject({openings: OPENINGS});
  await project.services.fileSystem.moveDocumentsDirectory();

  const {archive} = await exportArchive(project);

  expect(archive.file(/^photos\//)).toHaveLength(3);
});

describe('a missing photo', () => {
  let project;

  beforeEach(async () => {
    project = await setUpProject({openings: OPENINGS});
    await removeSecondPhoto(project);
  });

  test('has no entry', async () => {
    const {archive} = await exportArchive(project);

    expect(archive.file(/^photos\//)).toHaveLength(2);
  });

  test('is marked in the JSON', async () => {
    const {json} = await exportArchive(project);

    expect(json.openings[0].photos[1]).toMatchObject({
      availability: 'missing',
      entryName: null,
    });
  });

  test('is named in the PDF', async () => {
    await exportArchive(project);

    expect(project.services.pdfRenderer.renderedHtml[0]).toContain(
      'W1: photo 2 is missing',
    );
  });

  test('is named in the XLSX', async () => {
    const workbook = await readWorkbook(await project.exportBytes('xlsx'));

    expect(readProjectSheet(workbook)['Not included']).toBe(
      'W1: photo 2 is missing',
    );
  });
});

test('a photo that sync has yet to fetch is named as downloading', async () => {
  const project = await setUpProject({openings: OPENINGS});
  await project.services.database.query(
    'INSERT INTO pendingDownloads (path) VALUES (?)',
    [await removeSecondPhoto(project)],
  );

  expect(await project.exportHtml()).toContain(
    'W1: photo 2 is still downloading',
  );
});

test('files of over 4 GB are refused before the PDF is converted', async () => {
  const {services, exportFile} = await setUpProject({openings: OPENINGS});
  services.fileSystem.getFileSize = async () => 2 ** 30;

  await expect(exportFile('zip')).rejects.toMatchObject({code: 'zipTooLarge'});
  expect(services.pdfRenderer.renderedHtml).toEqual([]);
});
