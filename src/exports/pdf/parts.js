import {writeSvg} from 'domain/drawing/writeSvg';
import {PRINT_PALETTE} from 'theme/drawingPalettes';
import {html, trustMarkup} from './html';
import {CHECK_ICON, WARNING_ICON} from './icons';

// A4 less the margins, in CSS pixels. iOS lays the page out slightly narrower,
// so the markup gives widths as percentages.
export const PAGE_WIDTH_PX = 697;
export const ABSENT_VALUE = '–';

export function renderDrawing(drawing) {
  return trustMarkup(writeSvg(drawing, PRINT_PALETTE));
}

/** `tone` is 'success', 'warning' or 'error'. The icon tells them apart in grey. */
export function renderBadge(tone, text) {
  const icon = tone === 'success' ? CHECK_ICON : WARNING_ICON;
  return html`<span class="badge ${tone}">${icon} ${text}</span>`;
}

export function renderRecoveredTag({t}, {isRecovered}) {
  return isRecovered && html`<span class="tag">${t('sizes.recovered')}</span>`;
}

/** Returns the size to order with its unit, or the reason that there is none. */
export function renderOrderSize({t, lengthFormat}, {orderSize, hasError}) {
  if (!orderSize) {
    const reason = hasError ? 'warnings.frameTooSmall.title' : 'sizes.noSize';
    return html`<span class="no-size">${t(reason)}</span>`;
  }
  const size = lengthFormat.formatSize(orderSize);
  const unit = html`<span class="unit">${lengthFormat.units}</span>`;
  return html`<span class="size">${size} ${unit}</span>`;
}

export function formatOptionalLength({lengthFormat}, lengthMm) {
  return lengthMm === null ? ABSENT_VALUE : lengthFormat.formatLength(lengthMm);
}

export function formatSmallestOpening(report, {width, height}) {
  return [width, height]
    .map(lengthMm => formatOptionalLength(report, lengthMm))
    .join(' × ');
}

export function formatClearances({lengthFormat, project}) {
  return [project.gapSide, project.gapTop, project.gapBottom]
    .map(lengthFormat.formatLength)
    .join(' / ');
}

/** Keeps `title` with the first block: WebKit ignores `page-break-after: avoid`. */
export function renderSection(title, [firstBlock, ...otherBlocks]) {
  return (
    firstBlock &&
    html`<div class="unbroken">
        <h2>${title}</h2>
        ${firstBlock}
      </div>
      ${otherBlocks}`
  );
}
