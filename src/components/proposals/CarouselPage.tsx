import isEqual from 'fast-deep-equal';
import { memo } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { radius } from '../../theme';
import type { ProposalView } from '../../utils/proposalViews';
import CarouselPosition from './CarouselPosition';
import MailProposalCard from './MailProposalCard';
import ProposalCard from './ProposalCard';

interface Props {
  view: ProposalView;
  index: number;
  count: number;
  width: number;
  onSelectIndex: (index: number) => void;
  onOpenThread: (threadId: string) => void;
}

function CarouselPage({ view, index, count, width, onSelectIndex, onOpenThread }: Props) {
  const { threadId } = view.proposal;
  const position = count > 1 && (
    <CarouselPosition index={index} count={count} onPress={() => onSelectIndex(index + 1)} />
  );

  return (
    <ScrollView
      alwaysBounceVertical={false}
      contentContainerStyle={styles.content}
      style={[styles.page, { width }]}
    >
      {threadId ? (
        <MailProposalCard
          view={view}
          threadId={threadId}
          trailing={position}
          onOpenThread={onOpenThread}
        />
      ) : (
        <ProposalCard view={view} trailing={position} />
      )}
    </ScrollView>
  );
}

export default memo(CarouselPage, isEqual);

const styles = StyleSheet.create({
  page: { flexGrow: 0, flexShrink: 0, borderRadius: radius.card },
  content: { flexGrow: 1 },
});
