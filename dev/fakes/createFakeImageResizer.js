/**
 * `decodeImage(bytes)` resolves an upright `{width, height}` image, and
 * `encodeJpeg(image, {width, height, quality})` resolves it as JPEG bytes.
 */
export function createFakeImageResizer({fileSystem, decodeImage, encodeJpeg}) {
  return {
    async resizeImage({path, maxEdge, quality}) {
      if (!Number.isInteger(quality) || quality < 0 || quality > 100) {
        throw new Error(`quality must be an integer in 0..100: ${quality}`);
      }
      const image = await decodeImage(fileSystem.readBytes(path));
      const scale = Math.min(1, maxEdge / Math.max(image.width, image.height));
      const width = Math.max(1, Math.round(image.width * scale));
      const height = Math.max(1, Math.round(image.height * scale));
      const bytes = await encodeJpeg(image, {width, height, quality});
      const outputPath = fileSystem.createTemporaryPath('.jpg');
      await fileSystem.writeBytes(outputPath, bytes);
      return {path: outputPath, width, height, size: bytes.length};
    },
  };
}
