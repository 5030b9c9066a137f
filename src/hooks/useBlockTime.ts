import { useBlockTimeMutation } from '../api/generated';
import { useDateFormat } from './useDateFormat';
import { useProposalText } from './useProposalText';
import { useToast } from './useToast';

/** Requests a focus proposal for a commitment and opens the date that shows it. */
export function useBlockTime(onOpenDay: (date: string, proposalId: string) => void) {
  const [requestBlock, { isLoading }] = useBlockTimeMutation();
  const { getLocalDate } = useDateFormat();
  const { getNoSlotMessage } = useProposalText();
  const { showToast, showError } = useToast();

  async function blockTime(commitmentId: string): Promise<void> {
    const { data, error } = await requestBlock({ commitmentId });
    if (!data) {
      showError(error);
    } else if (data.noSlot) {
      showToast({ message: getNoSlotMessage(data.noSlot), icon: 'error' });
    } else {
      const [proposal] = data.items;
      onOpenDay(getLocalDate(proposal.newStart), proposal.id);
    }
  }

  return { blockTime, isLoading };
}
