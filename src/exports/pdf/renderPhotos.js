import {buildPhotoLines} from 'domain/drawing/buildPhotoLines';
import {fitSize} from 'domain/fitSize';
import {describeDimensionLine} from 'localization/describeDimensionLine';
import {html} from './html';
import {PAGE_WIDTH_PX, renderDrawing} from './parts';

const PHOTO_BOX = {width: 222, height: 184};
// Larger, so that the labels of dimension lines stay legible.
const ANNOTATED_PHOTO_BOX = {width: 338, height: 300};
// A narrow photo still leaves room for its caption.
const MIN_FIGURE_WIDTH_PX = 120;
const FIGURE_GAP_PX = 10;
const LABEL_FONT_SIZE = 11;

const toPercentage = (part, whole) => ((100 * part) / whole).toFixed(2);

function layOutFigure(photo) {
  const box = photo.dimensionLines.length > 0 ? ANNOTATED_PHOTO_BOX : PHOTO_BOX;
  const size = fitSize(photo, box);
  const outerWidth = Math.max(size.width, MIN_FIGURE_WIDTH_PX) + FIGURE_GAP_PX;
  return {photo, size, outerWidth};
}

function groupIntoRows(figures) {
  const rows = [];
  let freeWidth = 0;
  for (const figure of figures) {
    if (figure.outerWidth > freeWidth) {
      rows.push([]);
      freeWidth = PAGE_WIDTH_PX;
    }
    rows[rows.length - 1].push(figure);
    freeWidth -= figure.outerWidth;
  }
  return rows;
}

function renderDimensionLines({t, lengthFormat}, opening, {photo, size}) {
  const lines = photo.dimensionLines.map(line => ({
    ...line,
    label: describeDimensionLine(t, line, {
      readings: opening,
      formatLength: lengthFormat.formatLengthWithUnit,
    }),
  }));
  return (
    lines.length > 0 &&
    renderDrawing(buildPhotoLines({...size, lines, fontSize: LABEL_FONT_SIZE}))
  );
}

function renderFigure(report, opening, figure) {
  const {photo, size, outerWidth} = figure;
  // The label is repeated because the photos can continue on the next page.
  const name = report.t('report.photoName', {
    label: opening.label,
    number: opening.photos.indexOf(photo) + 1,
  });
  const figureWidth = toPercentage(outerWidth, PAGE_WIDTH_PX);
  const photoWidth = toPercentage(size.width, outerWidth);
  return html`<div class="figure" style="width: ${figureWidth}%">
    <div class="photo" style="width: ${photoWidth}%">
      <img src="${report.images.photoUris.get(photo.id)}" />
      ${renderDimensionLines(report, opening, figure)}
    </div>
    <div class="caption"><b>${name}</b> ${photo.caption}</div>
  </div>`;
}

/** Each row is a plain block, which both print engines keep on one page. */
export function renderPhotos(report, opening) {
  const figures = opening.photos
    .filter(photo => report.images.photoUris.has(photo.id))
    .map(layOutFigure);
  return groupIntoRows(figures).map(
    row =>
      html`<div class="unbroken block photos">
        ${row.map(figure => renderFigure(report, opening, figure))}
      </div>`,
  );
}
