import {describeWarning} from 'localization/describeWarning';
import {describeUnavailableFile} from '../describeUnavailableFile';
import {listUnavailableFiles} from '../snapshot/listFiles';
import {html, renderLines} from './html';
import {renderSection} from './parts';
import {renderHeader} from './renderHeader';
import {renderLegend} from './renderLegend';
import {renderSchedule} from './renderSchedule';

const MAX_SHORT_LABEL_LENGTH = 5;

function renderWarnings({t, openings}) {
  const rows = openings.flatMap(({label, evaluation}) =>
    evaluation.warnings.map(warning => {
      const {title, detail} = describeWarning(t, warning);
      return html`<div class="unbroken">
        <table class="data">
          <tr>
            <td class="label"><b>${label}</b></td>
            <td style="width: 30%" class="strong">${title}</td>
            <td class="muted">${detail}</td>
          </tr>
        </table>
      </div>`;
    }),
  );
  return renderSection(t('report.warnings'), rows);
}

function renderNotes({t, project}) {
  const blocks = project.notes
    ? [html`<p>${renderLines(project.notes)}</p>`]
    : [];
  return renderSection(t('report.notes'), blocks);
}

function renderOmittedFiles(report) {
  const {t, images} = report;
  const texts = [
    ...listUnavailableFiles(report),
    ...images.unreadableFiles,
  ].map(file => describeUnavailableFile(t, file));
  if (images.omittedCount > 0) {
    texts.unshift(t('report.photosOnlyInZip', {count: images.omittedCount}));
  }
  return renderSection(
    t('report.unavailableFiles.title'),
    texts.map(text => html`<p>${text}</p>`),
  );
}

export function renderSummary(report) {
  const hasLongLabels = report.openings.some(
    ({label}) => label.length > MAX_SHORT_LABEL_LENGTH,
  );
  const sections = [
    renderHeader(report),
    renderSchedule(report),
    renderWarnings(report),
    renderNotes(report),
    renderOmittedFiles(report),
    renderLegend(report),
  ];
  return html`<div class="${hasLongLabels && 'long-labels'}">${sections}</div>`;
}
