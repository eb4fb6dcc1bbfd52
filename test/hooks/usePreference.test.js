import {fireEvent, screen} from '@testing-library/react-native';
import {Toggle} from 'common/Toggle/Toggle';
import {usePreference} from 'hooks/usePreference';
import {
  createTestServices,
  restartServices,
} from '../support/createTestServices';
import {renderWithProviders} from '../support/renderApp';

function LaserToggle({onRender}) {
  const [isOn, setIsOn] = usePreference('laserMode', false);
  onRender?.(isOn);
  return <Toggle label="Laser mode" value={isOn} onChange={setIsOn} />;
}

test('the first render after a restart has the remembered value', async () => {
  const {services, unmount} = await renderWithProviders(<LaserToggle />);
  fireEvent.press(screen.getByRole('switch'));
  unmount();
  const onRender = jest.fn();

  await renderWithProviders(<LaserToggle onRender={onRender} />, {
    services: restartServices(services),
  });

  expect(onRender).toHaveBeenNthCalledWith(1, true);
});

test('the value changes even when it cannot be stored', async () => {
  const {services} = await renderWithProviders(<LaserToggle />);
  services.disk.setFull(true);

  fireEvent.press(screen.getByRole('switch'));

  expect(screen.getByRole('switch')).toBeChecked();
});

test('corrupt preferences give the default', async () => {
  const services = createTestServices();
  await services.preferences.setItem('preferences', '{"laserMode":tr');

  await renderWithProviders(<LaserToggle />, {services});

  expect(screen.getByRole('switch')).not.toBeChecked();
});
