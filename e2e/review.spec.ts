import type { Page } from '@playwright/test';
import { createUser, expect, openApp, test } from './support';

/** Opens Home for a user with `count` reply drafts. Starter has no proposals. */
async function prepareDecisions(page: Page, count: number) {
  const user = await createUser({ tier: 'starter' });
  const messages = Array.from({ length: count }, (_value, index) => ({
    from: `client${index}@example.org`,
    subject: `Order ${index}`,
    text: `Please confirm order ${index}.`,
  }));
  await user.receiveMessages(...messages);
  await expect
    .poll(async () => (await user.api.get('/review')).data.items.length, { timeout: 45_000 })
    .toBe(count);
  const reviewResponse = page.waitForResponse(/\/review$/);
  await openApp(page, user);
  await (await reviewResponse).finished();
  await page.getByRole('button', { name: `Review ${count}` }).waitFor();
  return user;
}

test('ten decisions take ten taps', async ({ page }) => {
  const user = await prepareDecisions(page, 10);
  await page.getByRole('button', { name: 'Review 10' }).click();

  for (let tapCount = 0; tapCount < 10; tapCount += 1) {
    await page.getByRole('button', { name: 'Approve', exact: true }).click();
  }

  await expect(page.getByText('You made 10 decisions.')).toBeVisible();
  await expect.poll(user.mailbox.listDeliveries).toHaveLength(10);
});

test('Review works offline and sends only what was approved and not undone', async ({
  page,
  context,
}) => {
  const user = await prepareDecisions(page, 2);
  await context.setOffline(true);
  await page.getByRole('button', { name: 'Review 2' }).click();
  const approveButton = page.getByRole('button', { name: 'Approve', exact: true });

  await approveButton.dblclick();
  await page.getByRole('button', { name: 'Undo' }).click();
  await expect(page.getByRole('heading', { name: '1 of 2' })).toBeVisible();
  await page.getByRole('button', { name: 'Archive', exact: true }).click();
  const approvedSubject = await page.getByRole('heading', { name: /^Order/ }).innerText();
  await approveButton.click();
  await page.getByRole('button', { name: 'Done' }).click();
  await context.setOffline(false);

  await expect
    .poll(user.mailbox.listDeliveries)
    .toEqual([expect.stringContaining(`Subject: Re: ${approvedSubject}`)]);
  await expect(page.getByText('Inbox clear')).toBeVisible();
});
