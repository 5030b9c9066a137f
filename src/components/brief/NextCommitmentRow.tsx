import Flag from 'lucide-react-native/icons/flag';
import type { MemoryItemResponse } from '../../api/generated';
import { useCommitmentText } from '../../hooks/useCommitmentText';
import BlockTimeButton from '../memory/BlockTimeButton';
import { ListRow } from '../ui';

interface Props {
  commitment: MemoryItemResponse;
  onOpenThread: (threadId: string) => void;
  onOpenProposal: (date: string, proposalId: string) => void;
}

export default function NextCommitmentRow({ commitment, onOpenThread, onOpenProposal }: Props) {
  const { describeCommitment } = useCommitmentText();

  return (
    <ListRow
      icon={Flag}
      tone="warning"
      title={commitment.content}
      detail={describeCommitment(commitment)}
      trailing={<BlockTimeButton commitment={commitment} onOpenProposal={onOpenProposal} />}
      onPress={() => onOpenThread(commitment.threadId)}
    />
  );
}
