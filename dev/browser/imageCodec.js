export function decodeImage(bytes) {
  return createImageBitmap(new Blob([bytes]), {imageOrientation: 'from-image'});
}

/** Draws `image` at the given size. A canvas writes no EXIF data. */
export async function encodeJpeg(image, {width, height, quality}) {
  const canvas = new OffscreenCanvas(width, height);
  const context = canvas.getContext('2d');
  context.imageSmoothingQuality = 'high';
  context.drawImage(image, 0, 0, width, height);
  const blob = await canvas.convertToBlob({
    type: 'image/jpeg',
    quality: quality / 100,
  });
  return new Uint8Array(await blob.arrayBuffer());
}
