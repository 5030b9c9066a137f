import {
  answerConsent,
  control,
  createEmailAddress,
  createUser,
  expect,
  getMailbox,
  getTextsInVisualOrder,
  openApp,
  signInByEmail,
  test,
} from './support';

for (const providerName of ['Gmail', 'Outlook']) {
  test(`a new user connects ${providerName} and sees ranked mail`, async ({ page }) => {
    const email = createEmailAddress();
    await control.post('/mailboxes', { address: email, provider: providerName.toLowerCase() });
    await getMailbox(email).addMessage({
      subject: 'Contract deadline',
      text: 'Urgent: can you approve the contract today?',
    });
    await getMailbox(email).addMessage({
      from: 'Shop <news@shop.example>',
      subject: 'Weekly offers',
      text: 'Ten ideas for the weekend.',
      headers: { 'List-Unsubscribe': '<mailto:leave@shop.example>' },
    });
    await page.goto('/');

    await signInByEmail(page, email);
    await page.getByRole('button', { name: `Connect ${providerName}` }).click();
    await answerConsent(page, email);
    await page.getByRole('button', { name: 'Go to my inbox' }).click();

    const subjectsAndPriorities = page.getByText(/^(Contract deadline|Weekly offers|High|Low)$/);
    await expect
      .poll(() => getTextsInVisualOrder(subjectsAndPriorities))
      .toEqual(['Contract deadline', 'High', 'Weekly offers', 'Low']);
  });
}

for (const providerName of ['Apple', 'Google']) {
  test(`a new user signs in with ${providerName}`, async ({ page }) => {
    const email = createEmailAddress();
    await page.goto('/');

    await page.getByRole('button', { name: `Continue with ${providerName}` }).click();
    await answerConsent(page, email);

    await expect(page.getByText(`Signed in as ${email}`)).toBeVisible();
  });
}

test('an address that Microsoft has not verified is confirmed by code only once', async ({
  page,
}) => {
  const email = createEmailAddress();
  await page.goto('/');
  await page.getByRole('button', { name: 'Continue with Microsoft' }).click();
  await answerConsent(page, email);
  await page.getByRole('heading', { name: 'Confirm your email' }).waitFor();
  await signInByEmail(page, email);
  await page.getByRole('button', { name: 'Sign out' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();

  await page.getByRole('button', { name: 'Continue with Microsoft' }).click();
  await answerConsent(page, email);

  await expect(page.getByText(`Signed in as ${email}`)).toBeVisible();
});

test('a retry connects the account after denied consent', async ({ page }) => {
  const user = await createUser({ provider: null });
  await openApp(page, user);
  await page.getByRole('button', { name: 'Connect Gmail' }).click();
  await answerConsent(page, user.email, 'Deny');
  await page.getByText('You didn’t allow access, so nothing was connected.').waitFor();

  await page.getByRole('button', { name: 'Try again' }).click();
  await answerConsent(page, user.email);

  await expect(page.getByRole('button', { name: 'Go to my inbox' })).toBeVisible();
});
