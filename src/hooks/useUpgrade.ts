import { useNavigation } from '@react-navigation/native';
import { isApiError, isTierLimitError } from '../api/errors';
import { useLazyGetSubscriptionQuery } from '../api/generated';
import { isTierLimitLifted } from '../utils/subscription';

/** Resumes an action that the Paywall interrupted. */
export function useUpgrade() {
  const navigation = useNavigation();
  const [fetchSubscription] = useLazyGetSubscriptionQuery();

  function waitForFocus(): Promise<void> {
    return new Promise(resolve => {
      const unsubscribe = navigation.addListener('focus', () => {
        unsubscribe();
        resolve();
      });
    });
  }

  /** Resolves when the Paywall has closed, to whether a purchase lifted the limit `code`. */
  async function waitForUpgrade(code: string): Promise<boolean> {
    await waitForFocus();
    // A purchase invalidates the cached subscription, so closing without one needs no request.
    const preferCacheValue = true;
    const { data: subscription } = await fetchSubscription(undefined, preferCacheValue);
    return subscription !== undefined && isTierLimitLifted(code, subscription);
  }

  /** Repeats a request that a tier limit refused, if the user upgrades on the Paywall. */
  async function retryAfterUpgrade<Result>(sendRequest: () => Promise<Result>): Promise<Result> {
    try {
      return await sendRequest();
    } catch (error) {
      if (isApiError(error) && isTierLimitError(error) && (await waitForUpgrade(error.code))) {
        return sendRequest();
      }
      throw error;
    }
  }

  return { waitForUpgrade, retryAfterUpgrade };
}
