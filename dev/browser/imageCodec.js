export function decodeImage(bytes) {
  return createImageBitmap(new Blob([bytes]), {imageOrientation: 'from-image'});
}

/** Draws `image` at the given size. A canvas writes no EXIF data. */
export async function encodeImage(
  image,
  {width, height, quality, format = 'jpeg'},
) {
  const canvas = new OffscreenCanvas(width, height);
  const context = canvas.getContext('2d');
  context.imageSmoothingQuality = 'high';
  context.drawImage(image, 0, 0, width, height);
  const blob = await canvas.convertToBlob({
    type: `image/${format}`,
    quality: quality / 100,
  });
  return new Uint8Array(await blob.arrayBuffer());
}
