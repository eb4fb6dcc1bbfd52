import {Platform} from 'react-native';
import {generatePDF} from 'react-native-html-to-pdf';

import {pdfRenderer} from 'services/pdfRenderer';

jest.mock('react-native-html-to-pdf', () => ({generatePDF: jest.fn()}));

const REQUEST = {html: '<p>W1</p>', fileName: 'report'};
const FILE_PATH = Platform.select({
  ios: '/private/var/app/tmp/report.pdf',
  android: '/data/user/0/app.mullion/cache/report8412.pdf',
});

beforeEach(() => {
  generatePDF.mockResolvedValue({
    filePath: FILE_PATH,
    numberOfPages: '1',
    base64: '',
  });
});

test('resolves the path that the platform chose', async () => {
  expect(await pdfRenderer.renderPdf(REQUEST)).toBe(FILE_PATH);
});

test('requests white A4 pages in the temporary directory', async () => {
  await pdfRenderer.renderPdf(REQUEST);

  expect(generatePDF).toHaveBeenLastCalledWith({
    ...REQUEST,
    width: 595,
    height: 842,
    padding: 36,
    bgColor: '#FFFFFF',
  });
});

test('needs a CSS page margin on Android only', () => {
  expect(pdfRenderer.needsCssPageMargin).toBe(
    Platform.select({ios: false, android: true}),
  );
});

test('rejects when the conversion fails', async () => {
  generatePDF.mockRejectedValue({code: 'PDF_CONVERSION_TIMEOUT'});

  await expect(pdfRenderer.renderPdf(REQUEST)).rejects.toEqual({
    code: 'PDF_CONVERSION_TIMEOUT',
  });
});
