import { screen } from '@testing-library/react-native';
import {
  buildAttachment,
  buildMessage,
  buildThread,
} from '../../dev/api-server/features/mail/builders';
import type { MessageResponse } from '../../src/api/generated';
import { getButton } from '../support/queries';
import { advanceTime, renderApp } from '../support/renderApp';

const url = 'dayfold://threads/renewal';

function renderMessages(...messages: Partial<MessageResponse>[]) {
  const thread = buildThread({ isOnHome: false, messages: messages.map(buildMessage) });
  return renderApp({ url, threads: [thread] });
}

it('marks only the unread messages as read', async () => {
  const { server } = await renderMessages({ id: 'earlier', isRead: true }, { id: 'latest' });

  expect(server.getRequests('POST /messages/read-state')).toMatchObject([
    { body: { messageIds: ['latest'], isRead: true } },
  ]);
});

it('moves an archived thread back to the inbox', async () => {
  const threads = [buildThread({ state: 'archived', isOnHome: false })];
  const { user, server } = await renderApp({ url, threads });

  await user.press(getButton('Move to inbox'));
  await advanceTime();

  expect(server.getRequests('POST /messages/unarchive')).toMatchObject([
    { body: { messageIds: ['message-renewal'] } },
  ]);
});

it('ends the snooze that the server restores with an archived thread', async () => {
  const thread = buildThread({ state: 'archived', isOnHome: false });
  const { user, server } = await renderApp({ url, threads: [thread] });
  server.overrideRoute('POST /messages/unarchive', () => {
    thread.snoozedUntil = '2027-01-18T09:00:00Z';
  });

  await user.press(getButton('Move to inbox'));
  await advanceTime();

  expect(thread).toMatchObject({ isOnHome: true, snoozedUntil: null });
});

it('expands an earlier message on tap', async () => {
  const earlier = { id: 'earlier', isRead: true, snippet: 'Clause 4…', text: 'Clause 4 in full' };
  const { user } = await renderMessages(earlier, {});

  await user.press(screen.getByText('Clause 4…'));

  expect(screen.getByText('Clause 4 in full')).toBeVisible();
});

it('shows quoted history in one tap', async () => {
  const { user } = await renderMessages({ quotedText: '> Earlier words' });

  await user.press(getButton('Show quoted text'));

  expect(screen.getByText('> Earlier words')).toBeVisible();
});

it.each(['See https://example.org/plan.', '詳細：https://example.org/plan。よろしく'])(
  'opens the link in "%s" without the punctuation',
  async text => {
    const { user, services } = await renderMessages({ text });

    await user.press(screen.getByRole('link'));

    expect(services.links.openUrl).toHaveBeenCalledWith('https://example.org/plan');
  },
);

it('aligns right-to-left mail to the right', async () => {
  await renderMessages({ text: 'مرحبا Alex' });

  expect(screen.getByText('مرحبا Alex')).toHaveStyle({ textAlign: 'right' });
});

it('allows remote images only on request', async () => {
  const { user } = await renderMessages({ html: '<p>News</p>', hasRemoteImages: true });
  const allowedBefore = screen.getByTestId('html-message').props.allowsRemoteImages;

  await user.press(getButton('Show images'));

  expect(allowedBefore).toBe(false);
  expect(screen.getByTestId('html-message')).toHaveProp('allowsRemoteImages', true);
});

it('keeps the thread usable when one body fails to render', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation();
  const messages = [buildMessage({ id: 'broken', html: '<p>' }), buildMessage({ text: 'Intact' })];

  await renderApp({
    url,
    threads: [buildThread({ messages })],
    beforeLaunch: ({ services }) => {
      services.components.HtmlMessageView = () => {
        throw new Error('HtmlMessageView failed to render');
      };
    },
  });
  consoleError.mockRestore();

  expect(screen.getByText('This message couldn’t be shown.')).toBeVisible();
  expect(screen.getByText('Intact')).toBeVisible();
});

it('opens an attachment by its download link', async () => {
  const attachment = buildAttachment('Renewal.pdf');
  const { user, services } = await renderMessages({ attachments: [attachment] });

  await user.press(getButton(/Renewal\.pdf/));

  expect(services.links.openUrl).toHaveBeenCalledWith(
    'https://api.dayfold.test/attachments/message-renewal/1',
  );
});
