import { ScrollView, StyleSheet, View } from 'react-native';
import type { ThreadResponse } from '../api/generated';
import ReplyPanel from '../components/drafts/ReplyPanel';
import MemoryPanel from '../components/memory/MemoryPanel';
import MessageList from '../components/thread/MessageList';
import ThreadActions from '../components/thread/ThreadActions';
import ThreadPreview from '../components/thread/ThreadPreview';
import ThreadProposal from '../components/thread/ThreadProposal';
import ThreadSkeleton from '../components/thread/ThreadSkeleton';
import ThreadTitle from '../components/thread/ThreadTitle';
import { QueryView, Screen, StackHeader } from '../components/ui';
import { useIsFirstFrame } from '../hooks/useIsFirstFrame';
import { useIsShortWindow } from '../hooks/useIsShortWindow';
import { useProposalViews } from '../hooks/useProposalViews';
import { useThread } from '../hooks/useThread';
import { spacing } from '../theme';

interface Props {
  threadId: string;
  isEditing?: boolean;
  onBack: () => void;
  onSent: () => void;
  onFindTime: (thread: ThreadResponse) => void;
  onForward: (thread: ThreadResponse) => void;
  onOpenPerson: (address: string) => void;
}

export default function ThreadScreen({
  threadId,
  isEditing = false,
  onBack,
  onSent,
  onFindTime,
  onForward,
  onOpenPerson,
}: Props) {
  const { query, view, previewRow } = useThread(threadId);
  const isShort = useIsShortWindow();
  const proposal = view?.thread.proposal;
  const proposalView = useProposalViews(proposal ? [proposal] : [], query).at(0);

  // A light first frame lets the push transition start before the messages are rendered.
  const isFirstFrame = useIsFirstFrame();

  const actions = view && !isFirstFrame && (
    <ThreadActions
      thread={view.thread}
      onDismissed={onBack}
      onFindTime={onFindTime}
      onForward={onForward}
    />
  );

  const header = <StackHeader actions={actions} onBack={onBack} />;

  function renderMemory({ memory }: ThreadResponse) {
    return <MemoryPanel memory={memory} onOpenPerson={onOpenPerson} />;
  }

  function renderMessages({ messages }: ThreadResponse) {
    return <MessageList messages={messages} />;
  }

  if (previewRow) {
    return (
      <Screen isScrollable={false} header={header}>
        <ScrollView contentContainerStyle={styles.content}>
          <ThreadPreview row={previewRow} />
        </ScrollView>
      </Screen>
    );
  }
  if (isFirstFrame) {
    return <Screen isScrollable={false} header={header} />;
  }
  return (
    <Screen
      isScrollable={false}
      header={header}
      footer={view && <ReplyPanel view={view} isInitiallyEditing={isEditing} onSent={onSent} />}
    >
      <ScrollView
        contentContainerStyle={styles.content}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
      >
        <QueryView query={query} skeleton={<ThreadSkeleton />}>
          {thread => (
            <>
              <ThreadTitle thread={thread} />
              {isShort ? renderMessages(thread) : renderMemory(thread)}
              {proposalView && (
                <View>
                  <ThreadProposal
                    view={proposalView}
                    hasReply={Boolean(view?.reply.content?.body)}
                  />
                </View>
              )}
              {isShort ? renderMemory(thread) : renderMessages(thread)}
            </>
          )}
        </QueryView>
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.md, padding: spacing.lg, paddingTop: 0 },
});
