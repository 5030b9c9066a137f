import { memo, useEffect, useRef } from 'react';
import type { SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';
import styled from 'styled-components/native';
import { useIsNarrowWindow } from '../../hooks/useIsNarrowWindow';
import { spacing } from '../../theme';
import type { ThreadItem } from '../../utils/inboxItems';
import type { RowCommandHandler } from '../../utils/rowCommands';
import { CardSlice, Separator } from '../ui';
import CollapsingView from './CollapsingView';
import InboxRow from './InboxRow';
import { TEXT_INSET } from './rowMetrics';

interface Props extends Pick<
  ThreadItem,
  'thread' | 'replyAction' | 'isCollapsing' | 'startsCard' | 'endsCard'
> {
  onCommand: RowCommandHandler;
}

function ThreadCell({ startsCard, endsCard, isCollapsing, ...rowProps }: Props) {
  const swipeableRef = useRef<SwipeableMethods>(null);
  const separatorInset = useIsNarrowWindow() ? spacing.lg : TEXT_INSET;

  // A swiped row closes after an Undo, and when its cell is recycled for another thread.
  useEffect(() => {
    if (!isCollapsing) {
      swipeableRef.current?.reset();
    }
  }, [isCollapsing, rowProps.thread.threadId]);

  return (
    <CardSlice $isFirst={startsCard} $isLast={endsCard}>
      <CollapsingView isCollapsed={isCollapsing}>
        <InboxRow {...rowProps} swipeableRef={swipeableRef} />
        {!startsCard && <InsetSeparator style={{ left: separatorInset }} />}
      </CollapsingView>
    </CardSlice>
  );
}

export default memo(ThreadCell);

const InsetSeparator = styled(Separator)`
  position: absolute;
  top: 0;
  right: 0;
`;
