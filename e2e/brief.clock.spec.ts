import type { Page } from '@playwright/test';
import { createUser, expect, openApp, test } from './support';

// London is on UTC in January.
const MONDAY_MORNING = new Date('2027-01-11T09:00:00Z');
const TUESDAY_MORNING = '2027-01-12T09:00:00Z';

/** Taps the scheduled notifications whose time has come and returns their titles. */
function tapDueNotifications(page: Page): Promise<string[]> {
  return page.evaluate(() => {
    const { scheduledNotifications, tapNotification } = window.fakes.push;
    const dueNotifications = scheduledNotifications.filter(({ at }) => at.getTime() <= Date.now());
    dueNotifications.forEach(({ payload }) => tapNotification(payload));
    return dueNotifications.map(({ payload }) => payload.title);
  });
}

test('at the brief hour a notification opens the three sections', async ({ page, setClock }) => {
  await setClock('2027-01-12T06:50:00Z');
  const user = await createUser();
  await user.api.patch('/me', { briefHour: 7 });
  await user.mailbox.addEvent({
    title: 'Q1 planning',
    start: '2027-01-12T10:00:00Z',
    end: '2027-01-12T11:00:00Z',
  });
  await user.receiveMessages({ subject: 'Renewal', text: 'Please sign the renewal today.' });
  await openApp(page, user, '/brief');
  await expect(page.getByText('Your brief comes at 07:00')).toBeVisible();
  await page.getByRole('button', { name: 'Turn on' }).click();
  await page.getByRole('tab', { name: 'Home' }).click();
  expect(await tapDueNotifications(page)).toEqual([]);

  await setClock('2027-01-12T07:00:00Z');

  expect(await tapDueNotifications(page)).toEqual(['Your daily brief is ready']);
  await expect(page.getByRole('region', { name: 'Matters' })).toContainText('Renewal');
  await expect(page.getByRole('region', { name: 'Waiting' })).toContainText('No late promises');
  await expect(page.getByRole('region', { name: 'Next' })).toContainText('Q1 planning');
});

test('a commitment that was due yesterday is listed under Waiting', async ({ page, setClock }) => {
  await setClock(TUESDAY_MORNING);
  const user = await createUser();
  await user.receiveMessages({
    label: 'sent',
    subject: 'Prices',
    text: "I'll send you the price list today.",
    receivedAt: MONDAY_MORNING,
  });

  await openApp(page, user, '/brief');

  const waitingSection = page.getByRole('region', { name: 'Waiting' });
  await expect(waitingSection).toContainText('Send the price list');
  await expect(waitingSection).toContainText('You owe Lee · was due yesterday');
});

test('Nudge drafts a follow-up that goes to the person who is late', async ({ page, setClock }) => {
  await setClock(TUESDAY_MORNING);
  // The free tier prepares no follow-up in the background, so the draft comes from the tap.
  const user = await createUser({ tier: 'none' });
  await user.receiveMessages({
    subject: 'Budget',
    text: "I'll send you the budget today.",
    receivedAt: MONDAY_MORNING,
  });
  await openApp(page, user, '/brief');

  await page.getByRole('button', { name: 'Nudge Lee' }).click();
  await page.getByRole('button', { name: 'Send', exact: true }).click();

  await expect
    .poll(user.mailbox.listDeliveries)
    .toEqual([expect.stringMatching(/^To: .*lee@example\.org/m)]);
});
