import {act, screen} from '@testing-library/react-native';
import {AttachmentList} from 'components/OpeningMedia/AttachmentList';
import {AppError} from 'domain/AppError';
import {listAttachments} from 'store/attachments/queries';
import {
  createAttachmentSeed,
  pauseNextCall,
  PLAN_DOCUMENT,
  removeStoredFile,
  seedOpening,
} from '../../support/mediaFixtures';
import {renderWithProviders} from '../../support/renderApp';
import {pressControl} from '../../support/userActions';

// The toast animates on a timer, outside act().
jest.useFakeTimers();

const OPENING_WITH_PLAN = {attachments: [createAttachmentSeed()]};

function renderList({services, openingId}, props) {
  return renderWithProviders(
    <AttachmentList
      openingId={openingId}
      ensureOpeningStored={async () => {}}
      {...props}
    />,
    {services},
  );
}

test('lists a picked file with its type and size', async () => {
  const {services} = await renderList(await seedOpening());
  services.documentPicker.queueResult(PLAN_DOCUMENT);
  await pressControl('Add file');
  expect(screen.getByText('Floor plan.pdf')).toBeOnTheScreen();
  expect(screen.getByText('PDF · 13 B')).toBeOnTheScreen();
});

test('stores the opening before it opens the picker', async () => {
  const context = await seedOpening();
  const pickDocument = jest.spyOn(
    context.services.documentPicker,
    'pickDocument',
  );
  await renderList(context, {ensureOpeningStored: () => new Promise(() => {})});
  await pressControl('Add file');
  expect(pickDocument).not.toHaveBeenCalled();
});

test.each([
  [/Only PDF files and images/, {mimeType: 'text/plain'}],
  [/at most 50 MB/, {size: 60_000_000}],
  [/could not be copied/, {content: ''}],
])('refuses a file with the message %s', async (message, values) => {
  const {services} = await renderList(await seedOpening());
  services.documentPicker.queueResult({...PLAN_DOCUMENT, ...values});
  await pressControl('Add file');
  expect(screen.getByText(message)).toBeOnTheScreen();
  expect(services.fileSystem.listFilePaths()).toEqual([]);
});

test('stores nothing when the copy is stopped', async () => {
  const {services} = await renderList(await seedOpening());
  services.documentPicker.queueResult(PLAN_DOCUMENT);
  const resumeCopy = pauseNextCall(services.documentPicker, 'copyToCache');
  await pressControl('Add file');
  await pressControl('Stop copying');
  await act(async () => resumeCopy());
  expect(screen.queryByText('Floor plan.pdf')).toBeNull();
  expect(services.fileSystem.listFilePaths()).toEqual([]);
});

test('opens an attachment in the system viewer', async () => {
  const {services} = await renderList(await seedOpening(OPENING_WITH_PLAN));
  await pressControl(/^Floor plan.pdf/);
  expect(services.documentViewer.viewedDocuments).toMatchObject([
    {title: 'Floor plan.pdf', mimeType: 'application/pdf'},
  ]);
});

test('says when no app can open an attachment', async () => {
  const {services} = await renderList(await seedOpening(OPENING_WITH_PLAN));
  services.documentViewer.queueResult(new AppError('noViewer', 'No viewer'));
  await pressControl(/^Floor plan.pdf/);
  expect(screen.getByText(/No app on this device/)).toBeOnTheScreen();
});

test('deletes an attachment only after confirmation', async () => {
  const {services} = await renderList(await seedOpening(OPENING_WITH_PLAN));
  await pressControl('More actions for Floor plan.pdf');
  await pressControl('Delete');
  expect(services.fileSystem.listFilePaths()).toHaveLength(1);
  await pressControl('Delete');
  expect(services.fileSystem.listFilePaths()).toEqual([]);
});

test('explains a missing file instead of opening it', async () => {
  const context = await seedOpening(OPENING_WITH_PLAN);
  const [{filePath}] = await listAttachments(context.store, context.openingId);
  await removeStoredFile(context.services, filePath);
  await renderList(context);
  await pressControl(/File missing/);
  expect(screen.getByText(/no longer on this device/)).toBeOnTheScreen();
});

test('a read-only list only opens its files', async () => {
  await renderList(await seedOpening(OPENING_WITH_PLAN), {isReadOnly: true});
  expect(screen.getByRole('button')).toHaveTextContent(/^Floor plan.pdf/);
});
