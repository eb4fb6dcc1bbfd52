import {
  DIAGONAL_FIELDS,
  HEIGHT_FIELDS,
  WIDTH_FIELDS,
} from 'domain/readingFields';
import {html, joinMarkup} from './html';
import {
  ABSENT_VALUE,
  formatClearances,
  formatOptionalLength,
  formatSmallestOpening,
  renderBadge,
} from './parts';

const COPIED_MARK = '*';

// `smallest` and `difference` are keys of the evaluation.
const READING_ROWS = [
  {
    name: 'widths',
    fields: WIDTH_FIELDS,
    smallest: 'width',
    difference: 'widthSpread',
    warningCode: 'widthSpread',
  },
  {
    name: 'heights',
    fields: HEIGHT_FIELDS,
    smallest: 'height',
    difference: 'heightSpread',
    warningCode: 'heightSpread',
  },
  {
    name: 'diagonals',
    fields: DIAGONAL_FIELDS,
    difference: 'diagonalDifference',
    warningCode: 'outOfSquare',
  },
  {name: 'depthAndSill', fields: ['depth', 'sillHeight']},
];

function renderReading(report, opening, field, smallestMm) {
  const mark = opening.copiedFields.includes(field) ? COPIED_MARK : '';
  const text = formatOptionalLength(report, opening[field]) + mark;
  const isSmallest = opening[field] !== null && opening[field] === smallestMm;
  return isSmallest ? html`<b>${text}</b>` : text;
}

function renderDifference(report, evaluation, {difference, warningCode}) {
  const text = formatOptionalLength(report, evaluation[difference]);
  const isWarned = evaluation.warnings.some(({code}) => code === warningCode);
  return isWarned ? renderBadge('warning', text) : text;
}

function renderReadingRow(report, opening, row) {
  const {t} = report;
  const {evaluation} = opening;
  const readings = row.fields.map(field =>
    renderReading(report, opening, field, evaluation[row.smallest]),
  );
  return html`<tr>
    <td>${t(`report.readingRows.${row.name}`)}</td>
    <td>${joinMarkup(readings, ' · ')}</td>
    <td class="number">
      ${row.difference && renderDifference(report, evaluation, row)}
    </td>
  </tr>`;
}

function renderResultRows(report, evaluation) {
  const {t, lengthFormat} = report;
  const {frame} = evaluation;
  const frameText = frame
    ? lengthFormat.formatSizeWithUnit(frame)
    : ABSENT_VALUE;
  return [
    [t('sizes.smallestOpening'), formatSmallestOpening(report, evaluation)],
    [t('report.clearances'), formatClearances(report)],
    [t('sizes.recommendedFrame'), html`<b>${frameText}</b>`],
  ].map(
    ([name, value]) =>
      html`<tr>
        <td>${name}</td>
        <td colspan="2">${value}</td>
      </tr>`,
  );
}

/** The readings, their differences, and the steps to the recommended frame. */
export function renderOpeningCheck(report, opening) {
  const {t, project} = report;
  const copiedNote =
    opening.copiedFields.length > 0 &&
    html`<p class="detail">${COPIED_MARK} ${t('hints.copied.detail')}</p>`;
  return html`<table class="data compact">
      <tr>
        <th style="width: 45%">${t('report.openingCheck')}</th>
        <th>${t('report.readings', {unit: project.units})}</th>
        <th style="width: 18%" class="number">${t('report.difference')}</th>
      </tr>
      ${READING_ROWS.map(row => renderReadingRow(report, opening, row))}
      ${renderResultRows(report, opening.evaluation)}
    </table>
    ${copiedNote}`;
}
