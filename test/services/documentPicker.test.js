import {keepLocalCopy, pick} from '@react-native-documents/picker';
import {Platform} from 'react-native';

import {documentPicker} from 'services/documentPicker';

// The library's own constants stay in use. Only its native calls are replaced.
jest.mock('react-native/Libraries/TurboModule/TurboModuleRegistry', () => ({
  ...jest.requireActual(
    'react-native/Libraries/TurboModule/TurboModuleRegistry',
  ),
  getEnforcing: () => ({}),
}));
jest.mock('@react-native-documents/picker', () => ({
  ...jest.requireActual('@react-native-documents/picker'),
  keepLocalCopy: jest.fn(),
  pick: jest.fn(),
}));

const URI = Platform.select({
  ios: 'file:///private/var/app/tmp/Inbox/Floor%20plan.pdf',
  android: 'content://com.android.providers.downloads.documents/document/42',
});

const pickAttachment = () => documentPicker.pickDocument({kind: 'attachment'});

describe('pickDocument', () => {
  test('resolves the picked document', async () => {
    pick.mockResolvedValue([
      {uri: URI, name: 'Floor plan.pdf', type: 'application/pdf', size: 412},
    ]);

    expect(await pickAttachment()).toEqual({
      uri: URI,
      name: 'Floor plan.pdf',
      mimeType: 'application/pdf',
      size: 412,
    });
  });

  test('resolves null for each value that the provider omits', async () => {
    pick.mockResolvedValue([{uri: URI, error: 'Could not read metadata'}]);

    expect(await pickAttachment()).toEqual({
      uri: URI,
      name: null,
      mimeType: null,
      size: null,
    });
  });

  test.each(
    Platform.select({
      ios: [
        ['attachment', ['com.adobe.pdf', 'public.image']],
        ['import', ['public.zip-archive', 'public.json']],
      ],
      android: [
        ['attachment', ['application/pdf', 'image/*']],
        [
          'import',
          [
            'application/zip',
            'application/json',
            'application/octet-stream',
            'application/x-zip-compressed',
          ],
        ],
      ],
    }),
  )('filters kind %s by %j', async (kind, expectedTypes) => {
    pick.mockResolvedValue([{uri: URI}]);
    await documentPicker.pickDocument({kind});

    expect(pick).toHaveBeenLastCalledWith({type: expectedTypes});
  });

  test('resolves null on cancel', async () => {
    pick.mockRejectedValue({code: 'OPERATION_CANCELED'});

    expect(await pickAttachment()).toBeNull();
  });

  test('rejects with any other error', async () => {
    pick.mockRejectedValue({code: 'NULL_PRESENTER'});

    await expect(pickAttachment()).rejects.toEqual({code: 'NULL_PRESENTER'});
  });
});

describe('copyToCache', () => {
  beforeEach(() => {
    keepLocalCopy.mockResolvedValue([
      {status: 'success', localUri: 'file:///app%20cache/3F2A/document'},
    ]);
  });

  test('resolves the decoded path and its directory', async () => {
    expect(await documentPicker.copyToCache({uri: URI})).toEqual({
      path: '/app cache/3F2A/document',
      directory: '/app cache/3F2A',
    });
  });

  test('does not name the copy after the picked document', async () => {
    await documentPicker.copyToCache({uri: URI, name: 'Flat 4/B.pdf'});

    expect(keepLocalCopy).toHaveBeenLastCalledWith({
      files: [{uri: URI, fileName: 'document'}],
      destination: 'cachesDirectory',
    });
  });

  test('rejects with copyFailed when the library resolves an error', async () => {
    keepLocalCopy.mockResolvedValue([
      {status: 'error', sourceUri: URI, copyError: 'No data was copied'},
    ]);

    await expect(documentPicker.copyToCache({uri: URI})).rejects.toMatchObject({
      code: 'copyFailed',
    });
  });
});
