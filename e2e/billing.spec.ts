import { answerConsent, createEmailAddress, createUser, expect, openApp, test } from './support';

test.beforeEach(async ({ page }) => {
  await openApp(page, await createUser({ tier: 'none' }), '/accounts');
});

test('a second account on the free tier opens the Paywall', async ({ page }) => {
  await page.getByRole('button', { name: 'Connect Outlook' }).click();

  await expect(page.getByRole('heading', { name: 'Bring every inbox along' })).toBeVisible();
});

test('a purchase continues connecting the second account', async ({ page }) => {
  const secondAddress = createEmailAddress();
  await page.getByRole('button', { name: 'Connect Outlook' }).click();

  await page.getByRole('radio', { name: /^Starter/ }).click();
  await page.getByRole('button', { name: 'Subscribe for €86.99 a year' }).click();
  await answerConsent(page, secondAddress);

  await expect(page.getByText(secondAddress, { exact: true })).toBeVisible();
});
