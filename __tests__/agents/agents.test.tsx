import { fireEvent, screen } from '@testing-library/react-native';
import { buildAgents } from '../../dev/api-server/features/assistant/agents';
import {
  buildSubscription,
  buildTeam,
  DEFAULT_POLICIES,
} from '../../dev/api-server/features/customer';
import type { Records } from '../../dev/api-server/records';
import { isSwitchOn } from '../support/queries';
import { advanceTime, renderApp } from '../support/renderApp';

const url = 'dayfold://agents';

async function openAgentSettings(agentName: string, records: Partial<Records> = {}) {
  const app = await renderApp({ url, ...records });
  await app.user.press(screen.getByLabelText(new RegExp(`^${agentName} settings`)));
  await advanceTime();
  return app;
}

describe('the gallery', () => {
  it('shows a status line for each agent', async () => {
    await renderApp({ url, styleSamples: [] });

    expect(screen.getByText('212 emails ranked this week')).toBeVisible();
    expect(screen.getByText('Still learning your voice · Auto-send off')).toBeVisible();
    expect(screen.getByText('30-minute meetings · 15-minute buffer')).toBeVisible();
    expect(screen.getByText('1 open · 1 late')).toBeVisible();
    expect(screen.getByText('Mornings · 6 hours a week')).toBeVisible();
  });

  it('moves a switch before the server answers', async () => {
    const { server } = await renderApp({ url });
    server.setFaults(['slow']);

    fireEvent(screen.getByLabelText('Triage'), 'valueChange', false);
    await advanceTime();

    expect(isSwitchOn('Triage')).toBe(false);
  });

  it('keeps a moved switch when an earlier refetch answers', async () => {
    const { server } = await renderApp({ url });
    let answerRefetch = (_agents: object) => {};
    server.overrideRoute('GET /agents', () => new Promise(resolve => (answerRefetch = resolve)));
    server.publishChange('agents');
    await advanceTime();
    server.setFaults(['slow']);

    fireEvent(screen.getByLabelText('Triage'), 'valueChange', false);
    await advanceTime();
    answerRefetch({ ...buildAgents(), isAutoSendAllowed: true });
    await advanceTime();

    expect(isSwitchOn('Triage')).toBe(false);
  });

  it('restores the switch and shows the error when saving fails', async () => {
    const { server } = await renderApp({ url });
    server.setFaults(['unreachable']);

    fireEvent(screen.getByLabelText('Triage'), 'valueChange', false);

    expect(await screen.findByText(/^Dayfold can’t be reached/)).toBeOnTheScreen();
    expect(isSwitchOn('Triage')).toBe(true);
  });

  it('opens the Paywall from the switch of a locked agent', async () => {
    await renderApp({ url, subscription: buildSubscription('starter') });

    fireEvent(screen.getByLabelText('Scheduler'), 'valueChange', true);

    expect(await screen.findByRole('button', { name: /^Restore/ })).toBeVisible();
  });
});

describe('the settings', () => {
  it.each([
    ['Scheduler', 'Buffer between events', 'None', { scheduler: { config: { bufferMinutes: 0 } } }],
    [
      'Follow-up',
      'Suggest a nudge after',
      '7 days',
      { followUp: { config: { daysBeforeFollowUp: 7 } } },
    ],
    [
      'Focus Protector',
      'Weekly goal',
      '10 hours',
      { focusProtector: { config: { weeklyGoalHours: 10 } } },
    ],
  ])('saves the %s setting "%s"', async (agentName, title, option, expected) => {
    const { server, user } = await openAgentSettings(agentName);

    await user.press(screen.getByText(title));
    await user.press(screen.getByRole('radio', { name: option }));
    await advanceTime();

    expect(server.records.agents).toMatchObject(expected);
  });

  it('keeps the typed signature when saving fails', async () => {
    const { server, user } = await openAgentSettings('Drafting');
    server.failRoute('PATCH /agents', 503, 'unavailable');
    await user.press(screen.getByText('Signature'));
    await user.paste(screen.getByLabelText('Your signature'), 'Alex, Northwind');

    await user.press(screen.getByRole('button', { name: 'Save' }));

    expect(await screen.findByText(/^Dayfold is unavailable/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Your signature')).toHaveDisplayValue('Alex, Northwind');
  });

  it('disables auto-send and names the team policy as the cause', async () => {
    const team = buildTeam({ policies: { ...DEFAULT_POLICIES, autoSendAllowed: false } });

    await openAgentSettings('Drafting', { team });

    expect(screen.getByLabelText('Auto-send')).toBeDisabled();
    expect(screen.getByText('Your team has turned auto-send off.')).toBeVisible();
  });

  it('refuses focus hours that end before they start', async () => {
    const { user } = await openAgentSettings('Focus Protector');
    await user.press(screen.getByText('Focus hours'));
    await user.press(screen.getByRole('button', { name: 'Until, 13:00' }));

    fireEvent(screen.getByTestId('date-time-picker'), 'confirm', '08:00');

    expect(screen.getByText('Choose an end that is after the start.')).toBeVisible();
    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  });

  it('warns when a block is longer than the focus hours', async () => {
    const agents = buildAgents();
    agents.focusProtector.config.focusEnd = '10:00';

    await openAgentSettings('Focus Protector', { agents });

    expect(screen.getByText(/^A block this long doesn’t fit/)).toBeVisible();
  });

  it('explains an invalid sender pattern beside its field', async () => {
    const { user } = await openAgentSettings('Triage');
    await user.press(screen.getByText('Add a private sender'));
    await user.paste(screen.getByLabelText('Address or domain'), 'my doctor');

    await user.press(screen.getByRole('button', { name: 'Add' }));

    expect(await screen.findByText(/^Enter one address like/)).toBeVisible();
  });

  it('asks before it removes a private sender', async () => {
    const { server, user } = await openAgentSettings('Triage', {
      senderRules: [{ id: 'rule-clinic', pattern: 'clinic.example', kind: 'private' }],
    });

    await user.press(screen.getByRole('button', { name: 'Remove clinic.example' }));
    await advanceTime();

    expect(
      screen.getByText('The AI service will read your mail with clinic.example.'),
    ).toBeVisible();
    expect(server.records.senderRules).toHaveLength(1);
  });
});
