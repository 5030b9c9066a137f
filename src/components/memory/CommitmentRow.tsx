import Ellipsis from 'lucide-react-native/icons/ellipsis';
import type { ReactNode } from 'react';
import type { MemoryItemResponse } from '../../api/generated';
import { isOverdue } from '../../hooks/useCommitmentText';
import { Icon, ListRow } from '../ui';
import CommitmentCheckbox from './CommitmentCheckbox';
import MemoryItemMenu from './MemoryItemMenu';

interface Props {
  commitment: MemoryItemResponse;
  detail: string;
  action?: ReactNode;
  onOpenThread: (threadId: string) => void;
}

export default function CommitmentRow({ commitment, detail, action, onOpenThread }: Props) {
  return (
    <MemoryItemMenu item={commitment} onOpenThread={onOpenThread}>
      {openMenu => (
        <ListRow
          title={commitment.content}
          titleColor={commitment.status === 'done' ? 'labelTertiary' : 'label'}
          detail={detail}
          detailColor={isOverdue(commitment) ? 'error' : 'labelSecondary'}
          leading={<CommitmentCheckbox commitment={commitment} />}
          trailing={action}
          indicator={action ? null : <Icon icon={Ellipsis} size={18} color="labelSecondary" />}
          onPress={openMenu}
        />
      )}
    </MemoryItemMenu>
  );
}
