import { buildUser } from '../../dev/api-server/features/customer';
import { PRIYA } from '../../dev/api-server/features/mail/builders';
import { api } from '../../src/api/generated';
import { appStateChanged, networkChanged } from '../../src/store/connectivitySlice';
import { flushDraft } from '../../src/store/queue/flushDraft';
import { selectQueuedActions } from '../../src/store/queue/selectors';
import { enqueueAction, retryAction, undoAction } from '../../src/store/queue/thunks';
import { endSession, startSession } from '../../src/store/sessionThunks';
import { selectToast } from '../../src/store/toastSlice';
import { APPROVE_ENDPOINT } from '../support/endpoints';
import { createTestStore } from '../support/store';

const UNDO_ENDPOINT = 'POST /drafts/{draftId}/undo';
const ARCHIVE_ENDPOINT = 'POST /messages/archive';
const SAVE_ENDPOINT = 'PUT /drafts/{draftId}';
const MINUTE_MS = 60_000;

const reply = { draftId: 'draft-renewal', threadId: 'renewal', body: 'Yes', to: [PRIYA], cc: [] };
const sendReply = enqueueAction({ type: 'sendDraft', payload: reply });
const archiveReceipt = enqueueAction({
  type: 'archiveThread',
  payload: {
    threadId: 'receipt',
    lastSeenMessageId: 'message-receipt',
    messageIds: ['message-receipt'],
  },
});
const goOffline = networkChanged({ hasNetwork: false });
const goOnline = networkChanged({ hasNetwork: true });
const advanceTime = jest.advanceTimersByTimeAsync;

async function createQueue() {
  const { store, server, services } = await createTestStore();
  const loadUser = () => store.dispatch(api.endpoints.getMe.initiate());
  await loadUser();
  return {
    server,
    services,
    dispatch: store.dispatch,
    getActions: () => selectQueuedActions(store.getState()),
    getToastMessage: () => selectToast(store.getState())?.message,
    async signIn() {
      await store.dispatch(startSession('new-token'));
      await loadUser();
      await advanceTime(0);
    },
  };
}

it('waits 2, 4, 8 and 16 seconds between five attempts', async () => {
  const { dispatch, server } = await createQueue();
  server.failRoute(APPROVE_ENDPOINT, 503, 'unavailable');
  const requestCounts = [];

  dispatch(sendReply);
  for (const durationMs of [1_999, 1, 4_000, 8_000, 16_000, MINUTE_MS]) {
    await advanceTime(durationMs);
    requestCounts.push(server.getRequests(APPROVE_ENDPOINT).length);
  }

  expect(requestCounts).toEqual([1, 2, 3, 4, 5, 5]);
});

it.each([429, 503])('keeps the text after five responses with status %d', async status => {
  const { dispatch, server, getActions } = await createQueue();
  server.failRoute(APPROVE_ENDPOINT, status, 'unavailable');

  dispatch(sendReply);
  await advanceTime(MINUTE_MS);

  expect(getActions()).toMatchObject([{ status: 'failed', attempts: 5, payload: { body: 'Yes' } }]);
});

it('sends one idempotency key with every attempt and with Retry', async () => {
  const { dispatch, server } = await createQueue();
  server.failRoute(APPROVE_ENDPOINT, 503, 'unavailable');
  const actionId = dispatch(sendReply);
  await advanceTime(MINUTE_MS);

  dispatch(retryAction(actionId));
  await advanceTime(0);

  const keys = server
    .getRequests(APPROVE_ENDPOINT)
    .map(({ headers }) => headers['Idempotency-Key']);
  expect(keys).toEqual(Array(6).fill(actionId));
});

it('reports a refusal at once', async () => {
  const { dispatch, server, getToastMessage } = await createQueue();
  server.failRoute(APPROVE_ENDPOINT, 409, 'draft_discarded');

  dispatch(sendReply);
  await advanceTime(0);

  expect(getToastMessage()).toBe('Your message wasn’t sent. This draft was discarded.');
});

it('shows a notification for a failure in the background', async () => {
  const { dispatch, server, services } = await createQueue();
  const scheduleLocal = jest.spyOn(services.push, 'scheduleLocal');
  server.failRoute(APPROVE_ENDPOINT, 503, 'unavailable');
  dispatch(sendReply);

  dispatch(appStateChanged({ isInForeground: false }));
  await advanceTime(MINUTE_MS);

  expect(scheduleLocal.mock.calls[0][1].title).toBe('Your message wasn’t sent.');
});

it('uses no attempt when the network drops during a request', async () => {
  const { dispatch, server, getActions } = await createQueue();
  server.setFaults(['slow']);
  dispatch(sendReply);

  dispatch(goOffline);
  await advanceTime(60 * MINUTE_MS);

  expect(getActions()).toMatchObject([{ status: 'pending', attempts: 0 }]);
});

it('tells the server when the user approved a reply that waited offline', async () => {
  const { dispatch, server } = await createQueue();
  jest.setSystemTime(new Date('2027-01-12T09:00:00Z'));
  dispatch(goOffline);
  dispatch(sendReply);
  await advanceTime(60 * MINUTE_MS);

  dispatch(goOnline);
  await advanceTime(0);

  expect(server.getRequests(APPROVE_ENDPOINT)).toMatchObject([
    { body: { approvedAt: '2027-01-12T09:00:00.000Z' } },
  ]);
});

