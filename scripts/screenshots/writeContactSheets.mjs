import escapeHtml from 'escape-html';

// Small enough to read each screenshot at its natural size.
const MAX_SHEET_WIDTH = 2460;
const ROWS_PER_SHEET = 2;
const GAP = 16;

function renderSheet(captures, columnCount) {
  const figures = captures.map(
    ({name, image}) => `<figure>
      <figcaption>${escapeHtml(name)}</figcaption>
      <img src="data:image/png;base64,${image.toString('base64')}">
    </figure>`,
  );
  return `<style>
    body {display: inline-grid; grid-template-columns: repeat(${columnCount}, auto);
      gap: ${GAP}px; margin: 0; padding: ${GAP}px; background: #c9ced4}
    figure {margin: 0; font: 600 16px/28px sans-serif}
    img {display: block; border-radius: 12px}
  </style>${figures.join('')}`;
}

/** Writes `<pathPrefix>-<number>.png` through `page`, and resolves to the paths. */
export async function writeContactSheets(page, {captures, width, pathPrefix}) {
  const maxColumnCount = Math.floor(MAX_SHEET_WIDTH / (width + GAP));
  const sheetCount = Math.ceil(
    captures.length / (maxColumnCount * ROWS_PER_SHEET),
  );
  const columnCount = Math.ceil(captures.length / sheetCount / ROWS_PER_SHEET);
  const capturesPerSheet = columnCount * ROWS_PER_SHEET;
  await page.setViewportSize({width: MAX_SHEET_WIDTH + GAP, height: 100});

  const paths = [];
  for (let start = 0; start < captures.length; start += capturesPerSheet) {
    const path = `${pathPrefix}-${paths.length + 1}.png`;
    const sheetCaptures = captures.slice(start, start + capturesPerSheet);
    await page.setContent(renderSheet(sheetCaptures, columnCount));
    await page.locator('body').screenshot({path});
    paths.push(path);
  }
  return paths;
}
