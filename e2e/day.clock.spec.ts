import type { Page } from '@playwright/test';
import { control, createUser, expect, openApp, test, type TestUser } from './support';

// London is on UTC until 28 March 2027. Good Friday is 26 March.
const TUESDAY_MORNING = '2027-03-23T08:00:00Z';
const DAY_BEFORE_GOOD_FRIDAY = '2027-03-25T08:00:00Z';
const LEE = { name: 'Lee Park', address: 'lee@example.org' };

async function createSchedulingUser(): Promise<TestUser> {
  const user = await createUser();
  await user.api.patch('/me', { workStart: '09:00', workEnd: '17:00', holidayRegion: 'GB-ENG' });
  await user.api.patch('/agents', { focusProtector: { enabled: false } });
  return user;
}

async function listInvitations(user: TestUser) {
  return (await control.get(`/mailboxes/${user.email}/invitations`)).data;
}

function getSlots(page: Page) {
  return page.getByRole('radiogroup', { name: 'Best times' }).getByRole('radio');
}

test('a focus block avoids a meeting and stays in working hours', async ({ page, setClock }) => {
  await setClock(TUESDAY_MORNING);
  const user = await createSchedulingUser();
  await user.mailbox.addEvent({
    title: 'Q1 planning',
    start: '2027-03-24T10:00:00Z',
    end: '2027-03-24T11:00:00Z',
  });
  await user.api.post('/sync');
  await openApp(page, user, '/day?date=2027-03-24');
  await expect(page.getByRole('button', { name: 'Q1 planning, 10:00–11:00' })).toBeVisible();

  await page.getByRole('button', { name: 'Find a time' }).click();
  await page.getByRole('radio', { name: 'Focus time' }).click();
  await page.getByRole('radio', { name: '1h', exact: true }).click();

  await expect(getSlots(page)).toHaveText([
    /Tomorrow, 11:15/,
    /Tomorrow, 13:15/,
    /Tomorrow, 15:15/,
  ]);
});

test('no slot is proposed on a bank holiday', async ({ page, setClock }) => {
  await setClock(DAY_BEFORE_GOOD_FRIDAY);
  await openApp(page, await createSchedulingUser(), '/day');

  await page.getByRole('radio', { name: 'Friday 26 March' }).click();
  await page.getByRole('button', { name: 'Find a time' }).click();

  await expect(page.getByText('Tomorrow is Good Friday')).toBeVisible();
  await expect(getSlots(page)).toHaveCount(0);
  await expect(page.getByRole('button', { name: 'Show Tue 30 Mar' })).toBeVisible();
});

test('booking a meeting invites its attendee', async ({ page, setClock }) => {
  await setClock(TUESDAY_MORNING);
  const user = await createSchedulingUser();
  await openApp(page, user, '/day?date=2027-03-24');

  await page.getByRole('button', { name: 'Find a time' }).click();
  await page.getByRole('textbox', { name: 'Title' }).fill('Renewal kick-off');
  await page.getByRole('textbox', { name: 'With' }).fill('"Park, Lee" <Lee@example.org>');
  await page.getByRole('button', { name: 'Book and invite Lee' }).click();

  await expect(
    page.getByRole('button', { name: 'Renewal kick-off, 09:00–09:30 · 2 people' }),
  ).toBeVisible();
  expect(await listInvitations(user)).toMatchObject([
    { kind: 'created', recipients: [LEE.address] },
  ]);
});

test('Reschedule on Home moves the meeting and replies in one tap', async ({ page, setClock }) => {
  await setClock(TUESDAY_MORNING);
  const user = await createSchedulingUser();
  await user.mailbox.addEvent({
    title: 'Design review',
    start: '2027-03-23T14:00:00Z',
    end: '2027-03-23T15:00:00Z',
    attendees: [LEE],
  });
  await user.api.post('/sync');
  await expect.poll(async () => (await user.api.get('/day')).data.events).toHaveLength(1);
  await user.receiveMessages({
    subject: 'Design review',
    text: 'Can we move the design review to tomorrow at 15:30?',
  });
  await openApp(page, user);
  await expect(page.getByText(/I.ve moved/)).toBeVisible();

  await page.getByRole('button', { name: /^Reschedule/ }).click();

  await expect.poll(() => user.mailbox.listDeliveries()).toHaveLength(1);
  expect(await listInvitations(user)).toMatchObject([
    { kind: 'updated', recipients: [LEE.address], start: '2027-03-24T15:30:00Z' },
  ]);
});

test('swiping the timeline opens the next day', async ({ page, setClock }) => {
  await setClock(DAY_BEFORE_GOOD_FRIDAY);
  await openApp(page, await createSchedulingUser(), '/day');
  await expect(page.getByText('09:00', { exact: true })).toBeVisible();

  await page.mouse.move(320, 600);
  await page.mouse.down();
  await page.mouse.move(100, 600, { steps: 8 });
  await page.mouse.up();

  await expect(page.getByText('Good Friday')).toBeVisible();
});
