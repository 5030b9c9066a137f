import { useTranslation } from 'react-i18next';
import type { MemoryItemResponse } from '../../api/generated';
import { useBlockTime } from '../../hooks/useBlockTime';
import { Button } from '../ui';

interface Props {
  commitment: MemoryItemResponse;
  onOpenProposal: (date: string, proposalId: string) => void;
}

export default function BlockTimeButton({ commitment, onOpenProposal }: Props) {
  const { t } = useTranslation();
  const { blockTime, isLoading } = useBlockTime(onOpenProposal);

  return (
    <Button
      label={t('memory.blockTime')}
      accessibilityLabel={t('memory.blockTimeLabel', { content: commitment.content })}
      variant="tinted"
      size="small"
      isBusy={isLoading}
      onPress={() => blockTime(commitment.id)}
    />
  );
}
