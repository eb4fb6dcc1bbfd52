import {describeWarning} from 'localization/describeWarning';
import {createOpeningKeyColumns, createTextColumn} from './columns';

export function createWarningSheet(report) {
  const {t, openings} = report;
  return {
    name: t('workbook.sheets.warnings'),
    rows: openings.flatMap((opening, openingIndex) =>
      opening.evaluation.warnings.map(warning => ({
        opening,
        openingIndex,
        code: warning.code,
        ...describeWarning(t, warning),
      })),
    ),
    columns: [
      ...createOpeningKeyColumns(report),
      createTextColumn(t('workbook.warning'), 34, row => row.title),
      createTextColumn(t('workbook.details'), 70, row => row.detail),
      createTextColumn(t('workbook.code'), 16, row => row.code),
    ],
  };
}
