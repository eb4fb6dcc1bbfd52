import {READING_FIELDS} from 'domain/readingFields';
import {describeWarning} from 'localization/describeWarning';
import {
  createCountColumn,
  createLengthColumn,
  createOpeningKeyColumns,
  createOperationColumns,
  createTextColumn,
} from './columns';

const LENGTH_GETTERS = {
  frameWidth: evaluation => evaluation.frame?.width,
  frameHeight: evaluation => evaluation.frame?.height,
  setWidth: evaluation => evaluation.set?.size.width,
  setHeight: evaluation => evaluation.set?.size.height,
  smallestWidth: evaluation => evaluation.width,
  smallestHeight: evaluation => evaluation.height,
  widthSpread: evaluation => evaluation.widthSpread,
  heightSpread: evaluation => evaluation.heightSpread,
  diagonalDifference: evaluation => evaluation.diagonalDifference,
};

function createOrderColumns(report) {
  const {t} = report;
  const createSizeColumn = (name, dimension) => ({
    ...createLengthColumn(
      report,
      name,
      ({opening}) => opening.evaluation.orderSize?.[dimension],
    ),
    isBold: true,
  });
  return [
    createTextColumn(t('report.type'), 16, ({opening}) =>
      t(`openingTypes.${opening.type}`),
    ),
    createTextColumn(t('workbook.room'), 18, ({opening}) => opening.room),
    createTextColumn(t('workbook.floor'), 10, ({opening}) => opening.floor),
    createSizeColumn(t('workbook.orderWidth'), 'width'),
    createSizeColumn(t('workbook.orderHeight'), 'height'),
    createTextColumn(t('report.set'), 18, row => row.opening.windowSet?.name),
    ...createOperationColumns(report, ({opening}) => opening),
    createTextColumn(t('report.warnings'), 30, ({opening}) =>
      opening.evaluation.warnings
        .map(warning => describeWarning(t, warning).title)
        .join('\n'),
    ),
  ];
}

function createMeasurementColumns(report) {
  const {t} = report;
  return [
    ...Object.entries(LENGTH_GETTERS).map(([name, getLength]) =>
      createLengthColumn(report, t(`workbook.${name}`), ({opening}) =>
        getLength(opening.evaluation),
      ),
    ),
    ...READING_FIELDS.map(field =>
      createLengthColumn(
        report,
        t(`fields.${field}`),
        ({opening}) => opening[field],
      ),
    ),
    createTextColumn(t('workbook.copiedReadings'), 30, ({opening}) =>
      opening.copiedFields.map(field => t(`fields.${field}`)).join(', '),
    ),
  ];
}

function createDetailColumns({t}) {
  return [
    createTextColumn(t('sizes.recovered'), 14, ({opening}) =>
      opening.isRecovered ? t('workbook.yes') : null,
    ),
    createTextColumn(t('report.notes'), 50, ({opening}) => opening.notes),
    createCountColumn(t('workbook.photos'), row => row.opening.photos.length),
    createTextColumn(t('report.attachments'), 30, ({opening}) =>
      opening.attachments.map(attachment => attachment.name).join('\n'),
    ),
  ];
}

export function createOpeningSheet(report) {
  return {
    name: report.t('workbook.sheets.openings'),
    rows: report.openings.map((opening, openingIndex) => ({
      opening,
      openingIndex,
    })),
    columns: [
      ...createOpeningKeyColumns(report),
      ...createOrderColumns(report),
      ...createMeasurementColumns(report),
      ...createDetailColumns(report),
    ],
  };
}
