import {encodeImage} from '../browser/imageCodec';

const THUMBNAIL_EDGE = 320;
const JPEG_QUALITY = 80;

// Wall colours, lit side first.
const WALL_PALETTES = [
  ['#E9E2D4', '#B9AE9A'],
  ['#D5DEE0', '#96A6AB'],
  ['#E6D5C8', '#B0937F'],
];

// Every shape is in fractions of the image, so one drawing fits any size.
function fillRectangle(context, colors, [x, y, width, height]) {
  const gradient = context.createLinearGradient(x, y, x, y + height);
  colors.forEach((color, index) => gradient.addColorStop(index, color));
  context.fillStyle = gradient;
  context.fillRect(x, y, width, height);
}

function drawView(context, [x, y, width, height]) {
  context.save();
  context.beginPath();
  context.rect(x, y, width, height);
  context.clip();
  fillRectangle(context, ['#7FB4E6', '#E8F3FB'], [x, y, width, height]);
  fillRectangle(context, ['#B5745A', '#93573F'], [0.54, 0.47, 0.2, 0.3]);
  fillRectangle(context, ['#4E5660'], [0.53, 0.43, 0.22, 0.05]);
  ['#6E9B5E', '#557F4B', '#7DA86A', '#4A7243'].forEach((color, index) => {
    context.fillStyle = color;
    context.beginPath();
    context.arc(0.33 + index * 0.1, 0.68 + index * 0.02, 0.1, 0, 2 * Math.PI);
    context.fill();
  });
  context.restore();
}

function drawRoom(context, wallColors) {
  fillRectangle(context, wallColors, [0, 0, 1, 1]);
  fillRectangle(context, ['#00000040', '#00000014'], [0.29, 0.145, 0.42, 0.62]);
  fillRectangle(context, ['#E3E5E6', '#FBFBFA'], [0.3, 0.16, 0.4, 0.6]);
  drawView(context, [0.325, 0.19, 0.16, 0.54]);
  drawView(context, [0.515, 0.19, 0.16, 0.54]);
  fillRectangle(context, ['#B8BDC2', '#7B8288'], [0.496, 0.43, 0.008, 0.08]);
  fillRectangle(context, ['#00000045', '#00000000'], [0.27, 0.79, 0.46, 0.06]);
  fillRectangle(context, ['#FFFFFF', '#D9D8D3'], [0.26, 0.76, 0.48, 0.03]);
  fillRectangle(context, ['#F5F4F0', '#D2D0C8'], [0, 0.95, 1, 0.05]);
}

/** Draws a window seen from inside, as a photo for seedProjects. */
export async function drawPhoto({width, height, paletteIndex}) {
  const canvas = new OffscreenCanvas(width, height);
  const context = canvas.getContext('2d');
  context.scale(width, height);
  drawRoom(context, WALL_PALETTES[paletteIndex % WALL_PALETTES.length]);

  const encodeAtScale = scale =>
    encodeImage(canvas, {
      width: Math.round(width * scale),
      height: Math.round(height * scale),
      quality: JPEG_QUALITY,
    });
  const thumbnailScale = Math.min(1, THUMBNAIL_EDGE / Math.max(width, height));
  return {
    width,
    height,
    bytes: await encodeAtScale(1),
    thumbnailBytes: await encodeAtScale(thumbnailScale),
  };
}
