import {convertLength} from 'localization/formatLength';

// A column is `{header, width, numberFormat, getValue(row)}`; widths are in characters.

// With Excel's text format, "=1+1" stays text even after the cell is edited.
const TEXT_FORMAT = '@';
const NUMBER_WIDTH = 14;

export function createTextColumn(header, width, getValue) {
  return {header, width, numberFormat: TEXT_FORMAT, getValue};
}

export function createCountColumn(header, getValue) {
  return {header, width: NUMBER_WIDTH, numberFormat: '0', getValue};
}

/** `getLengthMm(row)` returns millimetres, and the cell holds the project's unit. */
export function createLengthColumn({t, project: {units}}, name, getLengthMm) {
  return {
    header: t('workbook.headerWithUnit', {name, unit: units}),
    width: NUMBER_WIDTH,
    numberFormat: units === 'cm' ? '0.0' : '0',
    getValue(row) {
      const lengthMm = getLengthMm(row) ?? null;
      return lengthMm === null ? null : convertLength(lengthMm, units);
    },
  };
}

/** Returns the columns that identify the opening of a row. */
export function createOpeningKeyColumns({t}) {
  return [
    {
      ...createCountColumn(t('workbook.position'), row => row.openingIndex + 1),
      width: 8,
    },
    createTextColumn(t('report.label'), 14, row => row.opening.label),
  ];
}

/** `getItem(row)` returns an opening or a set element. */
export function createOperationColumns({t}, getItem) {
  const createColumn = (field, group) =>
    createTextColumn(t(`operationPicker.${field}`), 16, row => {
      const value = getItem(row)[field];
      return value && t(`operationPicker.${group}.${value}`);
    });
  return [
    createColumn('operation', 'operations'),
    createColumn('hingeSide', 'hingeSides'),
    createColumn('direction', 'directions'),
  ];
}
