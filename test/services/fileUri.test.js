import {convertPathToUri, convertUriToPath} from 'services/fileUri';

const PATH = '/cache/Łódź #4? 100%.pdf';
const URI = 'file:///cache/%C5%81%C3%B3d%C5%BA%20%234%3F%20100%25.pdf';

test('encodes every reserved character of a path except the separators', () => {
  expect(convertPathToUri(PATH)).toBe(URI);
});

test('decodes a URI to a path without a scheme', () => {
  expect(convertUriToPath(URI)).toBe(PATH);
});
