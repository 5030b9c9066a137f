import type { MembershipResponse } from '../../../src/api/generated';
import { patchResponse } from '../routes';
import type { Scene, Scenes, Step } from '../scene';
import { changeDeviceTimeZone, fillField, pressControl, scrollToText } from '../steps';
import { patchLastAccount } from './responses';

function buildPurchaseScene(outcome: 'failed' | 'pending'): Scene {
  const setOutcome: Step = page =>
    page.evaluate(value => {
      window.fakes.billing.outcome = value;
    }, outcome);
  return { user: 'free', path: '/team', steps: ['Create a team', setOutcome, /^Subscribe/] };
}

export const settingsScenes: Scenes = {
  settings: { path: '/settings' },
  'settings-end': { path: '/settings', steps: [scrollToText('Sign out')] },
  'settings-name': { path: '/settings', steps: [/Alex Morgan/] },
  'settings-theme': { path: '/settings', steps: [/^Theme/] },
  'settings-sign-out': { path: '/settings', steps: ['Sign out'] },
  'settings-delete': { user: 'free', path: '/settings', steps: ['Delete account'] },
  'working-hours': { path: '/settings', steps: [/^Working hours/] },
  'time-zone': { path: '/settings', steps: [/^Time zone/] },
  'time-zone-offer': { steps: [changeDeviceTimeZone('America/Los_Angeles')] },
  'time-picker': { path: '/settings', steps: [/^Brief time/] },
  holidays: { path: '/settings', steps: [/^Holidays/] },
  privacy: { path: '/settings', steps: ['Privacy'] },
  licenses: { path: '/settings', steps: ['Licences'] },
  samples: { path: '/settings', steps: [/^Writing samples/] },
  'samples-empty': { user: 'free', path: '/settings', steps: [/^Writing samples/] },
  'samples-add': { user: 'free', path: '/settings', steps: [/^Writing samples/, 'Add a sample'] },
  accounts: { path: '/accounts' },
  'accounts-expired': {
    path: '/accounts',
    routes: { '/accounts': patchLastAccount({ status: 'expired', isWritable: false }) },
  },
  'accounts-paused': {
    path: '/accounts',
    routes: { '/accounts': patchLastAccount({ pauseReason: 'tier_limit', isWritable: false }) },
  },
  'accounts-rename': { path: '/accounts', steps: ['Rename Work'] },
  'accounts-disconnect': { path: '/accounts', steps: ['Disconnect Work'] },
  subscription: { path: '/settings', steps: [/^Subscription/] },
  'subscription-free': { user: 'free', path: '/settings', steps: [/^Subscription/] },
  paywall: { user: 'free', path: '/settings', steps: [/^Subscription/, 'See plans'] },
  'paywall-failed': buildPurchaseScene('failed'),
  'paywall-pending': buildPurchaseScene('pending'),
  team: { path: '/team' },
  'team-invite': { path: '/team', steps: ['Invite a member', fillField('Email address', 'kim')] },
  'team-member-menu': { path: '/team', steps: [/^Options for Jonas/] },
  'team-provider': { path: '/team', steps: [pressControl('switch', 'Allow Outlook')] },
  'team-retention': { path: '/team', steps: [/^Keep data for/] },
  'team-as-member': {
    path: '/team',
    routes: {
      '/team': patchResponse<MembershipResponse>(({ team }) => ({
        team: team && { ...team, role: 'member' },
      })),
    },
  },
  'team-empty': { user: 'free', path: '/team' },
  'team-invitation': { user: 'invited', path: '/team' },
};
