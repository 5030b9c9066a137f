import { useSubmitReceiptMutation } from '../api/billing';
import type { SubscriptionResponse } from '../api/generated';
import type { StoreTransaction } from '../services/billing';
import { useServices } from '../services/ServicesContext';

/** A transaction that the server has not stored stays unfinished, so the store replays it. */
export function useRedeemTransaction() {
  const { billing, crashReporter } = useServices();
  const [submitReceipt] = useSubmitReceiptMutation();

  return async (transaction: StoreTransaction): Promise<SubscriptionResponse> => {
    const subscription = await submitReceipt({ receiptRequest: transaction }).unwrap();
    // The tier is already granted, so a failure here must not read as a failed purchase.
    await billing.finishTransaction(transaction).catch(crashReporter.reportError);
    return subscription;
  };
}
