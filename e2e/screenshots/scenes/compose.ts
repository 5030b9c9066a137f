import type { PageThreadRow } from '../../../src/api/generated';
import type { RouteHandler, Scenes } from '../scene';
import { disconnectNetwork, fillField } from '../steps';
import { UNSENT_STATUSES } from './responses';

const WRITING_STEPS = [
  'Compose',
  fillField('To', 'priya@acme.example'),
  fillField('Subject', 'Price list for 2027'),
  fillField('Message', 'Hi Priya,\n\nThe new prices are ready. Shall I walk you through them?'),
];

/** Answers with the inbox's replies, changed into new messages in each state. */
const listUnsentDrafts: RouteHandler = async route => {
  const url = new URL('/messages', route.request().url()).href;
  const inbox: PageThreadRow = await (await route.fetch({ url })).json();
  const replies = inbox.items.flatMap(row => row.draft ?? []);
  const json = [...UNSENT_STATUSES, 'edited'].map((status, index) => ({
    ...replies[index],
    kind: 'new',
    status,
    threadId: null,
  }));
  await route.fulfill({ json });
};

export const composeScenes: Scenes = {
  compose: { steps: WRITING_STEPS },
  'compose-empty': { steps: ['Compose'] },
  'compose-invalid': { steps: [...WRITING_STEPS, fillField('To', 'lee@'), 'Send'] },
  'compose-account': { steps: ['Compose', /^From/] },
  'compose-assistant': { steps: ['Compose', 'Write it for me'] },
  'compose-forward': { threadWith: 'Priya', steps: ['More', 'Forward'] },
  drafts: { path: '/drafts', routes: { '/drafts': listUnsentDrafts } },
  'drafts-queued': { steps: [...WRITING_STEPS, disconnectNetwork, 'Send', 'Compose', 'Drafts'] },
  'drafts-empty': { user: 'free', path: '/drafts' },
};
