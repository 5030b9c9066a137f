import type { Page } from '@playwright/test';
import { createUser, expect, openApp, test, type TestUser } from './support';

const MESSAGE_ID = '<courier@example.org>';
const QUESTION = {
  headers: { 'Message-ID': MESSAGE_ID },
  subject: 'Courier',
  text: 'Could you confirm the delivery address today?',
};

async function openInboxWithDraft(page: Page, user: TestUser) {
  await user.receiveMessages(QUESTION);
  await openApp(page, user);
  await expect(page.getByRole('button', { name: 'Approve draft' })).toBeVisible();
}

for (const provider of ['gmail', 'outlook'] as const) {
  test(`sending a draft through ${provider} delivers it and saves four minutes`, async ({
    page,
  }) => {
    const user = await createUser({ provider });
    await openInboxWithDraft(page, user);
    await page.getByText('Courier', { exact: true }).click();

    await page.getByRole('button', { name: 'Send', exact: true }).click();

    await expect(page.getByRole('heading', { name: 'Inbox clear' })).toBeVisible();
    await expect.poll(user.mailbox.listDeliveries).toHaveLength(1);
    await page.getByRole('tab', { name: 'Insights' }).click();
    await expect(page.getByText('1 approved')).toBeVisible();
    await expect(page.getByText('4m', { exact: true }).last()).toBeVisible();
  });
}

test('a draft approved offline is queued, and sent once the network returns', async ({
  page,
  context,
}) => {
  const user = await createUser();
  await openInboxWithDraft(page, user);
  await context.setOffline(true);

  await page.getByRole('button', { name: 'Approve draft' }).click();
  await expect(page.getByText('Queued')).toBeVisible();
  await context.setOffline(false);

  await expect(page.getByRole('heading', { name: 'Inbox clear' })).toBeVisible();
  await expect.poll(user.mailbox.listDeliveries).toHaveLength(1);
});

test('only the corrected text is delivered after Undo', async ({ page }) => {
  const user = await createUser();
  await openInboxWithDraft(page, user);
  await page.getByRole('button', { name: 'Approve draft' }).click();
  await page.getByRole('button', { name: 'Undo' }).click();
  await expect(page.getByText('Not sent. Your draft is still here.')).toBeVisible();

  await page.getByText('Courier', { exact: true }).click();
  await page.getByRole('button', { name: 'Edit', exact: true }).click();
  await page.getByRole('textbox', { name: 'Your reply' }).fill('Use the side entrance.');
  await page.getByRole('button', { name: 'Send', exact: true }).click();

  await expect
    .poll(user.mailbox.listDeliveries)
    .toEqual([expect.stringMatching(/\r?\n\r?\nUse the side entrance\.\s*$/)]);
});

test('a reply is held when unseen mail arrived in its thread', async ({ page, context }) => {
  const user = await createUser();
  await openInboxWithDraft(page, user);
  await context.setOffline(true);
  await page.getByRole('button', { name: 'Approve draft' }).click();
  await user.mailbox.addMessage({
    subject: 'Re: Courier',
    text: 'Never mind, we found it.',
    headers: { 'In-Reply-To': MESSAGE_ID, References: MESSAGE_ID },
  });

  await context.setOffline(false);

  await expect(page.getByRole('button', { name: 'Send anyway' })).toBeVisible();
  expect(await user.mailbox.listDeliveries()).toEqual([]);
});
