import Ellipsis from 'lucide-react-native/icons/ellipsis';
import type { ReactNode } from 'react';
import styled from 'styled-components/native';
import type { MemoryItemResponse } from '../../api/generated';
import { isOverdue } from '../../hooks/useCommitmentText';
import { useIsNarrowWindow } from '../../hooks/useIsNarrowWindow';
import { spacing } from '../../theme';
import { Icon, ListRow, Row } from '../ui';
import CommitmentCheckbox from './CommitmentCheckbox';
import MemoryItemMenu from './MemoryItemMenu';

interface Props {
  commitment: MemoryItemResponse;
  detail: string;
  action?: ReactNode;
  onOpenThread: (threadId: string) => void;
}

export default function CommitmentRow({ commitment, detail, action, onOpenThread }: Props) {
  const isNarrow = useIsNarrowWindow();
  const inlineAction = isNarrow ? undefined : action;

  return (
    <MemoryItemMenu item={commitment} onOpenThread={onOpenThread}>
      {openMenu => (
        <>
          <ListRow
            title={commitment.content}
            titleColor={commitment.status === 'done' ? 'labelTertiary' : 'label'}
            detail={detail}
            detailColor={isOverdue(commitment) ? 'error' : 'labelSecondary'}
            leading={<CommitmentCheckbox commitment={commitment} />}
            trailing={inlineAction}
            indicator={
              inlineAction ? null : <Icon icon={Ellipsis} size={18} color="labelSecondary" />
            }
            onPress={openMenu}
          />
          {isNarrow && action ? <ActionLine $justify="flex-end">{action}</ActionLine> : null}
        </>
      )}
    </MemoryItemMenu>
  );
}

const ActionLine = styled(Row)`
  padding: 0 ${spacing.lg}px ${spacing.md}px;
`;