it('runs no action before an earlier one has finished', async () => {
  const { dispatch, server } = await createQueue();
  server.failRoute(APPROVE_ENDPOINT, 503, 'unavailable');

  dispatch(sendReply);
  dispatch(archiveReceipt);
  await advanceTime(10_000);

  expect(server.getRequests(ARCHIVE_ENDPOINT)).toEqual([]);
});

it('continues after a failed action', async () => {
  const { dispatch, server } = await createQueue();
  server.failRoute(APPROVE_ENDPOINT, 409, 'draft_discarded');

  dispatch(sendReply);
  dispatch(archiveReceipt);
  await advanceTime(0);

  expect(server.getRequests(ARCHIVE_ENDPOINT)).toHaveLength(1);
});

it('sends one request for a double tap', async () => {
  const { dispatch, server } = await createQueue();

  dispatch(sendReply);
  dispatch(sendReply);
  await advanceTime(0);

  expect(server.getRequests(APPROVE_ENDPOINT)).toHaveLength(1);
});

it('saves only the last of consecutive edits', async () => {
  const { dispatch, server } = await createQueue();

  for (const body of ['T', 'Tu', 'Tue']) {
    dispatch(enqueueAction({ type: 'saveDraft', payload: { ...reply, body } }));
    await advanceTime(200);
  }
  await advanceTime(1_000);

  expect(server.getRequests(SAVE_ENDPOINT)).toMatchObject([{ body: { body: 'Tue' } }]);
});

it('saves a flushed draft without waiting for the debounce', async () => {
  const { dispatch, server } = await createQueue();
  dispatch(enqueueAction({ type: 'saveDraft', payload: reply }));

  dispatch(flushDraft(reply.draftId));
  await advanceTime(0);

  expect(server.getRequests(SAVE_ENDPOINT)).toHaveLength(1);
});

it('holds one copy of a text that was saved repeatedly', async () => {
  const { dispatch, getActions } = await createQueue();

  for (const body of ['T', 'Tu', 'Tue']) {
    dispatch(enqueueAction({ type: 'saveDraft', payload: { ...reply, body } }));
    await advanceTime(2_000);
  }

  expect(getActions()).toMatchObject([{ status: 'completed', payload: { body: 'Tue' } }]);
});

it('drops completed actions when the session expires', async () => {
  const { dispatch, getActions, signIn } = await createQueue();
  dispatch(sendReply);
  await advanceTime(0);

  await dispatch(endSession('expired'));
  await signIn();

  expect(getActions()).toEqual([]);
});

describe('after a 401', () => {
  async function createRejectedQueue() {
    const queue = await createQueue();
    queue.server.setFaults(['unauthorized']);
    queue.dispatch(sendReply);
    await advanceTime(MINUTE_MS);
    queue.server.setFaults([]);
    return queue;
  }

  it('sends the action when the same user signs in', async () => {
    const { server, signIn } = await createRejectedQueue();

    await signIn();

    expect(server.getRequests(APPROVE_ENDPOINT)).toHaveLength(1);
  });

  it('sends nothing when another user signs in', async () => {
    const { server, signIn } = await createRejectedQueue();
    server.records.me = buildUser({ id: 'user-sam' });

    await signIn();

    expect(server.getRequests(APPROVE_ENDPOINT)).toEqual([]);
  });
});

it('is emptied by signing out', async () => {
  const { dispatch, getActions, signIn } = await createQueue();
  dispatch(goOffline);
  dispatch(sendReply);

  await dispatch(endSession('signedOut'));
  await signIn();

  expect(getActions()).toEqual([]);
});

describe('Undo', () => {
  it('sends nothing for an action that is still queued', async () => {
    const { dispatch, server } = await createQueue();
    dispatch(goOffline);

    dispatch(undoAction(dispatch(sendReply)));
    dispatch(goOnline);
    await advanceTime(0);

    expect([...server.getRequests(APPROVE_ENDPOINT), ...server.getRequests(UNDO_ENDPOINT)]).toEqual(
      [],
    );
  });

  it('reverses a completed action on the server', async () => {
    const { dispatch, server } = await createQueue();
    const actionId = dispatch(sendReply);
    await advanceTime(1_000);

    dispatch(undoAction(actionId));
    await advanceTime(0);

    expect(server.getRequests(UNDO_ENDPOINT)).toHaveLength(1);
  });

  it('reverses an action whose request is in flight', async () => {
    const { dispatch, server } = await createQueue();

    dispatch(undoAction(dispatch(sendReply)));
    await advanceTime(0);

    expect(server.records.threads[0].draft).toMatchObject({ body: 'Yes', status: 'edited' });
  });

  it('says when it came too late', async () => {
    const { dispatch, server, getToastMessage } = await createQueue();
    server.failRoute(UNDO_ENDPOINT, 409, 'undo_too_late');

    dispatch(undoAction(dispatch(sendReply)));
    await advanceTime(0);

    expect(getToastMessage()).toBe('Couldn’t undo. It has already been sent.');
  });
});
