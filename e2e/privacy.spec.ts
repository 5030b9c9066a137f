import { readFile } from 'node:fs/promises';
import { createUser, expect, openApp, signInByEmail, test, type TestUser } from './support';

let user: TestUser;

test.beforeEach(async ({ page }) => {
  user = await createUser();
  await user.receiveMessages({ subject: 'Budget review', text: 'The figures are ready.' });
  await openApp(page, user);
  await page.getByText('Budget review').waitFor();
  await page.getByRole('button', { name: 'Settings' }).click();
});

test('the export holds the user’s mail', async ({ page, context }) => {
  const downloadEvent = context.waitForEvent('download');

  await page.getByRole('button', { name: 'Export data' }).click();

  const download = await downloadEvent;
  const records = JSON.parse(await readFile(await download.path(), 'utf8'));
  expect(records.messages).toMatchObject([{ subject: 'Budget review' }]);
});

test('signing in after deleting the account shows empty onboarding', async ({ page }) => {
  await page.getByRole('button', { name: 'Delete account' }).click();
  await page.getByRole('button', { name: 'Delete everything' }).click();
  await page.getByText('Your account is deleted').waitFor();

  await signInByEmail(page, user.email);

  await expect(page.getByRole('heading', { name: 'Connect your mail' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Go to my inbox' })).toBeHidden();
});
