import type { BillingPeriod, PaidTier } from '../billing';

export interface Store {
  /** Selects the server's receipt verifier. */
  name: string;
  managementUrl: string;
  getProductId(tier: PaidTier, period: BillingPeriod): string;
}

export const APP_STORE: Store = {
  name: 'apple',
  managementUrl: 'https://apps.apple.com/account/subscriptions',
  getProductId: (tier, period) => `app.dayfold.${tier}.${period}`,
};

export const PLAY_STORE: Store = {
  name: 'google',
  managementUrl: 'https://play.google.com/store/account/subscriptions',
  getProductId: (tier, period) => `${tier}:${period}`,
};
