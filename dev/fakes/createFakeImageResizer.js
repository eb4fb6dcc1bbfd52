/**
 * `decodeImage(bytes)` resolves an upright `{width, height}` image, and
 * `encodeImage(image, {width, height, quality, format})` resolves its bytes.
 */
export function createFakeImageResizer({fileSystem, decodeImage, encodeImage}) {
  return {
    async resizeImage({path, maxEdge, quality, format = 'jpeg'}) {
      if (!Number.isInteger(quality) || quality < 0 || quality > 100) {
        throw new Error(`quality must be an integer in 0..100: ${quality}`);
      }
      const image = await decodeImage(fileSystem.readBytes(path));
      const scale = Math.min(1, maxEdge / Math.max(image.width, image.height));
      const width = Math.max(1, Math.round(image.width * scale));
      const height = Math.max(1, Math.round(image.height * scale));
      const bytes = await encodeImage(image, {width, height, quality, format});
      const outputPath = fileSystem.createTemporaryPath(
        format === 'png' ? '.png' : '.jpg',
      );
      await fileSystem.writeBytes(outputPath, bytes);
      return {path: outputPath, width, height, size: bytes.length};
    },
  };
}
