// Sending, retrying and receiving support messages.
import { fireEvent, screen } from '@testing-library/react-native';

import { MAX_MESSAGE_LENGTH } from '../../src/helpers/supportMessages';
import { NewSupportThreadScreen } from '../../src/screens/rider/NewSupportThreadScreen';
import { SupportChat } from '../../src/screens/shared/SupportChat';
import { pressButton, receiveAccountMessage } from '../support/actions';
import { ErrorResponse } from '../support/fakeServer';
import { renderWithProviders, SERVER_TIME } from '../support/renderApp';

const SEND_ROUTE = 'POST /support/threads/1/messages';
const SERVER_FAILURE = new ErrorResponse(503, 'service_unavailable');

function renderChat() {
  return renderWithProviders(<SupportChat threadId={1} />, {
    routes: {
      'GET /support/threads/1/messages': { results: [], nextOffset: null },
      [SEND_ROUTE]: SERVER_FAILURE,
    },
  });
}

async function sendMessage(text) {
  fireEvent.changeText(await screen.findByLabelText('نص الرسالة'), text);
  await pressButton('إرسال');
}

function receiveMessage(overrides) {
  const message = { id: 1, threadId: 1, clientId: 'a', sentAt: SERVER_TIME, ...overrides };
  receiveAccountMessage({ type: 'support_message', message });
}

test('retries a failed message under its first client id', async () => {
  const { server } = await renderChat();
  await sendMessage('شكراً');

  await pressButton(/لم تُرسل/);

  const [firstAttempt, secondAttempt] = server.listRequests(SEND_ROUTE);
  expect(secondAttempt.body).toEqual(firstAttempt.body);
});

test('shows a message once when its response is lost and the socket delivers it', async () => {
  const { server } = await renderChat();
  await sendMessage('شكراً');

  receiveMessage(server.listRequests(SEND_ROUTE)[0].body);

  expect(screen.getAllByText('شكراً')).toHaveLength(1);
  expect(screen.queryByText(/لم تُرسل/)).toBeNull();
});

test("shows this thread's live messages only", async () => {
  await renderChat();
  await screen.findByLabelText('نص الرسالة');

  receiveMessage({ text: 'هنا' });
  receiveMessage({ id: 2, clientId: 'b', threadId: 2, text: 'هناك' });

  expect(screen.getByText('هنا')).toBeTruthy();
  expect(screen.queryByText('هناك')).toBeNull();
});

test('keeps a text over the limit in the composer and names the limit', async () => {
  const { server } = await renderChat();

  await sendMessage('م'.repeat(MAX_MESSAGE_LENGTH + 1));

  expect(server.listRequests(SEND_ROUTE)).toEqual([]);
  expect(screen.getByText(/2000/)).toBeTruthy();
});

test('repeats a failed new thread under its first client id', async () => {
  const { server } = await renderWithProviders(<NewSupportThreadScreen />, {
    routes: { 'POST /support/threads': SERVER_FAILURE },
  });
  fireEvent.changeText(screen.getByLabelText('الموضوع'), 'سؤال');
  fireEvent.changeText(screen.getByLabelText('التفاصيل'), 'متى يبدأ الخط؟');

  await pressButton('إرسال');
  await pressButton('إرسال');

  const [firstAttempt, secondAttempt] = server.listRequests('POST /support/threads');
  expect(secondAttempt.body).toEqual(firstAttempt.body);
});
