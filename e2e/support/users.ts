import type { AxiosInstance } from 'axios';
import { randomUUID } from 'node:crypto';
import type { Provider, Tier } from '../../src/api/generated';
import { control, createApiClient } from './clients';
import { getMailbox, type TestMessage } from './mailbox';

interface UserOptions {
  /** Null connects no mailbox. */
  provider?: Provider | null;
  tier?: Tier;
  timezone?: string;
}

export type TestUser = Awaited<ReturnType<typeof createUser>>;

const createdUserClients: AxiosInstance[] = [];

export function createEmailAddress(): string {
  return `mia@${randomUUID().slice(0, 8)}.example`;
}

/** Signs a new user up through the real API, with an empty mailbox at the user's address. */
export async function createUser({
  provider = 'gmail',
  tier = 'worklife',
  timezone = 'Europe/London',
}: UserOptions = {}) {
  const email = createEmailAddress();
  const response = await control.post('/users', { email, provider, tier, timezone });
  const token: string = response.data.token;
  const api = createApiClient(token);
  const mailbox = getMailbox(email);
  createdUserClients.push(api);

  return {
    email,
    token,
    api,
    mailbox,
    /** Adds the messages to the mailbox and requests a sync, without waiting for it. */
    async receiveMessages(...messages: TestMessage[]): Promise<void> {
      for (const message of messages) {
        await mailbox.addMessage(message);
      }
      await api.post('/sync');
    },
    async connectMailbox(mailboxProvider: Provider) {
      const address = createEmailAddress();
      await control.post('/accounts', { token, address, provider: mailboxProvider });
      return getMailbox(address);
    },
  };
}

/** Skips a user who is already deleted (401) or who owns a team (409). */
export async function deleteCreatedUsers(): Promise<void> {
  for (const api of createdUserClients.splice(0)) {
    await api.delete('/account', { validateStatus: status => [204, 401, 409].includes(status) });
  }
}
