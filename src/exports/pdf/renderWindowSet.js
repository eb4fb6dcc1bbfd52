import {describeOperation} from 'localization/describeOperation';
import {html} from './html';
import {ABSENT_VALUE, renderBadge} from './parts';
import {renderWideSetDrawing} from './renderDrawings';

function renderElementRow({t, lengthFormat}, element, index) {
  return html`<tr>
    <td><b>${index + 1}</b> ${t(`elementKinds.${element.kind}`)}</td>
    <td>${describeOperation(t, element) ?? ABSENT_VALUE}</td>
    <td class="number">${lengthFormat.formatSizeWithUnit(element)}</td>
    <td class="number">
      ${lengthFormat.formatLengthWithUnit(element.bottomOffset)}
    </td>
  </tr>`;
}

function renderFitBadge({t}, {spare, warnings}) {
  if (!spare) {
    return null;
  }
  return warnings.length > 0
    ? renderBadge('warning', t('report.setTooLarge'))
    : renderBadge('success', t('report.setFits'));
}

export function renderWindowSet(report, opening) {
  const {t, lengthFormat} = report;
  const {windowSet, evaluation} = opening;
  return html`<div class="unbroken block">
    <div class="drawing">${renderWideSetDrawing(report, opening)}</div>
    <table class="data compact">
      <tr>
        <th style="width: 26%">${windowSet.name}</th>
        <th>${t('operationPicker.operation')}</th>
        <th style="width: 19%" class="number">${t('report.size')}</th>
        <th style="width: 17%" class="number">${t('report.bottomOffset')}</th>
      </tr>
      ${windowSet.elements.map((element, index) =>
        renderElementRow(report, element, index),
      )}
      <tr>
        <td colspan="2"><b>${t('sizes.setSize')}</b></td>
        <td class="number">
          <b>${lengthFormat.formatSizeWithUnit(evaluation.set.size)}</b>
        </td>
        <td class="number">${renderFitBadge(report, evaluation.set)}</td>
      </tr>
    </table>
  </div>`;
}
