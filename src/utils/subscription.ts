import type { SubscriptionResponse } from '../api/generated';

/** A purchase in `store` would then be charged as well, because neither store knows the other. */
export function isBilledByOtherStore(subscription: SubscriptionResponse, store: string): boolean {
  return subscription.tier !== 'none' && subscription.store !== store;
}

/** `code` is a `tier_limit_…` error code. */
export function isTierLimitLifted(code: string, { tier, limits }: SubscriptionResponse): boolean {
  switch (code) {
    case 'tier_limit_scheduling':
      return limits.hasScheduling;
    case 'tier_limit_teams':
      return limits.hasTeams;
    default:
      return tier !== 'none';
  }
}
