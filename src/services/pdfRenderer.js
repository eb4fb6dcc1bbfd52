import {Platform} from 'react-native';

import {lightColors} from 'theme/colors';

const A4_WIDTH_PT = 595;
const A4_HEIGHT_PT = 842;
const PAGE_MARGIN_PT = 36;
// Without bgColor, iOS paints every page beige. The format must be #RRGGBB.
const PAGE_COLOR = lightColors.surface;

export const pdfRenderer = {
  // Android ignores the `padding` option.
  needsCssPageMargin: Platform.OS === 'android',

  async renderPdf({html, fileName}) {
    // Required on first use, so that start-up does not evaluate the library.
    const {generatePDF} = require('react-native-html-to-pdf');
    const {filePath} = await generatePDF({
      html,
      fileName,
      width: A4_WIDTH_PT,
      height: A4_HEIGHT_PT,
      padding: PAGE_MARGIN_PT,
      bgColor: PAGE_COLOR,
    });
    return filePath;
  },
};
