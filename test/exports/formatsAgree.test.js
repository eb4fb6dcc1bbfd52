import fc from 'fast-check';
import {evaluateOpening} from 'domain/evaluateOpening';
import {describeWarning} from 'localization/describeWarning';
import {i18n} from 'localization/i18n';
import {getProject} from 'store/projects/queries';
import {arbitraryProject} from './support/arbitraryProject';
import {setUpProject} from './support/fixtures';
import {
  readOpeningTexts,
  readSheetRows,
  readWorkbook,
  readXml,
} from './support/readers';

// Each reader returns `{orderSize, frame, warnings}` for each opening, in millimetres.

const MM_PER_UNIT = {mm: 1, cm: 10};
const WARNING_TITLE_PATTERN =
  /(Widths|Heights) differ by \d+ mm|Out of square|Incomplete measurement|No frame fits(?= The clearances)|Set is \d+ mm too (wide|high)/g;

const getTitle = warning => describeWarning(i18n.t, warning).title;

function parseSize(width, height, units = 'mm') {
  const toMm = value => Math.round(Number(value) * MM_PER_UNIT[units]);
  return width ? {width: toMm(width), height: toMm(height)} : null;
}

function readDataOpening({result}, warnings) {
  const {orderSize, recommendedFrame: frame} = result;
  return {
    orderSize: parseSize(orderSize?.width, orderSize?.height),
    frame: parseSize(frame?.width, frame?.height),
    warnings: warnings.map(getTitle),
  };
}

function readXlsxOpenings(workbook, units) {
  const warningRows = readSheetRows(workbook, 'Warnings');
  return readSheetRows(workbook, 'Openings').map(row => {
    const getSize = (...names) =>
      parseSize(...names.map(name => row[`${name} (${units})`]), units);
    return {
      orderSize: getSize('Width to order', 'Height to order'),
      frame: getSize('Frame width', 'Frame height'),
      warnings: warningRows
        .filter(warningRow => warningRow['No.'] === row['No.'])
        .map(warningRow => warningRow.Warning),
    };
  });
}

function readReportOpenings(html, units) {
  return readOpeningTexts(html).map(text => {
    const getSize = name => {
      const pattern = new RegExp(`${name} ([\\d.]+) × ([\\d.]+) ${units}`);
      const [, width, height] = pattern.exec(text) ?? [];
      return parseSize(width, height, units);
    };
    return {
      orderSize: getSize('to order'),
      frame: getSize('Recommended frame'),
      warnings: text.match(WARNING_TITLE_PATTERN) ?? [],
    };
  });
}

async function checkAgreement(project) {
  const {store, projectId, exportBytes, exportJson, exportHtml} =
    await setUpProject(project);
  const sizeRules = await getProject(store, projectId);
  const expectedOpenings = project.openings
    .map(opening => evaluateOpening(opening, sizeRules, opening.windowSet))
    .map(({orderSize, frame, warnings}) => ({
      orderSize,
      frame,
      warnings: warnings.map(getTitle),
    }));

  const json = await exportJson();
  const xml = readXml(await exportBytes('xml'));
  const workbook = await readWorkbook(await exportBytes('xlsx'));

  expect({
    json: json.openings.map(item => readDataOpening(item, item.warnings)),
    xml: xml.openings.opening.map(item =>
      readDataOpening(item, item.warnings.warning ?? []),
    ),
    xlsx: readXlsxOpenings(workbook, project.units),
    pdf: readReportOpenings(await exportHtml(), project.units),
  }).toEqual({
    json: expectedOpenings,
    xml: expectedOpenings,
    xlsx: expectedOpenings,
    pdf: expectedOpenings,
  });
}

test.each(['mm', 'cm'])(
  'sizes and warnings agree across formats in %s',
  async units => {
    await fc.assert(
      fc.asyncProperty(arbitraryProject, project =>
        checkAgreement({...project, units}),
      ),
      {seed: 1168, numRuns: 20},
    );
  },
);
