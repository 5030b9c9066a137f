import type {
  AccountResponse,
  ReceivedInvitationResponse,
  StyleSampleResponse,
  SubscriptionResponse,
  TeamResponse,
  UserResponse,
} from '../../../../src/api/generated';
import type { Route } from '../../route';
import { accountRoutes, buildProviderAccount } from './accountRoutes';
import { authRoutes } from './authRoutes';
import { billingRoutes } from './billingRoutes';
import { buildSubscription, buildUser } from './builders';
import { settingsRoutes } from './settingsRoutes';
import { createStyleSamples, styleRoutes } from './styleRoutes';
import { teamRoutes } from './teamRoutes';

export * from './builders';

export interface CustomerRecords {
  me: UserResponse;
  accounts: AccountResponse[];
  subscription: SubscriptionResponse;
  styleSamples: StyleSampleResponse[];
  team: TeamResponse | null;
  receivedInvitations: ReceivedInvitationResponse[];
}

export function createCustomerRecords(): CustomerRecords {
  return {
    me: buildUser(),
    accounts: [buildProviderAccount('gmail'), buildProviderAccount('outlook')],
    subscription: buildSubscription('worklife'),
    styleSamples: createStyleSamples(),
    team: null,
    receivedInvitations: [],
  };
}

export const customerRoutes: Route[] = [
  ...accountRoutes,
  ...authRoutes,
  ...billingRoutes,
  ...settingsRoutes,
  ...styleRoutes,
  ...teamRoutes,
];
