// Actions of the user, the operating system and the server that many tests share.
import { act, fireEvent, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { FakeSocket } from './fakeSocket';
import { advanceTime } from './renderApp';

export async function pressButton(name: string | RegExp): Promise<void> {
  fireEvent.press(screen.getByRole('button', { name }));
  await advanceTime(100);
}

export function receiveAccountMessage(message: object): void {
  act(() => FakeSocket.getLatest('/ws/account').receive(message));
}

export async function connectAccountSocket(): Promise<void> {
  await advanceTime(10);
  receiveAccountMessage({ type: 'ready' });
  await advanceTime(10);
}

export async function returnToForeground(): Promise<void> {
  const subscriptions = jest.mocked(AppState.addEventListener).mock.calls;
  await act(async () => subscriptions.forEach(([, listener]) => listener('active')));
  await advanceTime(0);
}
