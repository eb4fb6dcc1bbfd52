import {render, screen} from '@testing-library/react-native';
import {App} from '../src/App';
import {createTestServices} from './support/createTestServices';

// Jest calls a factory when its module is first evaluated. A call during the
// imports above would throw, because `mockEvaluatedNames` is not yet assigned.
const mockEvaluatedNames = [];
function mockLibrary(name) {
  mockEvaluatedNames.push(name);
  return {TextDecoder};
}
jest.mock('@exodus/bytes/base64.js', () => mockLibrary('base64'));
jest.mock('@exodus/bytes/encoding-lite.js', () => mockLibrary('encoding'));
jest.mock('crc-32', () => mockLibrary('crc-32'));
jest.mock('exceljs/dist/exceljs.bare.min.js', () => mockLibrary('exceljs'));
jest.mock('fast-xml-parser', () => ({
  ...mockLibrary('fast-xml-parser'),
  XMLBuilder: class {},
}));
jest.mock('jszip', () => mockLibrary('jszip'));
jest.mock('pako/lib/inflate.js', () => mockLibrary('pako'));
jest.mock('unzipit', () => mockLibrary('unzipit'));

test('the export and import libraries are evaluated on first use, not at start-up', async () => {
  render(<App services={createTestServices()} />);
  await screen.findAllByRole('button', {name: 'Import project'});

  expect(mockEvaluatedNames).toEqual([]);

  await import('exports/zip/writeZip');
  await import('imports/importDocument');

  expect(mockEvaluatedNames.sort()).toEqual([
    'base64',
    'crc-32',
    'encoding',
    'exceljs',
    'fast-xml-parser',
    'jszip',
    'pako',
    'unzipit',
  ]);
});
