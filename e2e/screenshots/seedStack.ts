import { execSync } from 'node:child_process';
import { control } from '../support/clients';
import type { UserName } from './scene';

// The sample data is dated relative to the clock, and a weekday morning fills Day and Brief.
const START_TIME = '2027-01-12T09:41:00Z';

const USERS: Record<UserName, object> = {
  sample: { email: 'alex@northwind.example', provider: null, tier: 'none' },
  free: { email: 'mia@studio.example', provider: 'gmail', tier: 'none' },
  invited: { email: 'lee@northwind.example', provider: 'gmail', tier: 'none' },
  unconnected: { email: 'noah@studio.example', provider: null, tier: 'none' },
};

/** Sign-in is rate limited, so the workers inherit one session per user from the environment. */
export default async function seedStack() {
  await control.put('/clock', { now: START_TIME });
  execSync('npm run dev:seed');
  for (const [userName, user] of Object.entries(USERS)) {
    const response = await control.post('/users', { ...user, timezone: 'Europe/London' });
    process.env[`SESSION_TOKEN_${userName}`] = response.data.token;
  }
  return () => control.put('/clock', { now: null });
}
