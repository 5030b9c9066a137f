import type { Locator, Page } from '@playwright/test';
import { control, createUser, expect, openApp, test } from './support';

const HOUR_MS = 3_600_000;
const NOTE = { subject: 'Workshop notes', text: 'Here are my notes from the workshop.' };

function buildNewsletter(subject: string) {
  const headers = { 'List-Unsubscribe': '<mailto:leave@news.example>', Precedence: 'bulk' };
  return { subject, headers, from: 'Weekly <noreply@news.example>', text: `Stories of ${subject}` };
}

async function swipeRow(page: Page, row: Locator, direction: 'left' | 'right') {
  await row.hover();
  const { y } = (await row.boundingBox())!;
  const [startX, endX] = direction === 'left' ? [320, 100] : [100, 320];
  await page.mouse.move(startX, y);
  await page.mouse.down();
  await page.mouse.move(endX, y, { steps: 10 });
  await page.mouse.up();
}

test('mail that is three days old appears below the Older divider', async ({ page }) => {
  const user = await createUser();
  await user.receiveMessages(
    { ...NOTE, subject: 'Old note', receivedAt: new Date(Date.now() - 72 * HOUR_MS) },
    { ...NOTE, subject: 'New note', receivedAt: new Date(Date.now() - HOUR_MS) },
  );

  await openApp(page, user);

  const getTop = async (text: string) =>
    (await page.getByText(text, { exact: true }).boundingBox())!.y;
  await expect(async () => {
    expect(await getTop('New note')).toBeLessThan(await getTop('Older'));
    expect(await getTop('Older')).toBeLessThan(await getTop('Old note'));
  }).toPass();
});

test('new mail appears without a refresh', async ({ page }) => {
  const user = await createUser();
  await openApp(page, user);
  await expect(page.getByRole('heading', { name: 'Inbox clear' })).toBeVisible();

  await user.receiveMessages(NOTE);

  await expect(page.getByText('Workshop notes')).toBeVisible();
});

test('a revoked Outlook token shows a reconnect banner and read-only mail', async ({ page }) => {
  const user = await createUser({ provider: 'outlook' });
  await user.receiveMessages(NOTE);
  await openApp(page, user);
  await expect(page.getByText('Workshop notes')).toBeVisible();

  await user.mailbox.revokeTokens();
  await user.api.post('/sync');

  await expect(page.getByText(/account signed out\.$/)).toBeVisible();
  await expect(page.getByRole('button', { name: 'Reconnect' })).toBeVisible();
  await expect(page.getByText('Read-only')).toBeVisible();
});

test('a thread that was never opened is readable after a cold start without the server', async ({
  page,
  baseURL,
}) => {
  const user = await createUser();
  await user.receiveMessages(
    ...[1, 2, 3, 4, 5, 6].map(number => buildNewsletter(`Week ${number}`)),
  );
  await openApp(page, user);
  await page.waitForFunction(() => localStorage['persist:cache']?.includes('replyDefaults'));

  await page.route(
    url => url.origin !== baseURL,
    route => route.abort(),
  );
  await page.reload();
  await expect(page.getByText(/^Offline/)).toBeVisible();
  await page.getByText('Week 4').click();

  await expect(page.getByText('Stories of Week 4')).toBeVisible();
});

test('swiping left archives the message at the provider', async ({ page }) => {
  const user = await createUser();
  await user.receiveMessages(NOTE);
  await openApp(page, user);

  await swipeRow(page, page.getByText('Workshop notes'), 'left');

  await expect(page.getByRole('heading', { name: 'Inbox clear' })).toBeVisible();
  await expect
    .poll(async () => (await control.get(`/mailboxes/${user.email}/messages`)).data)
    .toMatchObject([{ label: 'archive' }]);
});

test('swiping right moves a thread to Snoozed until tomorrow', async ({ page }) => {
  const user = await createUser();
  await user.receiveMessages(NOTE);
  await openApp(page, user);

  await swipeRow(page, page.getByText('Workshop notes'), 'right');
  await page.getByRole('button', { name: /^Tomorrow/ }).click();

  await expect(page.getByRole('heading', { name: 'Inbox clear' })).toBeVisible();
  await page.getByRole('button', { name: 'Snoozed 1' }).click();
  await expect(page.getByRole('button', { name: /Workshop notes.*Tomorrow, 09:00/ })).toBeVisible();
});

test('Archive all low priority removes only that mail, until Undo', async ({ page }) => {
  const user = await createUser();
  await user.receiveMessages(NOTE, buildNewsletter('Week 1'), buildNewsletter('Week 2'));
  await openApp(page, user);
  const lowPriorityChips = page.getByText('Low', { exact: true });
  await expect(lowPriorityChips).toHaveCount(2);

  await page.getByRole('button', { name: 'Archive all low priority' }).click();

  await expect(page.getByText('Archived 2 low-priority emails')).toBeVisible();
  await expect(lowPriorityChips).toHaveCount(0);
  await expect(page.getByText('Workshop notes')).toBeVisible();
  await page.getByRole('button', { name: 'Undo' }).click();
  await expect(lowPriorityChips).toHaveCount(2);
});
