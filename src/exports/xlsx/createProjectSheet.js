import {describeUnavailableFile} from '../describeUnavailableFile';
import {shiftToLocalTime} from '../localTime';
import {listUnavailableFiles} from '../snapshot/listFiles';
import {createLengthColumn, createTextColumn} from './columns';

const DATE_TIME_FORMAT = 'yyyy-mm-dd hh:mm';

function createSizeRuleRows(report) {
  const {t, project} = report;
  const nameByField = {
    gapSide: t('sizes.gapSide'),
    gapTop: t('sizes.gapTop'),
    gapBottom: t('sizes.gapBottom'),
    tolDiff: t('workbook.tolDiff'),
    tolDiag: t('workbook.tolDiag'),
  };
  return Object.entries(nameByField).map(([field, name]) => {
    const column = createLengthColumn(report, name, () => project[field]);
    return [column.header, column.getValue(), column.numberFormat];
  });
}

/** Returns `[name, value, numberFormat]` for each row. */
function createRows(report) {
  const {t, project, company, openings, exportedAt} = report;
  return [
    [t('workbook.sheets.project'), project.name],
    [t('report.client'), project.client],
    [t('report.site'), project.site],
    [t('report.context'), t(`contexts.${project.context}`)],
    [t('workbook.status'), t(`statuses.${project.status}`)],
    ...(project.isRecovered ? [[t('sizes.recovered'), t('workbook.yes')]] : []),
    [t('report.date'), shiftToLocalTime(exportedAt), DATE_TIME_FORMAT],
    [t('workbook.company'), company.companyName],
    [t('report.surveyor'), company.surveyorName],
    [t('workbook.contactDetails'), company.contactDetails],
    openings.length > 0
      ? [t('workbook.sheets.openings'), openings.length, '0']
      : [t('workbook.sheets.openings'), t('report.noOpenings')],
    ...createSizeRuleRows(report),
    [t('report.sizeToOrder'), t('report.sizeNote', {unit: project.units})],
    [t('report.notes'), project.notes],
    ...listUnavailableFiles(report).map(file => [
      t('report.unavailableFiles.title'),
      describeUnavailableFile(t, file),
    ]),
  ];
}

export function createProjectSheet(report) {
  const {t} = report;
  return {
    name: t('workbook.sheets.project'),
    rows: createRows(report),
    columns: [
      {
        ...createTextColumn(t('workbook.field'), 38, ([name]) => name),
        isBold: true,
      },
      {
        ...createTextColumn(t('workbook.value'), 70, ([, value]) => value),
        getNumberFormat: ([, , numberFormat]) => numberFormat,
      },
    ],
  };
}
