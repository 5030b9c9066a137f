import type { MemoryItemResponse } from '../../api/generated';
import { useMemoryActions } from '../../hooks/useMemoryActions';
import { Checkbox } from '../ui';

interface Props {
  commitment: MemoryItemResponse;
}

export default function CommitmentCheckbox({ commitment }: Props) {
  const { setItemDone } = useMemoryActions();

  return (
    <Checkbox
      label={commitment.content}
      isChecked={commitment.status === 'done'}
      onChange={isChecked => setItemDone(commitment.id, isChecked)}
    />
  );
}
