import { randomUUID } from 'node:crypto';
import { control } from './clients';

export interface TestMessage {
  from?: string;
  to?: string;
  subject: string;
  text: string;
  /** Further headers, such as `Cc`, `Message-ID` or `In-Reply-To`. */
  headers?: Record<string, string>;
  label?: 'inbox' | 'sent';
  /** Defaults to the stack's current time. */
  receivedAt?: Date;
}

interface Attendee {
  address: string;
  name?: string;
}

interface TestEvent {
  title: string;
  start: Date | string;
  end: Date | string;
  isAllDay?: boolean;
  organizer?: Attendee;
  attendees?: Attendee[];
}

function buildRawMessage(mailboxAddress: string, message: TestMessage): string {
  const isSent = message.label === 'sent';
  const contact = 'Lee Park <lee@example.org>';
  const headers = {
    From: message.from ?? (isSent ? mailboxAddress : contact),
    To: message.to ?? (isSent ? contact : mailboxAddress),
    Subject: message.subject,
    'Message-ID': `<${randomUUID()}@example.org>`,
    'Content-Type': 'text/plain; charset=utf-8',
    ...message.headers,
  };
  const headerLines = Object.entries(headers).map(([name, value]) => `${name}: ${value}`);
  return [...headerLines, '', message.text].join('\r\n');
}

/** Controls the emulated mailbox and calendar at `address`. Changes reach Dayfold by a sync. */
export function getMailbox(address: string) {
  const path = `/mailboxes/${address}`;

  return {
    address,
    async addMessage(message: TestMessage): Promise<void> {
      await control.post(`${path}/messages`, buildRawMessage(address, message), {
        headers: { 'Content-Type': 'message/rfc822' },
        params: { label: message.label, receivedAt: message.receivedAt },
      });
    },
    async addEvent(event: TestEvent): Promise<void> {
      await control.post(`${path}/events`, event);
    },
    async listEvents(): Promise<{ id: string; title: string; start: string; end: string }[]> {
      return (await control.get(`${path}/events`)).data;
    },
    /** The raw text of each message that was sent from the mailbox. */
    async listDeliveries(): Promise<string[]> {
      return (await control.get(`${path}/deliveries`)).data;
    },
    async revokeTokens(): Promise<void> {
      await control.post(`${path}/revoke`);
    },
  };
}
