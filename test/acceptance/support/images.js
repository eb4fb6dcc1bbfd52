// An APP1 segment with one EXIF entry: Orientation = 6, "rotate 90° clockwise".
const ROTATION_SEGMENT = Buffer.from(
  'ffe10022457869660000' +
    '4d4d002a00000008' +
    '0001011200030000000100060000' +
    '00000000',
  'hex',
);
const JPEG_MARKER_LENGTH = 2;

/** Resolves a file whose left half is red. The rest is transparent, or black in a JPEG. */
export async function createImageFile(
  page,
  {width, height, mimeType = 'image/jpeg'},
) {
  const dataUrl = await page.evaluate(
    options => {
      const canvas = document.createElement('canvas');
      canvas.width = options.width;
      canvas.height = options.height;
      const context = canvas.getContext('2d');
      context.fillStyle = 'red';
      context.fillRect(0, 0, canvas.width / 2, canvas.height);
      return canvas.toDataURL(options.mimeType);
    },
    {width, height, mimeType},
  );
  const buffer = Buffer.from(dataUrl.split(',')[1], 'base64');
  return {name: mimeType.replace('/', '.'), mimeType, buffer};
}

export function addExifRotation(jpegFile) {
  const buffer = Buffer.concat([
    jpegFile.buffer.subarray(0, JPEG_MARKER_LENGTH),
    ROTATION_SEGMENT,
    jpegFile.buffer.subarray(JPEG_MARKER_LENGTH),
  ]);
  return {...jpegFile, buffer};
}

/** Resolves the bytes of the stored file at `relativePath`. */
export async function readStoredFile(page, relativePath) {
  const base64 = await page.evaluate(path => {
    const {fileSystem} = window.mullion.services;
    return fileSystem.readFile(
      `${fileSystem.documentsDirectory}/${path}`,
      'base64',
    );
  }, relativePath);
  return Buffer.from(base64, 'base64');
}

/** Resolves a stored image's size, and the colour of its top right pixel. */
export function inspectStoredImage(page, relativePath) {
  return page.evaluate(async path => {
    const {fileSystem} = window.mullion.services;
    const bytes = fileSystem.readBytes(
      `${fileSystem.documentsDirectory}/${path}`,
    );
    const bitmap = await createImageBitmap(new Blob([bytes]));
    const {width, height} = bitmap;
    const context = new OffscreenCanvas(width, height).getContext('2d');
    context.drawImage(bitmap, 0, 0);
    const [red, , , alpha] = context.getImageData(width - 1, 0, 1, 1).data;
    return {width, height, topRight: {isRed: red > 200, alpha}};
  }, relativePath);
}
