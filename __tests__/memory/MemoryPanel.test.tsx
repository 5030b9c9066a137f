import { screen } from '@testing-library/react-native';
import { buildFact, buildMemoryItem } from '../../dev/api-server/features/assistant/memory';
import { buildThread, PRIYA } from '../../dev/api-server/features/mail/builders';
import { renderApp } from '../support/renderApp';

function openThread() {
  const commitments = [buildMemoryItem({ dueAt: '2027-01-11T23:59:00Z' })];
  const summary = buildMemoryItem({ id: 'summary', kind: 'thread', content: 'Legal has agreed.' });
  const memory = { person: PRIYA, summary, facts: [buildFact()], commitments };
  return renderApp({ url: 'dayfold://threads/renewal', threads: [buildThread({ memory })] });
}

it('shows the facts and how late a promise is', async () => {
  await openThread();

  expect(screen.getByText('Head of procurement at Acme.')).toBeVisible();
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
