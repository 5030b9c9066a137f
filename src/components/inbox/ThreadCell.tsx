import { memo } from 'react';
import styled from 'styled-components/native';
import { getColor, radius } from '../../theme';
import type { ThreadItem } from '../../utils/inboxItems';
import type { RowCommandHandler } from '../../utils/rowCommands';
import { Separator } from '../ui';
import CollapsingView from './CollapsingView';
import InboxRow from './InboxRow';
import { TEXT_INSET } from './rowMetrics';

interface Props extends Pick<
  ThreadItem,
  'thread' | 'replyAction' | 'isCollapsing' | 'startsCard' | 'endsCard'
> {
  onCommand: RowCommandHandler;
}

/** One row's slice of the card that consecutive rows form. */
function ThreadCell({ startsCard, endsCard, ...rowProps }: Props) {
  return (
    <CardSlice $topRadius={startsCard ? radius.card : 0} $bottomRadius={endsCard ? radius.card : 0}>
      <CollapsingView isCollapsed={rowProps.isCollapsing}>
        <InboxRow {...rowProps} />
        {!startsCard && <InsetSeparator />}
      </CollapsingView>
    </CardSlice>
  );
}

export default memo(ThreadCell);

const CardSlice = styled.View<{ $topRadius: number; $bottomRadius: number }>`
  overflow: hidden;
  border-top-left-radius: ${({ $topRadius }) => $topRadius}px;
  border-top-right-radius: ${({ $topRadius }) => $topRadius}px;
  border-bottom-left-radius: ${({ $bottomRadius }) => $bottomRadius}px;
  border-bottom-right-radius: ${({ $bottomRadius }) => $bottomRadius}px;
  background-color: ${getColor('card')};
`;

const InsetSeparator = styled(Separator)`
  position: absolute;
  top: 0;
  right: 0;
  left: ${TEXT_INSET}px;
`;
