import JSZip from 'jszip';
import {createAttachment, createPhoto, setUpProject} from './support/fixtures';
import {
  readHtmlText,
  readProjectSheet,
  readSheetRows,
  readWorkbook,
  readXml,
} from './support/readers';

const SCRIPT = '<script>alert(1)</script>';

test.each([
  ['A & B <1>\u000Bnext\uFFFF 🏠', 'A & B <1>\nnext 🏠'],
  [']]> &amp; "a" \'b\' <!-- c', ']]> &amp; "a" \'b\' <!-- c'],
  [
    '_x0041_ {{name}} $t(report.title) $&',
    '_x0041_ {{name}} $t(report.title) $&',
  ],
  ['007', '007'],
])(
  'every format holds the note %j as the same text',
  async (notes, expectedText) => {
    const {exportBytes, exportJson, exportHtml} = await setUpProject({
      name: 'Flat 4/B',
      notes,
    });

    const workbook = await readWorkbook(await exportBytes('xlsx'));
    expect(readProjectSheet(workbook).Notes).toBe(expectedText);
    expect((await exportJson()).project.notes).toBe(expectedText);
    expect(readXml(await exportBytes('xml')).project.notes).toBe(expectedText);
    expect(readHtmlText(await exportHtml())).toContain(
      expectedText.replace('\n', ' '),
    );
  },
);

test('a formula and a script are text cells in the XLSX', async () => {
  const {exportBytes} = await setUpProject({
    client: SCRIPT,
    openings: [{label: '=1+1'}],
  });

  const workbook = await readWorkbook(await exportBytes('xlsx'));

  expect(readSheetRows(workbook, 'Openings')[0].Label).toBe('=1+1');
  expect(readProjectSheet(workbook).Client).toBe(SCRIPT);
});

test('the report escapes every text that the user enters', async () => {
  const {exportHtml} = await setUpProject(
    {
      name: SCRIPT,
      client: SCRIPT,
      site: SCRIPT,
      notes: SCRIPT,
      openings: [
        {
          label: SCRIPT,
          room: SCRIPT,
          floor: SCRIPT,
          notes: SCRIPT,
          windowSet: {name: SCRIPT, elements: [{width: 500, height: 500}]},
          photos: [
            createPhoto({
              caption: SCRIPT,
              dimensionLines: [{x1: 0, y1: 0, x2: 1, y2: 1, text: SCRIPT}],
            }),
          ],
          attachments: [createAttachment('<script>.pdf')],
        },
      ],
    },
    {companyName: SCRIPT, surveyorName: SCRIPT, contactDetails: SCRIPT},
  );

  const html = await exportHtml();

  expect(html).not.toContain('<script');
  expect(readHtmlText(html)).toContain(SCRIPT);
});

test('an emoji at character 16,383 of the JSON is unchanged in the ZIP', async () => {
  // One of the two paddings puts a surrogate pair across the boundary.
  const boundaryCodePoints = [];
  for (const padding of ['a', 'aa']) {
    const notes = padding + '🏠'.repeat(2400);
    const {exportBytes} = await setUpProject({
      openings: Array(4).fill({notes}),
    });

    const json = await exportBytes('json');
    const archive = await JSZip.loadAsync(await exportBytes('zip'));

    const entry = await archive.file(/\.json$/)[0].async('nodebuffer');
    expect(entry.equals(json)).toBe(true);
    boundaryCodePoints.push(json.toString().codePointAt(16383));
  }
  expect(boundaryCodePoints).toContain('🏠'.codePointAt(0));
});

test('long runs of emoji are unchanged in the XLSX', async () => {
  const notes = Array.from(
    {length: 12},
    (_, index) => 'a'.repeat(index + 1) + '🏠'.repeat(2400),
  );
  const {exportBytes} = await setUpProject({
    openings: notes.map(text => ({notes: text})),
  });

  const workbook = await readWorkbook(await exportBytes('xlsx'));

  const rows = readSheetRows(workbook, 'Openings');
  expect(rows.map(row => row.Notes)).toEqual(notes);
});
