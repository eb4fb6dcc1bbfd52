import {mapWithProgress} from 'jobs/createJob';
import {html, trustMarkup} from './html';
import {renderOpening} from './renderOpening';
import {renderSummary} from './renderSummary';
import {PAGE_MARGIN_STYLE, REPORT_STYLES} from './reportStyles';

const CONTENT_POLICY =
  "default-src 'none'; img-src data:; style-src 'unsafe-inline'";

/**
 * Resolves to the report's HTML. `report` is createReportContext's result with
 * `images` from loadImages.
 */
export async function renderReport(report, job) {
  const {t, language, project, openings} = report;
  const marginStyle = job.services.pdfRenderer.needsCssPageMargin
    ? PAGE_MARGIN_STYLE
    : '';
  const summary = renderSummary(report);
  const openingBlocks = await mapWithProgress(job, openings, opening =>
    renderOpening(report, opening),
  );
  const page = html`<!doctype html>
    <html lang="${language}">
      <head>
        <meta charset="utf-8" />
        <meta
          http-equiv="Content-Security-Policy"
          content="${CONTENT_POLICY}" />
        <title>${project.name} · ${t('report.title')}</title>
        ${trustMarkup(`<style>${marginStyle}${REPORT_STYLES}</style>`)}
      </head>
      <body>
        ${summary} ${openingBlocks}
      </body>
    </html>`;
  return page.source;
}
