// Renders the whole app with fake adapters against a fake server.
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, render } from '@testing-library/react-native';
import type { ReactNode } from 'react';

import { App, AppProviders } from '../../App';
import type { User } from '../../src/api';
import { SignedInProviders } from '../../src/navigation/RoleNavigator';
import { saveSession } from '../../src/services/sessionStore';
import { createFakeAdapters, type FakeAdapters } from './fakeAdapters';
import { installFakeServer, SERVER_URL, type Routes } from './fakeServer';

/** Sunday 07:00 in Baghdad. */
export const SERVER_TIME = '2027-01-10T04:00:00Z';
export const TOKEN = 'test-token';

export function buildUser(overrides: Partial<User> = {}): User {
  return {
    id: '00000000-0000-4000-8000-000000000001',
    phone: '+9647701234567',
    fullName: 'زهراء علي',
    firstName: 'زهراء',
    isProfileComplete: true,
    role: 'rider',
    riderType: 'student',
    ...overrides,
  };
}

interface RenderOptions {
  /** null starts signed out. */
  user?: User | null;
  routes?: Routes;
  /** Pass the adapters of an earlier render to simulate a restart. */
  adapters?: FakeAdapters;
  isServerReachable?: boolean;
}

async function renderRoot(
  Root: typeof App,
  {
    user = buildUser(),
    routes,
    adapters = createFakeAdapters(),
    isServerReachable = true,
  }: RenderOptions,
) {
  const server = installFakeServer({
    'GET /config': {
      serverTime: SERVER_TIME,
      today: '2027-01-10',
      timeZone: 'Asia/Baghdad',
      policeNumber: '911',
    },
    ...(user && { 'GET /me': user }),
    ...routes,
  });
  server.isReachable = isServerReachable;
  if (user) {
    await saveSession(adapters, { token: TOKEN, user });
  }
  render(<Root adapters={adapters} serverUrl={SERVER_URL} />);
  await advanceTime(0);
  return { adapters, server };
}

export function renderApp(options: RenderOptions = {}) {
  return renderRoot(App, options);
}

/** Renders `element` as the only screen of a signed-in app. */
export function renderWithProviders(element: ReactNode, options: RenderOptions = {}) {
  const Stack = createNativeStackNavigator();
  return renderRoot(
    props => (
      <AppProviders {...props}>
        <SignedInProviders>
          <Stack.Navigator screenOptions={{ headerShown: false }}>
            <Stack.Screen name="Test">{() => element}</Stack.Screen>
          </Stack.Navigator>
        </SignedInProviders>
      </AppProviders>
    ),
    options,
  );
}

/** Advances Jest's fake timers and lets React process the results. */
export async function advanceTime(durationMs: number): Promise<void> {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}
