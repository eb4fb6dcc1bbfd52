import {buildFrameDrawing} from 'domain/drawing/buildFrameDrawing';
import {buildSetDrawing} from 'domain/drawing/buildSetDrawing';
import {html} from './html';
import {PAGE_WIDTH_PX, renderDrawing} from './parts';

const COLUMN_CANVAS = {width: 292, height: 214};
const COLUMN_SET_CANVAS = {width: 292, height: 240};
const PAGE_CANVAS = {width: PAGE_WIDTH_PX, height: 250};
const MAX_COLUMN_ELEMENT_COUNT = 4;

const needsPageWidth = windowSet =>
  windowSet.elements.length > MAX_COLUMN_ELEMENT_COUNT;

function renderSetDrawing({lengthFormat}, {windowSet, evaluation}, canvas) {
  return renderDrawing(
    buildSetDrawing({
      ...canvas,
      elements: windowSet.elements,
      frameSize: evaluation.frame,
      formatLength: lengthFormat.formatLength,
    }),
  );
}

function renderFrameDrawing({t, lengthFormat, project}, opening) {
  const {evaluation} = opening;
  if (!evaluation.frame) {
    return html`<div class="no-drawing">${t('report.noDrawing')}</div>`;
  }
  return renderDrawing(
    buildFrameDrawing({
      ...COLUMN_CANVAS,
      openingSize: {width: evaluation.width, height: evaluation.height},
      frameSize: evaluation.frame,
      clearances: project,
      // The elements of a set have their own symbols.
      opening: opening.windowSet ? {} : opening,
      formatLength: lengthFormat.formatLength,
      formatLabel: (name, length) => t(`drawing.${name}`, {length}),
    }),
  );
}

/** The drawing beside the readings: the set if it fits there, else the frame. */
export function renderColumnDrawing(report, opening) {
  return opening.windowSet && !needsPageWidth(opening.windowSet)
    ? renderSetDrawing(report, opening, COLUMN_SET_CANVAS)
    : renderFrameDrawing(report, opening);
}

/** The drawing of a set that is too wide for the column, or false. */
export function renderWideSetDrawing(report, opening) {
  return (
    needsPageWidth(opening.windowSet) &&
    renderSetDrawing(report, opening, PAGE_CANVAS)
  );
}
