import { control, createUser, expect, openApp, test, type TestUser } from './support';

const ATTACHMENT_BASE64 = Buffer.from('%PDF-1.7 floor plan').toString('base64');
const MULTIPART_BODY = [
  '--boundary',
  'Content-Type: text/plain',
  '',
  'The plan is attached.',
  '--boundary',
  'Content-Type: application/pdf',
  'Content-Disposition: attachment; filename="plan.pdf"',
  'Content-Transfer-Encoding: base64',
  '',
  ATTACHMENT_BASE64,
  '--boundary--',
].join('\r\n');

async function waitForDelivery({ mailbox }: TestUser) {
  await expect.poll(mailbox.listDeliveries).toHaveLength(1);
  const [delivery] = await mailbox.listDeliveries();
  return delivery;
}

test('a message written from an instruction is saved and goes to a pasted list', async ({
  page,
}) => {
  const user = await createUser();
  await openApp(page, user);
  await page.getByRole('button', { name: 'Compose' }).click();

  await page
    .getByRole('textbox', { name: 'To' })
    .fill('"Größer, Jan" <jan@example.org>; kim@example.org');
  await expect(page.getByRole('button', { name: 'Remove Größer, Jan' })).toBeVisible();
  await page.getByRole('button', { name: 'Write it for me' }).click();
  await page.getByRole('textbox', { name: 'What should it say?' }).fill('Ask for the contract');
  await page.getByRole('button', { name: 'Write it', exact: true }).click();
  await expect(page.getByRole('textbox', { name: 'Message' })).toHaveValue(/the contract/);
  await page.goto('/drafts');
  await page.getByRole('button', { name: /^To Größer, Jan/ }).click();
  await page.getByRole('button', { name: 'Send' }).click();

  const delivery = await waitForDelivery(user);
  expect(delivery).toMatch(/^To: [^<]+<jan@example\.org>,\s+kim@example\.org/m);
  expect(delivery).toContain('the contract');
});

test('reply-all adds the other recipients but not the user', async ({ page }) => {
  const user = await createUser();
  await user.receiveMessages({
    subject: 'Venue',
    text: 'The venue is booked.',
    headers: { Cc: 'kim@example.org' },
  });
  await openApp(page, user);
  await page.getByText('Venue', { exact: true }).click();
  await page.getByRole('button', { name: 'Write a reply' }).click();
  await page.getByRole('textbox', { name: 'Your reply' }).fill('Thank you both.');

  await page.getByRole('button', { name: /^To Lee Park/ }).click();
  await page.getByRole('switch', { name: 'Reply to all' }).check();
  await page.getByRole('button', { name: 'Send' }).click();

  const delivery = await waitForDelivery(user);
  expect(delivery.match(/^(To|Cc): .*/gm)).toEqual([
    'To: "Lee Park" <lee@example.org>',
    'Cc: kim@example.org',
  ]);
});

test('a forward carries the note, the original text and its attachment', async ({ page }) => {
  const user = await createUser();
  await user.receiveMessages({
    subject: 'Floor plan',
    text: MULTIPART_BODY,
    headers: { 'Content-Type': 'multipart/mixed; boundary=boundary' },
  });
  await openApp(page, user);
  await page.getByText('Floor plan', { exact: true }).click();
  await page.getByRole('button', { name: 'More', exact: true }).click();
  await page.getByRole('button', { name: 'Forward' }).click();

  await page.getByRole('textbox', { name: 'To' }).fill('kim@example.org');
  await page.getByRole('textbox', { name: 'Message' }).fill('For your records.');
  await page.getByRole('button', { name: 'Send' }).click();

  const delivery = await waitForDelivery(user);
  expect(delivery).toContain('Subject: Fwd: Floor plan');
  expect(delivery).toMatch(/For your records\..*The plan is attached\./s);
  expect(delivery).toContain('filename="plan.pdf"');
  expect(delivery).toContain(ATTACHMENT_BASE64);
});

test('Home reports a new message that the provider refused', async ({ page }) => {
  const user = await createUser();
  const failures = [{ operation: 'mail.send', kind: 'rejected' }];
  await control.put('/faults', { failures }, { params: { mailbox: user.mailbox.address } });
  await openApp(page, user);
  await page.getByRole('button', { name: 'Compose' }).click();
  await page.getByRole('textbox', { name: 'To' }).fill('kim@example.org');
  await page.getByRole('textbox', { name: 'Subject' }).fill('Plan');
  await page.getByRole('textbox', { name: 'Message' }).fill('Here is the plan.');

  await page.getByRole('button', { name: 'Send', exact: true }).click();

  await expect(page.getByText('One message needs your attention.')).toBeVisible();
});
