import type { DraftResponse, ThreadResponse } from '../../../src/api/generated';
import { patchResponse } from '../routes';
import type { Scene, Scenes } from '../scene';
import { disconnectNetwork } from '../steps';
import { patchDraft } from './responses';

/** Matches a thread's UUID, but not `offline` or `snoozed`. */
const THREAD_PATH = '/threads/*-*';

function buildDraftScene(changes: Partial<DraftResponse>): Scene {
  const handler = patchResponse<ThreadResponse>(thread => patchDraft(thread, changes));
  return { threadWith: 'Priya', routes: { [THREAD_PATH]: handler } };
}

export const threadScenes: Scenes = {
  thread: { threadWith: 'Priya' },
  'thread-memory': { threadWith: 'Priya', steps: [/^\d+ more$/] },
  'thread-editing': { threadWith: 'Priya', steps: ['Edit'] },
  'thread-regenerate': { threadWith: 'Priya', steps: ['Regenerate'] },
  'thread-menu': { threadWith: 'Priya', steps: ['More'] },
  'thread-snooze': { threadWith: 'Priya', steps: ['Snooze'] },
  'thread-snooze-time': { threadWith: 'Priya', steps: ['Snooze', 'Choose a time'] },
  'thread-proposal': { threadWith: 'Jonas' },
  'thread-long-draft': { threadWith: 'Daniel' },
  'thread-recipients': { threadWith: 'Daniel', steps: [/^To Daniel/] },
  'thread-placeholder': { threadWith: 'Tom' },
  'thread-html': { threadWith: 'Hillside' },
  'thread-long-content': { threadWith: 'Maximiliana' },
  'thread-japanese': { threadWith: '田中' },
  'thread-arabic': { threadWith: 'ليلى' },
  'thread-generating': { threadWith: 'Ruth', steps: ['Draft for me'] },
  'thread-queued': { threadWith: 'Priya', steps: [disconnectNetwork, 'Send', /Contract renewal/] },
  'thread-draft-unavailable': buildDraftScene({ status: 'unavailable', body: '' }),
  'thread-failed': buildDraftScene({ status: 'failed' }),
  'thread-held': buildDraftScene({ status: 'held' }),
  'thread-unknown': buildDraftScene({ status: 'unknown' }),
  'thread-resend': { ...buildDraftScene({ status: 'unknown' }), steps: ['Send again'] },
  'thread-discard': { ...buildDraftScene({ status: 'edited' }), steps: ['Discard'] },
  'thread-read-only': {
    threadWith: 'Priya',
    routes: { [THREAD_PATH]: patchResponse<ThreadResponse>(() => ({ isReadOnly: true })) },
  },
};
