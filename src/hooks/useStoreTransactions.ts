import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { isApiError } from '../api/errors';
import { useGetSubscriptionQuery } from '../api/generated';
import type { StoreTransaction } from '../services/billing';
import { useServices } from '../services/ServicesContext';
import { selectHasNetwork } from '../store/connectivitySlice';
import { useAppSelector } from '../store/hooks';
import { useRedeemTransaction } from './useRedeemTransaction';
import { useToast } from './useToast';

/** Verifies the store transactions that arrive outside the Paywall. */
export function useStoreTransactions(): void {
  const { t } = useTranslation();
  const { billing, crashReporter } = useServices();
  const { showToast } = useToast();
  const redeemTransaction = useRedeemTransaction();
  const hasNetwork = useAppSelector(selectHasNetwork);
  const currentTier = useGetSubscriptionQuery().data?.tier;

  const handleTransaction = useEffectEvent(async (transaction: StoreTransaction) => {
    try {
      const { tier } = await redeemTransaction(transaction);
      if (currentTier && tier !== currentTier) {
        showToast({ message: t('billing.activated', { tier: t(`billing.tiers.${tier}`) }) });
      }
    } catch (error) {
      // The store replays a transaction that the server refused or never received.
      if (!isApiError(error)) {
        crashReporter.reportError(error);
      }
    }
  });

  // Subscribing replays the unfinished transactions, which retries them when the network returns.
  useEffect(() => {
    if (hasNetwork) {
      return billing.onTransaction(transaction => handleTransaction(transaction));
    }
  }, [billing, hasNetwork]);

  // Recovers a subscription that the server does not know, such as one from a deleted account.
  useEffect(() => {
    if (currentTier === 'none') {
      billing.currentEntitlement().then(
        transaction => transaction && handleTransaction(transaction),
        error => console.warn('currentEntitlement failed', error),
      );
    }
  }, [billing, currentTier]);
}
