import { fireEvent, screen, type userEvent } from '@testing-library/react-native';
import { buildFact, buildMemoryItem } from '../../dev/api-server/features/assistant/memory';
import { buildUser } from '../../dev/api-server/features/customer';
import { buildThread, PRIYA } from '../../dev/api-server/features/mail/builders';
import { isSwitchOn } from '../support/queries';
import { advanceTime, renderApp } from '../support/renderApp';

const url = 'dayfold://people/priya@acme.example';

async function chooseMenuAction(
  user: ReturnType<typeof userEvent.setup>,
  content: string,
  action: string,
) {
  await user.press(screen.getByText(content));
  await user.press(screen.getByRole('button', { name: action }));
  await advanceTime();
}

function openThread() {
  const commitments = [buildMemoryItem({ dueAt: '2027-01-11T23:59:00Z' })];
  const summary = buildMemoryItem({ id: 'summary', kind: 'thread', content: 'Legal has agreed.' });
  const memory = { person: PRIYA, summary, facts: [buildFact()], commitments };
  return renderApp({ url: 'dayfold://threads/renewal', threads: [buildThread({ memory })] });
}

describe('the Person screen', () => {
  it('reopens a kept promise', async () => {
    const { user } = await renderApp({ url, memoryItems: [buildMemoryItem({ status: 'done' })] });

    await user.press(screen.getByRole('checkbox', { name: 'Send the price list' }));

    expect(await screen.findByRole('heading', { name: 'Open promises' })).toBeVisible();
  });

  it('edits the text of a promise without changing its due time', async () => {
    const { server, user } = await renderApp({ url });
    await chooseMenuAction(user, 'Send the price list', 'Edit');
    await user.paste(screen.getByLabelText('What was promised'), ' Send the 2027 prices ');

    await user.press(screen.getByRole('button', { name: 'Save' }));
    await advanceTime();

    expect(server.getRequests('PATCH /memory/{id}')[0].body).toEqual({
      content: 'Send the 2027 prices',
    });
  });

  it('makes a promise due at the end of the chosen day in the time zone of the user', async () => {
    const { server, user } = await renderApp({ url, me: buildUser({ timezone: 'Asia/Tokyo' }) });
    await chooseMenuAction(user, 'Send the price list', 'Edit');
    await user.press(screen.getByRole('button', { name: 'Due, Yesterday' }));
    fireEvent(screen.getByTestId('date-time-picker'), 'confirm', '2027-01-15');

    await user.press(screen.getByRole('button', { name: 'Save' }));
    await advanceTime();

    expect(server.records.memoryItems[0].dueAt).toBe('2027-01-15T23:59:00.000+09:00');
  });

  it('deletes a fact after confirmation', async () => {
    const { user } = await renderApp({ url });
    await chooseMenuAction(user, 'Head of procurement at Acme', 'Delete');

    await user.press(screen.getByRole('button', { name: 'Delete' }));

    expect(await screen.findByText(/^Nothing yet/)).toBeVisible();
  });

  it('opens the source of a fact', async () => {
    const { user } = await renderApp({ url });

    await chooseMenuAction(user, 'Head of procurement at Acme', 'Open the email');

    expect(screen.getByText(/legal agreed to the 30-day notice period/)).toBeVisible();
  });

  it('replaces always high with always low before the server answers', async () => {
    const { server } = await renderApp({
      url,
      senderRules: [{ id: 'rule-priya', pattern: 'priya@acme.example', kind: 'high' }],
    });
    server.setFaults(['slow']);

    fireEvent(screen.getByLabelText('Always low priority'), 'valueChange', true);
    await advanceTime();

    expect(isSwitchOn('Always low priority')).toBe(true);
    expect(isSwitchOn('Always high priority')).toBe(false);
  });

  it('asks before it removes a rule that covers the whole domain', async () => {
    await renderApp({
      url,
      senderRules: [{ id: 'rule-acme', pattern: 'acme.example', kind: 'high' }],
    });

    fireEvent(screen.getByLabelText('Always high priority'), 'valueChange', false);

    expect(screen.getByText('Mail from acme.example will be ranked as usual.')).toBeVisible();
  });
});

describe('the panel in a thread', () => {
  it('shows the facts about the person', async () => {
    await openThread();

    expect(screen.getByText('Head of procurement at Acme.')).toBeVisible();
  });

  it('shows how late a promise is', async () => {
    await openThread();

    expect(screen.getByText('You owe: Send the price list')).toBeVisible();
    expect(screen.getByText('1 day late')).toBeVisible();
  });

  it('shows the thread summary when expanded', async () => {
    const { user } = await openThread();

    await user.press(screen.getByRole('button', { name: '1 more' }));

    expect(screen.getByText('So far: Legal has agreed.')).toBeVisible();
  });

  it('ticks a promise before the server answers', async () => {
    const { server, user } = await openThread();
    server.setFaults(['slow']);

    await user.press(screen.getByRole('checkbox', { name: 'Send the price list' }));

    expect(screen.getByRole('checkbox', { name: 'Send the price list' })).toBeChecked();
  });

  it('opens the Person screen', async () => {
    const { user } = await openThread();

    await user.press(screen.getByRole('button', { name: 'About Priya' }));

    expect(await screen.findByRole('heading', { name: 'Priya Nair' })).toBeVisible();
  });
});
