import { useNavigation } from '@react-navigation/native';
import { useGenerateReplyMutation } from '../api/generated';
import { useToast } from './useToast';

/** Drafts a follow-up in a thread. Nothing is sent until the user approves the draft. */
export function useNudge(onDraftReady: (threadId: string) => void) {
  const navigation = useNavigation();
  const { showError } = useToast();
  const [generateReply, { isLoading }] = useGenerateReplyMutation();

  async function requestNudge(threadId: string): Promise<void> {
    const { error } = await generateReply({
      threadId,
      generateReplyRequest: { kind: 'follow_up' },
    });
    if (error) {
      showError(error);
    } else if (navigation.isFocused()) {
      // The AI can take seconds, during which the user may have left the screen.
      onDraftReady(threadId);
    }
  }

  return { requestNudge, isLoading };
}
