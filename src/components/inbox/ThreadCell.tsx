import { memo } from 'react';
import styled from 'styled-components/native';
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
  return (
    <CardSlice $isFirst={startsCard} $isLast={endsCard}>
      <CollapsingView isCollapsed={rowProps.isCollapsing}>
        <InboxRow {...rowProps} />
        {!startsCard && <InsetSeparator />}
      </CollapsingView>
    </CardSlice>
  );
}

export default memo(ThreadCell);

const InsetSeparator = styled(Separator)`
  position: absolute;
  top: 0;
  right: 0;
  left: ${TEXT_INSET}px;
`;
