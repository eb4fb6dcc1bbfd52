import {viewDocument} from '@react-native-documents/viewer';

import {documentViewer} from 'services/documentViewer';

jest.mock('@react-native-documents/viewer', () => ({
  errorCodes: {UNABLE_TO_OPEN_FILE_TYPE: 'UNABLE_TO_OPEN_FILE_TYPE'},
  viewDocument: jest.fn(),
}));

const DOCUMENT = {
  path: '/documents/plan 1.pdf',
  mimeType: 'application/pdf',
  title: 'Floor plan',
};

test('opens the document by its encoded file URI', async () => {
  viewDocument.mockResolvedValue(null);
  await documentViewer.viewDocument(DOCUMENT);

  expect(viewDocument).toHaveBeenLastCalledWith({
    uri: 'file:///documents/plan%201.pdf',
    mimeType: 'application/pdf',
    headerTitle: 'Floor plan',
  });
});

test('rejects with noViewer when no app opens the type', async () => {
  viewDocument.mockRejectedValue({code: 'UNABLE_TO_OPEN_FILE_TYPE'});

  await expect(documentViewer.viewDocument(DOCUMENT)).rejects.toMatchObject({
    code: 'noViewer',
  });
});

test('rejects with any other error', async () => {
  viewDocument.mockRejectedValue({code: 'NULL_PRESENTER'});

  await expect(documentViewer.viewDocument(DOCUMENT)).rejects.toEqual({
    code: 'NULL_PRESENTER',
  });
});
