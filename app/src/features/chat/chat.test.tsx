import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { aBooking } from '@test/bookings';
import { type Answers, refusal } from '@test/fake-server';
import { aClient, aStylist } from '@test/people';
import { NOW, pass, renderRoutes } from '@test/render';
import type { Message, Thread } from '@tresse/contract/chat/schemas';
import { SECOND } from '@tresse/contract/durations';
import { Alert } from 'react-native';

import { keptDrafts } from './drafts-slice';
import { MessagesScreen } from './messages-screen';
import { NewThreadScreen } from './new-thread-screen';
import { keptOutbox } from './outbox-slice';
import { ThreadScreen } from './thread-screen';
import { useOutboxSender } from './use-outbox-sender';

const me = aClient();
const other = { id: aStylist().id, displayName: 'Fatou', photo: null };
const THREAD_ID = '00000000-0000-4000-8000-0000000000d1';

const hello: Message = {
  id: '00000000-0000-4000-8000-0000000000e1',
  seq: 1,
  senderId: other.id,
  text: 'Hello',
  photo: null,
  hidden: false,
  createdAt: NOW,
};
const thread: Thread = {
  id: THREAD_ID,
  other,
  bookEntryId: null,
  unreadCount: 1,
  lastMessage: hello,
  closed: null,
};

function ThreadWithSender() {
  useOutboxSender();
  return <ThreadScreen />;
}

async function open(answers: Answers = {}, url = `/messages/${THREAD_ID}`) {
  const messages = [hello];
  const accept = ({ id, text = '' }: { id: string; text?: string }) => {
    const message = { ...hello, id, text, senderId: me.id, seq: messages.length + 1 };
    messages.unshift(message);
    return message;
  };
  const rendered = await renderRoutes(
    {
      'messages/index': MessagesScreen,
      'messages/new': NewThreadScreen,
      'messages/[id]': ThreadWithSender,
    },
    {
      as: me,
      url,
      keptSlices: [keptOutbox, keptDrafts],
      answers: {
        getThread: thread,
        listMessages: () => ({ items: messages, nextCursor: null, otherReadSeq: 1, revision: 0 }),
        readThread: null,
        sendMessage: accept,
        ...answers,
      },
    },
  );
  return { ...rendered, accept, texts: () => messages.map(({ text }) => text).reverse() };
}

const type = async (text: string) =>
  fireEvent.changeText(await screen.findByLabelText('Your message'), text);

const press = async (name: string) => fireEvent.press(await screen.findByRole('button', { name }));

async function write(text: string) {
  await type(text);
  await press('Send');
}

test('Message opens the thread with that person, which is then read', async () => {
  const { server, url } = await open({ openThread: thread }, `/messages/new?userId=${other.id}`);
  await screen.findByText('Hello');
  expect(url()).toBe(`/messages/${THREAD_ID}`);
  await waitFor(() => expect(server.received('readThread')).toEqual([{ id: THREAD_ID, seq: 1 }]));
});

test('a failing message backs off, and holds back those after it', async () => {
  const { server, accept, texts } = await open({ sendMessage: refusal('internal') });
  await write('First');
  await write('Second');
  await pass(0);
  const tries = () => server.received('sendMessage').length;
  const atFirst = tries();
  await pass(60 * SECOND);
  // After 2, 6, 14 and 30 seconds.
  expect(tries() - atFirst).toBe(4);
  expect(new Set(server.received('sendMessage').map(({ id }) => id)).size).toBe(1);

  server.answer({ sendMessage: accept });
  await pass(3 * SECOND);
  expect(texts()).toEqual(['Hello', 'First', 'Second']);
  expect(screen.queryByLabelText('Waiting to be sent')).toBeNull();
});

test('a queued message and a draft outlive the app, and the message goes once', async () => {
  const { server, restart, texts } = await open();
  await screen.findByText('Hello');
  server.setReachable(false);
  await write('On my way');
  await type('Half a thou');
  await screen.findByLabelText('Waiting to be sent');

  server.setReachable(true);
  await restart();
  await screen.findByLabelText('Sent');
  expect(screen.getByLabelText('Your message')).toHaveDisplayValue('Half a thou');
  await restart();
  await screen.findByText('On my way');
  expect(texts()).toEqual(['Hello', 'On my way']);
});

test('a text that is too long is kept, with the excess named', async () => {
  await open();
  await type('a'.repeat(2005));
  await screen.findByText(/Too long by 5/);
  expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
});

test('blocking warns first, and a refusal changes nothing', async () => {
  const asked = jest.spyOn(Alert, 'alert');
  const { server } = await open({ blockUser: null });
  await press('Conversation options');
  await press('Block');
  const [, warning, buttons] = asked.mock.lastCall ?? [];
  expect(warning).toMatch(/will be cancelled/);
  await act(async () => buttons?.find(({ style }) => style === 'cancel')?.onPress?.());
  expect(server.received('blockUser')).toEqual([]);
});

test('with nothing saved and no server, the tab says that chat is unavailable', async () => {
  await open({ listThreads: refusal('unavailable') }, '/messages');
  await screen.findByText('Chat unavailable');
  expect(screen.getByRole('button', { name: 'Try again' })).toBeOnTheScreen();
});

test('the pinned appointment says when a new time awaits her answer', async () => {
  const booking = aBooking({
    status: 'confirmed',
    proposal: {
      by: 'provider',
      startAt: '2027-03-12T09:00:00.000Z',
      endAt: '2027-03-12T12:00:00.000Z',
    },
    actions: ['accept-move', 'decline-move'],
  });
  await open({ listBookings: { items: [booking], nextCursor: null } });
  expect(await screen.findByText('New time to confirm')).toBeVisible();
  expect(screen.getByText('Would move to Fri 12 Mar at 10:00')).toBeVisible();
});
