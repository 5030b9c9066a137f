import { memo } from 'react';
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

function ThreadCell({ startsCard, endsCard, ...rowProps }: Props) {
  const separatorInset = useIsNarrowWindow() ? spacing.lg : TEXT_INSET;

  return (
    <CardSlice $isFirst={startsCard} $isLast={endsCard}>
      <CollapsingView isCollapsed={rowProps.isCollapsing}>
        <InboxRow {...rowProps} />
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
