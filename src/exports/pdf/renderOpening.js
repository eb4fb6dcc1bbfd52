import {describeOpening} from 'localization/describeOpening';
import {describeOperation} from 'localization/describeOperation';
import {describeWarning} from 'localization/describeWarning';
import {html, renderLines} from './html';
import {WARNING_ICON} from './icons';
import {renderOrderSize, renderRecoveredTag} from './parts';
import {renderColumnDrawing} from './renderDrawings';
import {renderOpeningCheck} from './renderOpeningCheck';
import {renderPhotos} from './renderPhotos';
import {renderWindowSet} from './renderWindowSet';

function renderHeading(report, opening) {
  const {t} = report;
  const sizeName = opening.windowSet
    ? 'report.setToOrder'
    : 'report.sizeToOrder';
  return html`<table class="heading">
    <tr>
      <td>
        <h3>${opening.label}</h3>
        <span class="muted">${describeOpening(t, opening)}</span>
        ${renderRecoveredTag(report, opening)}
      </td>
      <td class="number">
        <span class="muted">${t(sizeName)}</span>
        ${renderOrderSize(report, opening.evaluation)}
      </td>
    </tr>
  </table>`;
}

function renderWarning({t}, warning) {
  const {title, detail} = describeWarning(t, warning);
  const tone = warning.code === 'frameTooSmall' ? 'error' : 'warning';
  return html`<div class="notice ${tone}">
    ${WARNING_ICON} <b>${title}</b>
    <div>${detail}</div>
  </div>`;
}

function renderNamedText(name, content) {
  return (
    content && html`<p class="block"><b class="name">${name}</b> ${content}</p>`
  );
}

function renderOverview(report, opening) {
  const {t} = report;
  return html`<div class="unbroken">
    ${renderHeading(report, opening)}
    <table class="columns">
      <tr>
        <td class="drawing">
          ${renderColumnDrawing(report, opening)}
          <p class="operation">${describeOperation(t, opening)}</p>
        </td>
        <td>
          ${renderOpeningCheck(report, opening)}
          ${opening.evaluation.warnings.map(warning =>
            renderWarning(report, warning),
          )}
        </td>
      </tr>
    </table>
  </div>`;
}

function renderDetails(report, opening) {
  const {t} = report;
  const attachmentNames = opening.attachments.map(({name}) => name).join(', ');
  return [
    opening.windowSet && renderWindowSet(report, opening),
    renderNamedText(t('report.notes'), renderLines(opening.notes)),
    renderNamedText(t('report.attachments'), attachmentNames),
    renderPhotos(report, opening),
  ];
}

export function renderOpening(report, opening) {
  return html`<div class="opening">
    ${renderOverview(report, opening)} ${renderDetails(report, opening)}
  </div>`;
}
