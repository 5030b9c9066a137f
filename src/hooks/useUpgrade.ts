import { useNavigation } from '@react-navigation/native';
import { isApiError, isTierLimitError } from '../api/errors';
import { useLazyGetSubscriptionQuery } from '../api/generated';
import { isTierLimitLifted } from '../utils/subscription';

/** Resumes an action that the Paywall interrupted. */
export function useUpgrade() {
  const navigation = useNavigation();
  const [fetchSubscription] = useLazyGetSubscriptionQuery();

  function waitForPaywallToClose(): Promise<void> {
    const stack = navigation.getParent() ?? navigation;
    return new Promise(resolve => {
      const unsubscribe = stack.addListener('state', () => {
        if (!stack.getState()?.routes.some(({ name }) => name === 'Paywall')) {
          unsubscribe();
          resolve();
        }
      });
    });
  }

  /** Resolves to whether the Paywall returned to this screen with the limit `code` lifted. */
  async function waitForUpgrade(code: string): Promise<boolean> {
    await waitForPaywallToClose();
    // A purchase invalidates the cached subscription, so closing without one needs no request.
    const preferCacheValue = true;
    const { data: subscription } = await fetchSubscription(undefined, preferCacheValue);
    const isLifted = subscription !== undefined && isTierLimitLifted(code, subscription);
    return isLifted && navigation.isFocused();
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
