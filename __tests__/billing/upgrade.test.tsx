import { act, fireEvent, screen } from '@testing-library/react-native';
import { buildBrief } from '../../dev/api-server/features/assistant/brief';
import { buildMemoryItem } from '../../dev/api-server/features/assistant/memory';
import { buildAccount, buildSubscription } from '../../dev/api-server/features/customer';
import { buildEvent } from '../../dev/api-server/features/day';
import { buildThread, buildThreadWithDraft } from '../../dev/api-server/features/mail/builders';
import type { Endpoint } from '../../dev/api-server/route';
import { advanceTime, renderApp } from '../support/renderApp';

type Options = Parameters<typeof renderApp>[0];

/** `endpoint` answers with the tier limit `code` until the user subscribes. */
async function renderFreeTier(endpoint: Endpoint, code: string, options: Options) {
  const app = await renderApp({ ...options, subscription: buildSubscription('none') });
  const restoreRoute = app.server.failRoute(endpoint, 403, code);

  async function pressButton(label: string | RegExp) {
    await app.user.press(screen.getByLabelText(label));
    await advanceTime();
  }

  async function pressSubscribe() {
    restoreRoute();
    await pressButton(/^Subscribe for/);
  }

  return { ...app, pressButton, pressSubscribe };
}

describe('a second account', () => {
  async function connectSecondAccount() {
    const app = await renderFreeTier('POST /accounts/authorizations', 'tier_limit_accounts', {
      url: 'dayfold://accounts',
      accounts: [buildAccount()],
    });
    await app.pressButton('Connect Gmail');
    return app;
  }

  it('continues to the consent page after a purchase', async () => {
    const { services, pressSubscribe } = await connectSecondAccount();

    await pressSubscribe();

    expect(services.authBrowser.authorize).toHaveBeenCalledTimes(1);
  });

  it('is not requested again when the Paywall closes without a purchase', async () => {
    const { server, pressButton } = await connectSecondAccount();

    await pressButton('Close');

    expect(server.getRequests('POST /accounts/authorizations')).toHaveLength(1);
  });
});

describe('the draft limit', () => {
  it('writes the requested reply after a purchase', async () => {
    const { pressButton, pressSubscribe } = await renderFreeTier(
      'POST /threads/{threadId}/draft',
      'tier_limit_drafts',
      { url: 'dayfold://threads/renewal', threads: [buildThread()] },
    );
    await pressButton('Draft for me');

    await pressSubscribe();

    expect(screen.getByLabelText('Send')).toBeEnabled();
  });

  it('regenerates a reply after a purchase', async () => {
    const { pressButton, pressSubscribe } = await renderFreeTier(
      'POST /drafts/{draftId}/regenerate',
      'tier_limit_drafts',
      { url: 'dayfold://threads/renewal', threads: [buildThreadWithDraft({ isOnHome: false })] },
    );
    await pressButton('Regenerate');
    await pressButton('Shorter');

    await pressSubscribe();

    expect(screen.getByText('Thanks, will do.')).toBeVisible();
  });

  it('writes a new message from the typed instruction after a purchase', async () => {
    const { pressButton, pressSubscribe } = await renderFreeTier(
      'POST /drafts/{draftId}/regenerate',
      'tier_limit_drafts',
      { threads: [] },
    );
    await pressButton('Compose');
    await pressButton('Write it for me');
    fireEvent.changeText(screen.getByLabelText('What should it say?'), 'Accept the offer');
    await pressButton('Write it');
    await advanceTime(2_000);

    await pressSubscribe();

    expect(screen.getByDisplayValue('Thanks, will do.')).toBeVisible();
  });
});

it('opens Find a time from Day after a purchase', async () => {
  const { pressButton, pressSubscribe } = await renderFreeTier(
    'POST /proposals',
    'tier_limit_scheduling',
    { url: 'dayfold://day' },
  );
  await pressButton('Find a time');

  await pressSubscribe();

  expect(await screen.findByLabelText('Title')).toBeOnTheScreen();
});

describe('Block time', () => {
  const ENDPOINT = 'POST /commitments/{id}/block-time';

  async function blockTime() {
    const app = await renderFreeTier(ENDPOINT, 'tier_limit_scheduling', {
      url: 'dayfold://brief',
      brief: buildBrief({ next: [{ kind: 'commitment', commitment: buildMemoryItem() }] }),
    });
    await app.pressButton(/^Block time/);
    return app;
  }

  it('is repeated once after a purchase', async () => {
    const { server, pressSubscribe } = await blockTime();

    await pressSubscribe();

    expect(server.getRequests(ENDPOINT)).toHaveLength(2);
  });

  it('is not repeated by a later purchase after a notification closed the Paywall', async () => {
    const { server, services, pressButton, pressSubscribe } = await blockTime();
    async function tapNotification(url: string) {
      act(() => services.push.tapNotification({ id: url, title: '', body: '', url }));
      await advanceTime();
    }
    await tapNotification('dayfold://day');
    await pressButton('Find a time');
    await pressSubscribe();

    await tapNotification('dayfold://brief');

    expect(server.getRequests(ENDPOINT)).toHaveLength(1);
  });
});

describe('a request to an organiser', () => {
  const ENDPOINT = 'POST /events/{id}/reschedule-request';

  async function askOrganizer() {
    const app = await renderFreeTier(ENDPOINT, 'tier_limit_scheduling', {
      url: 'dayfold://day?eventId=planning',
      events: [buildEvent({ id: 'planning', rescheduleMode: 'ask_organizer' })],
    });
    await app.pressButton('Reschedule');
    return app;
  }

  it('is drafted after a purchase', async () => {
    const { pressSubscribe } = await askOrganizer();

    await pressSubscribe();

    expect(await screen.findByDisplayValue('Could we move Q1 planning?')).toBeOnTheScreen();
  });

  it('is not repeated after the purchase of a tier without scheduling', async () => {
    const { user, server, pressSubscribe } = await askOrganizer();
    await user.press(screen.getByText('Starter'));

    await pressSubscribe();

    expect(server.getRequests(ENDPOINT)).toHaveLength(1);
  });
});
