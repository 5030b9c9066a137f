import { createUser, expect, openApp, test } from './support';

test('search ignores accents and finds received and sent mail in every account', async ({
  page,
}) => {
  const user = await createUser();
  const outlook = await user.connectMailbox('outlook');
  await outlook.addMessage({ label: 'sent', subject: 'Hotel', text: 'I booked a room in Zürich.' });
  await user.receiveMessages(
    { subject: 'Zürich workshop', text: 'The agenda is final.' },
    { subject: 'Lunch', text: 'The canteen is closed.' },
  );
  await expect.poll(async () => (await user.api.get('/search?q=lee')).data.items.length).toBe(3);
  await openApp(page, user);
  await page.getByRole('button', { name: 'Search' }).click();

  await page.getByRole('searchbox').pressSequentially('ZURI');

  const results = page.getByRole('button', { name: /Lee Park/ });
  await expect(results).toHaveCount(2);
  await expect(results.filter({ hasText: 'Zürich workshop' })).toBeVisible();
  await results.filter({ hasText: 'To Lee Park' }).click();
  await expect(page.getByRole('heading', { name: 'Hotel' })).toBeVisible();
});
