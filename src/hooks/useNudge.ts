import { useNavigation } from '@react-navigation/native';
import { useGenerateReplyMutation } from '../api/generated';
import { useToast } from './useToast';
import { useUpgrade } from './useUpgrade';

/** Drafts a follow-up in a thread. Nothing is sent until the user approves the draft. */
export function useNudge(onDraftReady: (threadId: string) => void) {
  const navigation = useNavigation();
  const { showError } = useToast();
  const { retryAfterUpgrade } = useUpgrade();
  const [generateReply, { isLoading }] = useGenerateReplyMutation();

  async function requestNudge(threadId: string): Promise<void> {
    try {
      await retryAfterUpgrade(() =>
        generateReply({ threadId, generateReplyRequest: { kind: 'follow_up' } }).unwrap(),
      );
      // The AI can take seconds, during which the user may have left the screen.
      if (navigation.isFocused()) {
        onDraftReady(threadId);
      }
    } catch (error) {
      showError(error);
    }
  }

  return { requestNudge, isLoading };
}
