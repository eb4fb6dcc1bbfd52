import ExcelJS from 'exceljs';
import {XMLParser} from 'fast-xml-parser';

const LIST_ITEM_NAMES = [
  'opening',
  'warning',
  'element',
  'photo',
  'attachment',
];
const HTML_ENTITIES = {amp: '&', lt: '<', gt: '>', quot: '"', '#39': "'"};

/** Returns the root element, with every value as text. */
export function readXml(bytes) {
  const parser = new XMLParser({
    parseTagValue: false,
    isArray: name => LIST_ITEM_NAMES.includes(name),
  });
  return parser.parse(bytes.toString()).mullionProject;
}

export function readWorkbook(bytes) {
  return new ExcelJS.Workbook().xlsx.load(bytes);
}

/** Returns each row below the header as an object keyed by heading. */
export function readSheetRows(workbook, sheetName) {
  const [headings, ...rows] = workbook
    .getWorksheet(sheetName)
    .getSheetValues()
    .filter(Boolean)
    .map(values => Array.from(values).slice(1));
  return rows.map(row =>
    Object.fromEntries(
      headings.map((heading, index) => [heading, row[index] ?? null]),
    ),
  );
}

/** Returns the Project sheet as an object from field to value. */
export function readProjectSheet(workbook) {
  return Object.fromEntries(
    readSheetRows(workbook, 'Project').map(row => [row.Field, row.Value]),
  );
}

/** Returns the text that a browser shows for `html`, with white space collapsed. */
export function readHtmlText(html) {
  return html
    .replace(/<head>[^]*<\/head>/, '')
    .replace(/<[^>]*>/g, ' ')
    .replace(/&(amp|lt|gt|quot|#39);/g, (_, name) => HTML_ENTITIES[name])
    .replace(/\s+/g, ' ');
}

/** Returns the text of each opening's own section of the report. */
export function readOpeningTexts(html) {
  return html.split('<div class="opening">').slice(1).map(readHtmlText);
}
