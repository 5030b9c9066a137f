import { screen } from '@testing-library/react-native';
import { renderApp } from '../support/renderApp';

const url = 'dayfold://insights';

it('labels the bar of each of the eight weeks for screen readers', async () => {
  await renderApp({ url });

  expect(screen.getAllByRole('radio', { name: /hours saved$/ })).toHaveLength(8);
  expect(screen.getByRole('radio', { name: 'This week: 4.1 hours saved' })).toBeChecked();
});

it('shows the total and the breakdown of the week whose bar is pressed', async () => {
  const { user } = await renderApp({ url });

  await user.press(screen.getByRole('radio', { name: /^4–10 January/ }));

  expect(screen.getByText('Saved last week')).toBeVisible();
  expect(screen.getByText('3h 24m')).toBeVisible();
  expect(screen.getByText('184 emails ranked')).toBeVisible();
});

it.each([
  [15, '20m more'],
  [5, 'Last week 40m'],
])('compares %i drafts with the 10 of last week as "%s"', async (draft, expected) => {
  await renderApp({ url, weeklyActionCounts: [{ draft }, { draft: 10 }] });

  expect(screen.getByText(expected)).toBeVisible();
});

it('explains the estimate with the rates from the server', async () => {
  const { user } = await renderApp({ url });

  await user.press(screen.getByRole('button', { name: 'How we estimate this' }));

  expect(screen.getByText('0.5 min per email ranked')).toBeVisible();
});

it('shows the first-week state, with a next step, to a new user', async () => {
  await renderApp({ url, weeklyActionCounts: [] });

  expect(screen.getByText('Your chart starts here')).toBeVisible();
  expect(screen.getByRole('button', { name: 'Go to my inbox' })).toBeVisible();
});
