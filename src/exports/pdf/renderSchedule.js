import {describeOperation} from 'localization/describeOperation';
import {html} from './html';
import {
  formatSmallestOpening,
  renderBadge,
  renderOrderSize,
  renderRecoveredTag,
} from './parts';

function renderCheckBadge({t}, {hasError, warnings}) {
  if (hasError) {
    return renderBadge('error', t('sizes.error'));
  }
  return warnings.length > 0
    ? renderBadge('warning', warnings.length)
    : renderBadge('success', t('sizes.ok'));
}

function renderRow(report, opening) {
  const {t, lengthFormat} = report;
  const {evaluation, windowSet, copiedFields} = opening;
  const setText =
    windowSet && t('report.setOf', {count: windowSet.elements.length});
  const frameText =
    windowSet &&
    evaluation.frame &&
    t('report.frameSize', {size: lengthFormat.formatSize(evaluation.frame)});
  const copiedText =
    copiedFields.length > 0 &&
    t('report.copiedCount', {count: copiedFields.length});
  return html`<tr>
    <td><b>${opening.label}</b></td>
    <td>
      ${t(`openingTypes.${opening.type}`)}
      ${renderRecoveredTag(report, opening)}
      <div class="detail">${setText ?? describeOperation(t, opening)}</div>
    </td>
    <td>${[opening.room, opening.floor].filter(Boolean).join(', ')}</td>
    <td class="number">${formatSmallestOpening(report, evaluation)}</td>
    <td class="number">
      ${renderOrderSize(report, evaluation)}
      <div class="detail">${frameText}</div>
    </td>
    <td class="check">
      ${renderCheckBadge(report, evaluation)}
      <div class="detail">${copiedText}</div>
    </td>
  </tr>`;
}

export function renderSchedule(report) {
  const {t, openings, project} = report;
  if (openings.length === 0) {
    return html`<div class="empty">${t('report.noOpenings')}</div>`;
  }
  return html`<h2>${t('report.schedule')}</h2>
    <p class="lead">${t('report.sizeNote', {unit: project.units})}</p>
    <table class="data schedule">
      <thead>
        <tr>
          <th class="label">${t('report.label')}</th>
          <th>${t('report.type')}</th>
          <th style="width: 15%">${t('report.roomAndFloor')}</th>
          <th style="width: 15%" class="number">
            ${t('sizes.smallestOpening')}
          </th>
          <th style="width: 19%" class="number">${t('report.sizeToOrder')}</th>
          <th style="width: 12%" class="check">${t('report.check')}</th>
        </tr>
      </thead>
      <tbody>
        ${openings.map(opening => renderRow(report, opening))}
      </tbody>
    </table>`;
}
