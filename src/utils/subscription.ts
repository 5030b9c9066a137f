import type { SubscriptionResponse } from '../api/generated';

/** A purchase in `store` would then be charged as well, because neither store knows the other. */
export function isBilledByOtherStore(subscription: SubscriptionResponse, store: string): boolean {
  return subscription.tier !== 'none' && subscription.store !== store;
}
