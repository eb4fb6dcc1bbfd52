import {
  LEGEND_SAMPLES,
  buildSymbolSample,
} from 'domain/drawing/buildSymbolSample';
import {html} from './html';
import {renderDrawing, renderSection} from './parts';

const SAMPLE_SIZE = {width: 34, height: 42};

function hasOperation(opening) {
  const items = [opening, ...(opening.windowSet?.elements ?? [])];
  return items.some(item => item.operation !== null);
}

/** Explains the opening symbols, if the report has any. */
export function renderLegend({t, openings}) {
  if (!openings.some(hasOperation)) {
    return null;
  }
  const samples = LEGEND_SAMPLES.map(
    sample =>
      html`<td>
        ${renderDrawing(buildSymbolSample({...SAMPLE_SIZE, ...sample}))}
        <div>${t(`drawing.legend.${sample.name}`)}</div>
      </td>`,
  );
  return renderSection(t('drawing.legend.title'), [
    html`<p class="lead">${t('drawing.legend.note')}</p>
      <table class="legend">
        <tr>
          ${samples}
        </tr>
      </table>`,
  ]);
}
