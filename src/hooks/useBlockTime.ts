import { useBlockTimeMutation } from '../api/generated';
import { useDateFormat } from './useDateFormat';
import { useProposalText } from './useProposalText';
import { useToast } from './useToast';
import { useUpgrade } from './useUpgrade';

/** Requests a focus proposal for a commitment and opens the date that shows it. */
export function useBlockTime(onOpenDay: (date: string, proposalId: string) => void) {
  const [requestBlock, { isLoading }] = useBlockTimeMutation();
  const { getLocalDate } = useDateFormat();
  const { getNoSlotMessage } = useProposalText();
  const { showToast, showError } = useToast();
  const { retryAfterUpgrade } = useUpgrade();

  async function blockTime(commitmentId: string): Promise<void> {
    try {
      const { items, noSlot } = await retryAfterUpgrade(() =>
        requestBlock({ commitmentId }).unwrap(),
      );
      if (noSlot) {
        showToast({ message: getNoSlotMessage(noSlot), icon: 'error' });
      } else {
        const [proposal] = items;
        onOpenDay(getLocalDate(proposal.newStart), proposal.id);
      }
    } catch (error) {
      showError(error);
    }
  }

  return { blockTime, isLoading };
}
