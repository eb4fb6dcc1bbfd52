/** `printHtml(html)` resolves the bytes of a PDF. */
export function createFakePdfRenderer({fileSystem, printHtml}) {
  let isRendering = false;

  return {
    needsCssPageMargin: true,

    async renderPdf({html, fileName}) {
      // Both rejections are those of react-native-html-to-pdf on Android.
      if (fileName.length < 3 || fileName.includes('/')) {
        throw new Error(`INVALID_FILENAME: ${fileName}`);
      }
      if (isRendering) {
        throw new Error('CONVERSION_IN_PROGRESS');
      }
      isRendering = true;
      try {
        const path = fileSystem.createTemporaryPath(`-${fileName}.pdf`);
        await fileSystem.writeBytes(path, await printHtml(html));
        return path;
      } finally {
        isRendering = false;
      }
    },
  };
}
