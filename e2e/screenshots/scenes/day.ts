import type { DayResponse } from '../../../src/api/generated';
import { patchResponse } from '../routes';
import type { Scenes } from '../scene';
import { disconnectNetwork, fillField, pressControl } from '../steps';

export const dayScenes: Scenes = {
  day: { path: '/day' },
  'day-next-week': { path: '/day?date=2027-01-20' },
  'day-holiday': { path: '/day?date=2027-03-26' },
  'day-date-picker': { path: '/day', steps: ['Choose a date'] },
  'day-empty': { user: 'free', path: '/day' },
  'day-queued': {
    path: '/day',
    steps: ['Find a time', disconnectNetwork, 'Book'],
  },
  'day-failed': {
    path: '/day',
    routes: {
      '/day': patchResponse<DayResponse>(({ proposals }) => ({
        proposals: proposals.map(proposal => ({
          ...proposal,
          status: 'failed',
          failureReason: 'calendar_unavailable',
        })),
      })),
    },
  },
  'day-event': { path: '/day', steps: [/^Q1 planning/] },
  'day-reschedule': { path: '/day', steps: [/^Design review, 14/, 'Reschedule'] },
  'find-time': { threadWith: 'Priya', steps: ['More', 'Find a time'] },
  'find-time-focus': { path: '/day', steps: ['Find a time', pressControl('radio', 'Focus time')] },
  'find-time-suggestions': { path: '/day', steps: ['Find a time', fillField('With', 'ma')] },
  'find-time-no-slot': { path: '/day?date=2027-03-26', steps: ['Find a time'] },
  'find-time-locked': { user: 'free', path: '/day', steps: ['Find a time'] },
  'find-time-discard': {
    path: '/day',
    steps: ['Find a time', fillField('Title', 'Kick-off'), 'Close'],
  },
};
