import {
  createCountColumn,
  createLengthColumn,
  createOpeningKeyColumns,
  createOperationColumns,
  createTextColumn,
} from './columns';

export function createElementSheet(report) {
  const {t, openings} = report;
  return {
    name: t('workbook.sheets.elements'),
    rows: openings.flatMap((opening, openingIndex) =>
      (opening.windowSet?.elements ?? []).map((element, elementIndex) => ({
        opening,
        openingIndex,
        element,
        elementIndex,
      })),
    ),
    columns: [
      ...createOpeningKeyColumns(report),
      createTextColumn(t('report.set'), 22, row => row.opening.windowSet.name),
      createCountColumn(t('report.element'), row => row.elementIndex + 1),
      createTextColumn(t('report.type'), 14, ({element}) =>
        t(`elementKinds.${element.kind}`),
      ),
      createLengthColumn(report, t('workbook.width'), row => row.element.width),
      createLengthColumn(
        report,
        t('workbook.height'),
        row => row.element.height,
      ),
      createLengthColumn(
        report,
        t('report.bottomOffset'),
        row => row.element.bottomOffset,
      ),
      ...createOperationColumns(report, ({element}) => element),
    ],
  };
}
