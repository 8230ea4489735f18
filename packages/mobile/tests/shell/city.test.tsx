// Today's date comes from the server's clock and the city's time zone.
import { screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { useCity } from '../../src/context/CityContext';
import { advanceTime, renderWithProviders } from '../support/renderApp';

function Today() {
  return <Text>{useCity().today}</Text>;
}

function renderAt(serverTime: string) {
  jest.setSystemTime(Date.parse('2020-06-01T12:00:00Z'));
  return renderWithProviders(<Today />, {
    routes: { 'GET /config': { serverTime, timeZone: 'Asia/Baghdad', policeNumber: '911' } },
  });
}

test("a wrong phone clock does not change the city's date", async () => {
  await renderAt('2027-01-30T21:30:00Z');

  expect(await screen.findByText('2027-01-31')).toBeOnTheScreen();
});

test('the date changes at midnight while the app is open', async () => {
  await renderAt('2027-01-30T20:59:45Z');
  await screen.findByText('2027-01-30');

  await advanceTime(31_000);

  expect(screen.getByText('2027-01-31')).toBeOnTheScreen();
});

test('the clock offset survives an offline restart', async () => {
  const { adapters } = await renderAt('2027-01-30T21:30:00Z');
  await screen.findByText('2027-01-31');
  screen.unmount();

  await renderWithProviders(<Today />, { adapters, isServerReachable: false });

  expect(await screen.findByText('2027-01-31')).toBeOnTheScreen();
});
