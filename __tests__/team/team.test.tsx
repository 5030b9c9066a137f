import { fireEvent, screen } from '@testing-library/react-native';
import { buildReceivedInvitation, buildTeam } from '../../dev/api-server/features/customer';
import { advanceTime, renderApp } from '../support/renderApp';

const url = 'dayfold://team';

it('shows an invitee what joining would do to their data', async () => {
  await renderApp({ url, receivedInvitations: [buildReceivedInvitation()] });

  expect(await screen.findByText(/from before 14 Oct 2026: 42 emails, 1 draft\./)).toBeVisible();
  expect(screen.getByText(/^alex.morgan@outlook.example is paused/)).toBeVisible();
});

it('cannot accept an invitation whose effect has not loaded', async () => {
  await renderApp({
    url,
    receivedInvitations: [buildReceivedInvitation()],
    beforeLaunch: ({ server }) =>
      server.failRoute('GET /invitations/{id}/effect', 503, 'unavailable'),
  });

  expect(screen.getByLabelText('Join team')).toBeDisabled();
});

it('keeps the last allowed provider switched on', async () => {
  const team = buildTeam();

  await renderApp({ url, team: { ...team, policies: { ...team.policies, providers: ['gmail'] } } });

  expect(screen.getByLabelText('Allow Gmail')).toBeDisabled();
});

it('lets a member leave', async () => {
  const { user } = await renderApp({ url, team: buildTeam({ role: 'member' }) });

  await user.press(screen.getByText('Leave team'));
  await user.press(screen.getByText('Leave'));

  expect(await screen.findByText('Use Dayfold as a team')).toBeVisible();
});

describe('shortening retention', () => {
  async function selectShorterRetention() {
    const app = await renderApp({ url, team: buildTeam() });
    await app.user.press(screen.getByText('Keep data for'));
    await app.user.press(screen.getByText('90 days'));
    await advanceTime();
    return app;
  }

  it('first says what it would delete', async () => {
    const { server } = await selectShorterRetention();

    expect(screen.getByText(/For you, that is 42 emails, 1 draft\./)).toBeOnTheScreen();
    expect(server.records.team?.policies.retentionDays).toBe(365);
  });

  it('is saved after confirmation', async () => {
    const { user, server } = await selectShorterRetention();

    await user.press(screen.getByText('Delete older data'));
    await advanceTime();

    expect(server.records.team?.policies.retentionDays).toBe(90);
  });
});

it('disallows a provider after a confirmation', async () => {
  const { user, server } = await renderApp({ url, team: buildTeam() });

  fireEvent(screen.getByLabelText('Allow Gmail'), 'valueChange', false);
  await user.press(screen.getByText('Pause accounts'));
  await advanceTime();

  expect(server.records.team?.policies.providers).toEqual(['outlook']);
});

it('lets the previous owner leave after a transfer', async () => {
  const { user } = await renderApp({ url, team: buildTeam() });

  await user.press(screen.getByLabelText('Options for Jonas Weber'));
  await user.press(screen.getByText('Make owner'));
  await user.press(await screen.findByLabelText('Make owner'));

  expect(await screen.findByText('Leave team')).toBeVisible();
});

it('offers an admin no role changes', async () => {
  const { user } = await renderApp({ url, team: buildTeam({ role: 'admin' }) });

  await user.press(screen.getByLabelText('Options for Jonas Weber'));

  expect(screen.getByText('Remove from team')).toBeOnTheScreen();
  expect(screen.queryByText('Make admin')).toBeNull();
});
