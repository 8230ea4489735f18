// The screen that replaces the app after a render error.
import { fireEvent, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { renderWithProviders, SERVER_TIME } from '../support/renderApp';

let isBroken: boolean;

function BrokenScreen() {
  if (isBroken) {
    throw new Error('Render failed.');
  }
  return <Text>recovered</Text>;
}

beforeEach(() => {
  isBroken = true;
  jest.spyOn(console, 'error').mockImplementation(() => {});
});

test("the recovery screen dials the city's police number", async () => {
  const { adapters } = await renderWithProviders(<BrokenScreen />, {
    routes: {
      'GET /config': { serverTime: SERVER_TIME, timeZone: 'Asia/Baghdad', policeNumber: '104' },
    },
  });

  fireEvent.press(await screen.findByText('اتصل بالشرطة 104'));

  expect(adapters.links.openDialer).toHaveBeenCalledWith('104');
});

test('restarting mounts the app again, still signed in', async () => {
  await renderWithProviders(<BrokenScreen />);
  const restartButton = await screen.findByText('أعد فتح التطبيق');
  isBroken = false;

  fireEvent.press(restartButton);

  expect(await screen.findByText('recovered')).toBeOnTheScreen();
});
