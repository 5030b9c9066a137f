import { useEffect, useEffectEvent, useState } from 'react';
import { useListProductsQuery } from '../api/billing';
import { useGetSubscriptionQuery } from '../api/generated';
import type { BillingPeriod, PaidTier } from '../services/billing';
import { findProduct, getYearlySavingPercent } from '../utils/pricing';
import { usePurchase } from './usePurchase';

export function usePaywall(onClose: () => void) {
  const productsQuery = useListProductsQuery();
  const { data: subscription } = useGetSubscriptionQuery();
  const purchase = usePurchase(onClose);
  const [tier, selectTier] = useState<PaidTier>('worklife');
  const [period, selectPeriod] = useState<BillingPeriod>('year');
  const [initialTier] = useState(subscription?.tier);
  const products = productsQuery.data ?? [];
  const currentTier = subscription?.tier ?? 'none';
  const hasNewPaidTier =
    Boolean(initialTier) && currentTier !== initialTier && currentTier !== 'none';
  const closePaywall = useEffectEvent(onClose);

  // A pending purchase can complete while the Paywall is still open.
  useEffect(() => {
    if (hasNewPaidTier) {
      closePaywall();
    }
  }, [hasNewPaidTier]);

  return {
    ...purchase,
    productsQuery,
    tier,
    period,
    selectedProduct: findProduct(products, tier, period),
    savingPercent: getYearlySavingPercent(products, tier),
    isCurrentPlan: currentTier === tier && subscription?.period === period,
    selectTier,
    selectPeriod,
  };
}
