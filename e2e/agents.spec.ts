import { randomUUID } from 'node:crypto';
import { control, createUser, expect, openApp, test, type TestUser } from './support';

const QUESTION = { subject: 'Renewal', text: 'Could you sign the renewal?' };

function buildMarkedQuestion(marker: string) {
  return { subject: marker, text: `Could you confirm ${marker} today?` };
}

/** The task name of each recorded AI request that holds `text`. */
async function listAiTaskNames(text: string): Promise<string[]> {
  const response = await control.get<{ taskName: string }[]>('/ai-requests', {
    params: { contains: text },
  });
  return response.data.map(request => request.taskName);
}

async function getAgents(user: TestUser) {
  return (await user.api.get('/agents')).data;
}

test('with Triage switched off, new mail is drafted but not ranked', async ({ page }) => {
  const user = await createUser();
  await openApp(page, user, '/agents');

  await page.getByRole('switch', { name: 'Triage' }).click();
  await expect.poll(() => getAgents(user)).toMatchObject({ triage: { enabled: false } });
  await user.receiveMessages(QUESTION);
  await page.getByRole('button', { name: 'Back', exact: true }).click();

  await expect(page.getByRole('button', { name: 'Approve draft' })).toBeVisible();
  const { data: inbox } = await user.api.get('/messages');
  expect(inbox.items).toMatchObject([{ rankingStatus: 'off', priorityScore: null }]);
});

test('"Always low priority" reranks a thread at once and is listed under Triage', async ({
  page,
}) => {
  const user = await createUser();
  await user.receiveMessages(QUESTION);
  await openApp(page, user);
  await expect(page.getByText('High', { exact: true })).toBeVisible();

  await page.getByRole('button', { name: /Renewal/ }).click();
  await page.getByRole('button', { name: 'More', exact: true }).click();
  await page.getByRole('button', { name: 'Always low priority' }).click();
  await page.getByRole('button', { name: 'Back', exact: true }).click();

  await expect(page.getByText('Low', { exact: true })).toBeVisible();
  await page.getByRole('button', { name: 'Agents' }).click();
  await page.getByRole('button', { name: /^Triage settings/ }).click();
  await expect(page.getByRole('button', { name: 'Remove lee@example.org' })).toBeVisible();
});

test('mail from or to a private domain never reaches the AI service', async ({ page }) => {
  const user = await createUser();
  // The emulator records the requests of every test, so each marker is unique.
  const privateMarker = `private-${randomUUID()}`;
  const ordinaryMarker = `ordinary-${randomUUID()}`;
  await openApp(page, user, '/agents');
  await page.getByRole('button', { name: /^Triage settings/ }).click();
  await page.getByRole('button', { name: 'Add a private sender' }).click();
  await page.getByRole('textbox', { name: 'Address or domain' }).fill(' @Clinic.Example ');
  await page.getByRole('button', { name: 'Add', exact: true }).click();
  await expect(page.getByText('Everyone at clinic.example')).toBeVisible();
  // High priority puts the private thread into the brief.
  await user.api.post('/sender-rules', { pattern: 'clinic.example', kind: 'high' });

  await user.receiveMessages(
    { ...buildMarkedQuestion(privateMarker), from: 'ana@clinic.example' },
    { ...buildMarkedQuestion(privateMarker), to: 'ana@clinic.example', label: 'sent' },
    buildMarkedQuestion(ordinaryMarker),
  );
  await expect.poll(() => listAiTaskNames(ordinaryMarker)).toContain('draft');
  const { data: brief } = await user.api.post('/brief');

  expect(brief.matters).toContainEqual(expect.objectContaining({ subject: privateMarker }));
  expect(await listAiTaskNames(ordinaryMarker)).toEqual(
    expect.arrayContaining(['analysis', 'draft', 'brief_summary']),
  );
  expect(await listAiTaskNames(privateMarker)).toEqual([]);
});
