import {formatDateTime} from 'localization/formatDate';
import {countOpenings} from '../countOpenings';
import {html, joinMarkup, renderLines} from './html';
import {APP_MARK} from './icons';
import {formatClearances, renderRecoveredTag} from './parts';

function renderTitle(report) {
  const {t, project, company, images} = report;
  const hasCompanyText = Boolean(company.companyName ?? company.contactDetails);
  return html`<table class="title">
    <tr>
      <td>
        <div class="eyebrow">${t('report.title')}</div>
        <h1>${project.name} ${renderRecoveredTag(report, project)}</h1>
      </td>
      <td class="company ${hasCompanyText && 'wide'}">
        ${images.logoUri && html`<img class="logo" src="${images.logoUri}" />`}
        ${!images.logoUri && !hasCompanyText && APP_MARK}
        <div class="strong">${company.companyName}</div>
        <div class="muted">${renderLines(company.contactDetails)}</div>
      </td>
    </tr>
  </table>`;
}

function renderFacts({t, project, company, exportedAt, language}) {
  const facts = [
    [t('report.client'), project.client],
    [t('report.site'), project.site],
    [t('report.context'), t(`contexts.${project.context}`)],
    [t('report.surveyor'), company.surveyorName],
    [t('report.date'), formatDateTime(exportedAt, language)],
  ].filter(([, value]) => value !== null);
  return html`<table class="facts">
    <tr>
      ${facts.map(
        ([name, value]) =>
          html`<td>
            <div class="muted">${name}</div>
            <div class="strong">${renderLines(value)}</div>
          </td>`,
      )}
    </tr>
  </table>`;
}

function renderTotals(report) {
  const {t, openings, project} = report;
  const {openingCount, setCount, warnedCount} = countOpenings(openings);
  const totals = [
    [openingCount, t('report.totals.openings', {count: openingCount})],
    [setCount, t('report.totals.sets', {count: setCount})],
    [warnedCount, t('report.totals.withWarnings')],
    [
      `${formatClearances(report)} ${project.units}`,
      t('report.totals.clearances'),
    ],
  ];
  const tiles = totals.map(
    ([value, name]) =>
      html`<td class="tile">
        <div class="total">${value}</div>
        <div class="muted">${name}</div>
      </td>`,
  );
  return html`<table class="totals">
    <tr>
      ${joinMarkup(tiles, html`<td class="gap"></td>`)}
    </tr>
  </table>`;
}

export function renderHeader(report) {
  return [renderTitle(report), renderFacts(report), renderTotals(report)];
}
