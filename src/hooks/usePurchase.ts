import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { getErrorMessage, isApiError } from '../api/errors';
import { useLazyGetSubscriptionQuery, type Tier } from '../api/generated';
import type { Product } from '../services/billing';
import { useServices } from '../services/ServicesContext';
import { isBilledByOtherStore } from '../utils/subscription';
import { useRedeemTransaction } from './useRedeemTransaction';
import { useToast } from './useToast';

type StoreOperation = 'purchase' | 'restore';

interface Notice {
  tone: 'info' | 'error';
  message: string;
}

export function usePurchase(onSuccess: () => void) {
  const { t } = useTranslation();
  const { billing, haptics } = useServices();
  const { showToast } = useToast();
  const redeemTransaction = useRedeemTransaction();
  const [fetchSubscription] = useLazyGetSubscriptionQuery();
  const [pendingOperation, setPendingOperation] = useState<StoreOperation | null>(null);
  const [notice, setNotice] = useState<Notice | null>(null);

  function describeTier(tier: Tier): string {
    return t('billing.activated', { tier: t(`billing.tiers.${tier}`) });
  }

  function reportSuccess(message: string): void {
    haptics.playSuccess();
    showToast({ message });
    onSuccess();
  }

  /** The user has paid at this point, so only the server's refusal is reported as a failure. */
  function reportVerificationError(error: unknown): void {
    const isRefusal = isApiError(error) && error.status !== null && error.status < 429;
    setNotice(
      isRefusal
        ? { tone: 'error', message: getErrorMessage(error) }
        : { tone: 'info', message: t('billing.paywall.unconfirmed') },
    );
  }

  async function purchaseProduct({ tier, period }: Product): Promise<void> {
    // Fetching also shows that the server is reachable before the store takes a payment.
    const currentSubscription = await fetchSubscription().unwrap();
    if (isBilledByOtherStore(currentSubscription, billing.store)) {
      setNotice({ tone: 'info', message: t('billing.billedByOtherStore') });
      return;
    }
    const result = await billing.purchase(tier, period, currentSubscription.accountToken);
    if (result.outcome === 'success') {
      await redeemTransaction(result.transaction).then(subscription => {
        const isInEffect = subscription.tier === tier && subscription.period === period;
        reportSuccess(isInEffect ? describeTier(tier) : t('billing.paywall.changeDeferred'));
      }, reportVerificationError);
    } else if (result.outcome === 'pending') {
      setNotice({ tone: 'info', message: t('errors.payment_pending') });
    } else if (result.outcome === 'failed') {
      setNotice({ tone: 'error', message: t('billing.paywall.failed') });
    }
  }

  async function restorePurchases(): Promise<void> {
    const transaction = await billing.restore();
    const tier = transaction ? (await redeemTransaction(transaction)).tier : 'none';
    if (tier === 'none') {
      setNotice({ tone: 'info', message: t('billing.paywall.nothingToRestore') });
    } else {
      reportSuccess(describeTier(tier));
    }
  }

  async function runOperation(name: StoreOperation, operation: () => Promise<void>): Promise<void> {
    setNotice(null);
    setPendingOperation(name);
    try {
      await operation();
    } catch (error) {
      setNotice({ tone: 'error', message: getErrorMessage(error) });
    } finally {
      setPendingOperation(null);
    }
  }

  return {
    notice,
    pendingOperation,
    startPurchase: (product: Product) => runOperation('purchase', () => purchaseProduct(product)),
    startRestore: () => runOperation('restore', restorePurchases),
  };
}
