import {mapWithProgress} from 'jobs/createJob';
import {lightColors} from 'theme/colors';

const A4_PAPER_SIZE = 9;
const KEY_COLUMN_COUNT = 2;
const HEADER_HEIGHT_PT = 48;
// More characters than this on one landscape page would print too small.
const MAX_PAGE_WIDTH = 220;

const toColor = hexColor => ({argb: `FF${hexColor.slice(1)}`});
const createFont = options => ({name: 'Calibri', size: 11, ...options});

const HEADER_STYLE = {
  font: createFont({bold: true, color: toColor(lightColors.textOnInverse)}),
  fill: {
    type: 'pattern',
    pattern: 'solid',
    fgColor: toColor(lightColors.surfaceInverse),
  },
  alignment: {vertical: 'top', wrapText: true},
};

// Spreadsheets decode "_x0041_" as "A", and "_x005F_" as the underscore itself.
const escapeCellText = text => text.replace(/_(?=x[\da-fA-F]{4}_)/g, '_x005F_');

function toCellValue(value) {
  return typeof value === 'string' ? escapeCellText(value) || null : value;
}

function createColumnStyle({numberFormat, isBold = false}) {
  return {
    numFmt: numberFormat,
    font: createFont({bold: isBold}),
    alignment: {
      vertical: 'top',
      horizontal: numberFormat === '@' ? 'left' : 'right',
      wrapText: true,
    },
  };
}

function createSheetOptions(columns) {
  const totalWidth = columns.reduce((sum, column) => sum + column.width, 0);
  const pageCount = Math.ceil(totalWidth / MAX_PAGE_WIDTH);
  // A wide sheet keeps the opening's number and label in view.
  const isWide = pageCount > 1;
  return {
    views: [
      {state: 'frozen', xSplit: isWide ? KEY_COLUMN_COUNT : 0, ySplit: 1},
    ],
    pageSetup: {
      paperSize: A4_PAPER_SIZE,
      orientation: 'landscape',
      fitToPage: true,
      fitToWidth: pageCount,
      fitToHeight: 0,
      showGridLines: true,
      printTitlesRow: '1:1',
      printTitlesColumn: isWide ? 'A:B' : undefined,
    },
    // The sheet's name, and the page number and count.
    headerFooter: {oddFooter: '&L&A&R&P / &N'},
  };
}

function addRow(worksheet, columns, styles, row) {
  const sheetRow = worksheet.addRow([]);
  columns.forEach((column, index) => {
    const value = toCellValue(column.getValue(row)) ?? null;
    if (value !== null) {
      const numFmt = column.getNumberFormat?.(row);
      const cell = sheetRow.getCell(index + 1);
      cell.value = value;
      // exceljs caches by identity, so a shared style is serialised only once.
      cell.style = numFmt ? {...styles[index], numFmt} : styles[index];
    }
  });
}

/** Adds the sheet `{name, columns, rows}`; see columns.js. */
export async function addWorksheet(workbook, {name, columns, rows}, job) {
  const worksheet = workbook.addWorksheet(name, createSheetOptions(columns));
  worksheet.columns = columns.map(({header, width}) => ({header, width}));
  worksheet.getRow(1).height = HEADER_HEIGHT_PT;
  worksheet.getRow(1).eachCell(cell => (cell.style = HEADER_STYLE));
  worksheet.autoFilter = {
    from: {row: 1, column: 1},
    to: {row: rows.length + 1, column: columns.length},
  };
  const styles = columns.map(createColumnStyle);
  await mapWithProgress(job, rows, row =>
    addRow(worksheet, columns, styles, row),
  );
}
