import type {
  BriefResponse,
  InsightsResponse,
  PageReviewCard,
  ReviewCard,
} from '../../../src/api/generated';
import { patchResponse } from '../routes';
import type { Scene, Scenes } from '../scene';
import { scrollToText } from '../steps';

export const PERSON_PATH = '/people/priya@acme.example';

function buildReviewScene(isIncluded: (card: ReviewCard) => boolean): Scene {
  const handler = patchResponse<PageReviewCard>(({ items }) => ({
    items: items.filter(isIncluded).slice(0, 1),
  }));
  return { path: '/review', routes: { '/review': handler } };
}

function buildBriefScene(changes: Partial<BriefResponse>): Scene {
  return { path: '/brief', routes: { '/brief': patchResponse<BriefResponse>(() => changes) } };
}

export const assistantScenes: Scenes = {
  review: { path: '/review' },
  'review-undo': { path: '/review', steps: ['Approve'] },
  'review-move': buildReviewScene(card => card.proposal?.type === 'move' && card.thread !== null),
  'review-focus': buildReviewScene(card => card.proposal?.type === 'protect'),
  'review-follow-up': buildReviewScene(card => card.kind === 'follow_up'),
  'review-finished': { ...buildReviewScene(card => card.kind === 'draft'), steps: ['Archive'] },
  'review-empty': { user: 'free', path: '/review' },
  brief: { path: '/brief' },
  'brief-end': { path: '/brief', steps: [scrollToText('Lunch with Sam')] },
  'brief-outdated': buildBriefScene({ isOutdated: true }),
  'brief-scheduled': buildBriefScene({ status: 'scheduled', generatedAt: null }),
  'brief-preparing': buildBriefScene({ status: 'preparing', generatedAt: null }),
  'brief-empty': { user: 'free', path: '/brief' },
  insights: { path: '/insights' },
  'insights-estimate': { path: '/insights', steps: ['How we estimate this'] },
  'insights-empty': { user: 'free', path: '/insights' },
  'insights-crash': {
    path: '/insights',
    routes: { '/insights': patchResponse<InsightsResponse>(() => ({ weeks: undefined })) },
  },
  person: { path: PERSON_PATH },
  'person-menu': { path: PERSON_PATH, steps: [/From “/] },
  'person-edit': { path: PERSON_PATH, steps: [/From “/, 'Edit'] },
  'person-forget': { path: PERSON_PATH, steps: [/From “/, 'Delete'] },
  'person-empty': { user: 'free', path: PERSON_PATH },
  agents: { path: '/agents' },
  'agents-locked': { user: 'free', path: '/agents' },
  'agent-triage': { path: '/agents', steps: [/^Triage settings/] },
  'agent-triage-priorities': { path: '/agents', steps: [/^Triage settings/, /^What matters/] },
  'agent-triage-sender': { path: '/agents', steps: [/^Triage settings/, 'Add a private sender'] },
  'agent-drafting': { path: '/agents', steps: [/^Drafting settings/] },
  'agent-scheduler': { path: '/agents', steps: [/^Scheduler settings/] },
  'agent-scheduler-length': { path: '/agents', steps: [/^Scheduler settings/, /^Usual length/] },
  'agent-follow-up': { path: '/agents', steps: [/^Follow-up settings/] },
  'agent-focus': { path: '/agents', steps: [/^Focus Protector settings/] },
  'agent-focus-hours': { path: '/agents', steps: [/^Focus Protector settings/, /^Focus hours/] },
};
