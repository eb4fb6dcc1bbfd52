import {act, screen, within} from '@testing-library/react-native';
import {ROUTES} from 'navigation/routes';
import {getSettings} from 'store/settings/queries';
import {pauseNextCall} from '../../support/mediaFixtures';
import {renderRoute} from '../../support/renderApp';
import {enterText, pressControl} from '../../support/userActions';

// The toast animates on a timer, outside act().
jest.useFakeTimers();

const renderProfile = () => renderRoute(ROUTES.CompanyProfile);

async function pickLogo(services, image = {width: 1200, height: 400}) {
  services.imagePicker.queueResult([image]);
  await pressControl(/^(Add|Replace) logo/);
}

async function renderWithStoredLogo() {
  const context = await renderProfile();
  await pickLogo(context.services);
  await pressControl('Save');
  await act(async () => context.navigation.navigate(ROUTES.CompanyProfile));
  return context;
}

test('stores the three fields on Save', async () => {
  const {store} = await renderProfile();
  await enterText('Company name', ' Harbour Glazing ');
  await enterText('Surveyor', 'Sam Carter');
  await enterText('Contact details', '4 Dock Road\n0117 496 0123');
  await pressControl('Save');
  expect(await getSettings(store)).toMatchObject({
    companyName: 'Harbour Glazing',
    surveyorName: 'Sam Carter',
    contactDetails: '4 Dock Road\n0117 496 0123',
  });
});

test('previews the report heading while the user types', async () => {
  await renderProfile();
  await enterText('Company name', 'Harbour Glazing');
  const preview = within(screen.getByTestId('report-preview'));
  expect(preview.getByText('Harbour Glazing')).toBeOnTheScreen();
});

test('refuses a text past the limit', async () => {
  const {store} = await renderProfile();
  await enterText('Surveyor', 'a'.repeat(201));
  await pressControl('Save');
  expect(screen.getByText('Use at most 200 characters')).toBeOnTheScreen();
  expect(await getSettings(store)).toMatchObject({surveyorName: null});
});

test('keeps one file, under company/, after the logo is replaced', async () => {
  const {services, store} = await renderWithStoredLogo();
  const {logoPath: previousPath} = await getSettings(store);
  await pickLogo(services);
  await pressControl('Save');
  const {logoPath} = await getSettings(store);
  expect(logoPath).toMatch(/^company\/.+\.png$/);
  expect(logoPath).not.toBe(previousPath);
  expect(services.fileSystem.listFilePaths()).toEqual([
    `/app/Documents/${logoPath}`,
  ]);
});

test('removes the logo with its file', async () => {
  const {services, store} = await renderWithStoredLogo();
  await pressControl('Remove logo');
  await pressControl('Save');
  expect(await getSettings(store)).toMatchObject({logoPath: null});
  expect(services.fileSystem.listFilePaths()).toEqual([]);
});

test('asks before it discards a picked logo, and leaves no file', async () => {
  const {services} = await renderProfile();
  await pickLogo(services);
  await pressControl('Back');
  await pressControl('Discard');
  expect(services.fileSystem.listFilePaths()).toEqual([]);
});

test('leaves no file when the user goes back while the logo is converted', async () => {
  const {services} = await renderProfile();
  const resumeResize = pauseNextCall(services.imageResizer, 'resizeImage');
  await pickLogo(services);
  await pressControl('Back');
  await act(async () => resumeResize());
  expect(services.fileSystem.listFilePaths()).toEqual([]);
});

test('a save that ends after Back closes no other screen', async () => {
  const {services, navigation} = await renderRoute(ROUTES.Settings);
  await pressControl(/^Company details/);
  const resumeWrite = pauseNextCall(services.database, 'executeBatch');
  await pressControl('Save');
  await pressControl('Back');
  await act(async () => resumeWrite());
  expect(navigation.getCurrentRoute().name).toBe(ROUTES.Settings);
});

test('says when the picked logo is unreadable', async () => {
  const {services} = await renderProfile();
  await pickLogo(services, {bytes: new Uint8Array(9)});
  expect(screen.getByText(/could not be read/)).toBeOnTheScreen();
});

test('keeps the values after a failed write, and stores them on Retry', async () => {
  const {services, store} = await renderProfile();
  await enterText('Company name', 'Harbour Glazing');
  await pickLogo(services);
  services.disk.setFull(true);
  await pressControl('Save');
  services.disk.setFull(false);
  await pressControl('Retry');
  expect(await getSettings(store)).toMatchObject({
    companyName: 'Harbour Glazing',
    logoPath: expect.any(String),
  });
});
