import type {
  BillingPeriod,
  DraftUsageResponse,
  ReceiptRequest,
  SubscriptionResponse,
  Tier,
} from '../../../../src/api/generated';
import { defineRoute, type Route } from '../../route';
import { buildSubscription } from './builders';

export const billingRoutes: Route[] = [
  defineRoute<SubscriptionResponse>('GET /subscription', ({ records }) => records.subscription),
  defineRoute<SubscriptionResponse, ReceiptRequest>(
    'POST /subscription/receipts',
    ({ records, body }) => {
      const [, tier, period] = body.receipt.split(':') as [string, Tier, BillingPeriod];
      records.subscription = { ...buildSubscription(tier), period };
      return records.subscription;
    },
  ),
  defineRoute<DraftUsageResponse>('GET /drafts/usage', ({ records }) => ({
    usedCount: 12,
    limit: records.subscription.limits.monthlyDraftCount,
    resetsAt: '2027-02-01T00:00:00Z',
  })),
];
