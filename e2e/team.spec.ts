import { createUser, expect, openApp, test, type TestUser } from './support';

async function createTeam(owner: TestUser, member: TestUser): Promise<void> {
  await owner.api.post('/team', { name: 'Northwind' });
  await owner.api.post('/team/invitations', { email: member.email });
  const [{ id, policies }] = (await member.api.get('/team')).data.receivedInvitations;
  await member.api.post(`/invitations/${id}/accept`, { policies });
}

test('an invited user joins a new team', async ({ page }) => {
  const [owner, invitee] = await Promise.all([createUser(), createUser({ tier: 'none' })]);
  await openApp(page, owner, '/team');
  await page.getByRole('button', { name: 'Create a team' }).click();
  await page.getByRole('textbox', { name: 'Team name' }).fill('Northwind');
  await page.getByRole('button', { name: 'Create', exact: true }).click();
  await page.getByRole('button', { name: 'Invite a member' }).click();
  await page.getByRole('textbox', { name: 'Email address' }).fill(invitee.email);
  await page.getByRole('button', { name: 'Send invitation' }).click();
  await page.getByText('Pending').waitFor();

  await openApp(page, invitee, '/team');
  await page.getByRole('button', { name: 'Join team' }).click();

  await expect(page.getByText('2 members')).toBeVisible();
});

test('an admin’s policy disables a member’s auto-send switch', async ({ page }) => {
  const [owner, member] = await Promise.all([createUser(), createUser()]);
  await createTeam(owner, member);
  await openApp(page, owner, '/team');

  const policyResponse = page.waitForResponse('**/team/policies');
  await page.getByRole('switch', { name: 'Allow auto-send' }).click();
  await policyResponse;

  await openApp(page, member, '/agents');
  await page.getByRole('button', { name: /^Drafting settings/ }).click();
  await expect(page.getByRole('switch', { name: 'Auto-send' })).toBeDisabled();
  await expect(page.getByText('Your team has turned auto-send off.')).toBeVisible();
});
