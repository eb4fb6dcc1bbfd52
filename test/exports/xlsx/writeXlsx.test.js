import {LANGUAGES} from 'localization/languages';
import {MEASURED_OPENING, SET_OPENING, setUpProject} from '../support/fixtures';
import {
  readProjectSheet,
  readSheetRows,
  readWorkbook,
} from '../support/readers';

async function exportWorkbook(project, settings) {
  const {exportBytes} = await setUpProject(project, settings);
  return readWorkbook(await exportBytes('xlsx'));
}

test('there are sheets for the project, openings, set elements and warnings', async () => {
  const workbook = await exportWorkbook();

  expect(workbook.worksheets.map(sheet => sheet.name)).toEqual([
    'Project',
    'Openings',
    'Set elements',
    'Warnings',
  ]);
});

test('lengths are numbers in the unit that the heading names', async () => {
  const workbook = await exportWorkbook({
    units: 'cm',
    openings: [MEASURED_OPENING],
  });

  expect(readSheetRows(workbook, 'Openings')[0]).toMatchObject({
    'Width to order (cm)': 116.8,
    'Height to order (cm)': 144.7,
    'Width top (cm)': 120,
    'Diagonal 1 (cm)': null,
  });
});

describe.each(['Project', 'Openings', 'Set elements', 'Warnings'])(
  'the sheet %s',
  sheetName => {
    let sheet;

    beforeAll(async () => {
      const workbook = await exportWorkbook({openings: [SET_OPENING]});
      sheet = workbook.getWorksheet(sheetName);
    });

    test('has a frozen header', () => {
      expect(sheet.views[0]).toMatchObject({state: 'frozen', ySplit: 1});
    });

    test('has filters', () => {
      expect(sheet.autoFilter).toMatch(/^A1:/);
    });

    test('has column widths', () => {
      expect(sheet.getColumn(2).width).toBeGreaterThan(10);
    });

    test('has an A4 print set-up', () => {
      expect(sheet.pageSetup).toMatchObject({
        paperSize: 9,
        fitToPage: true,
        printTitlesRow: '1:1',
      });
    });
  },
);

test('each set element has a row with its size and operation', async () => {
  const workbook = await exportWorkbook({openings: [SET_OPENING]});

  expect(readSheetRows(workbook, 'Set elements')).toMatchObject([
    {Label: 'B1', Element: 1, 'Width (mm)': 800, 'Bottom offset (mm)': 700},
    {
      Element: 2,
      'Height (mm)': 2100,
      'Bottom offset (mm)': 0,
      Operation: 'Turn',
      'Hinge side, seen from inside': 'Hinges right',
      Opens: 'Outward',
    },
  ]);
});

test('copied readings are named', async () => {
  const workbook = await exportWorkbook({
    openings: [{...MEASURED_OPENING, copiedFields: ['wTop', 'hLeft']}],
  });

  expect(readSheetRows(workbook, 'Openings')[0]['Copied readings']).toBe(
    'Width top, Height left',
  );
});

test('the project sheet has the company and the clearances', async () => {
  const workbook = await exportWorkbook(
    {},
    {companyName: 'Avon Glazing', surveyorName: 'Sam Reed'},
  );

  expect(readProjectSheet(workbook)).toMatchObject({
    Company: 'Avon Glazing',
    Surveyor: 'Sam Reed',
    'Clearance each side (mm)': 15,
    Openings: 'No openings',
  });
});

test.each(LANGUAGES.map(language => language.code))(
  'the sheet names in %s are valid and distinct',
  async reportLanguage => {
    const workbook = await exportWorkbook({}, {reportLanguage});

    const names = new Set(workbook.worksheets.map(sheet => sheet.name));
    expect(names.size).toBe(4);
    names.forEach(name => expect(name).toMatch(/^[^\\/?*[\]:']{1,31}$/));
  },
);
