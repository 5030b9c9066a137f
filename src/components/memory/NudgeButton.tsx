import { useTranslation } from 'react-i18next';
import type { MemoryItemResponse } from '../../api/generated';
import { useNudge } from '../../hooks/useNudge';
import { getFirstName } from '../../utils/participant';
import { Button } from '../ui';

interface Props {
  item: MemoryItemResponse;
  onOpenThread: (threadId: string) => void;
}

export default function NudgeButton({ item, onOpenThread }: Props) {
  const { t } = useTranslation();
  const { requestNudge, isLoading } = useNudge(onOpenThread);

  return (
    <Button
      label={t('memory.nudge')}
      accessibilityLabel={t('memory.nudgeLabel', { name: getFirstName(item.person) })}
      variant="tinted"
      size="small"
      isBusy={isLoading}
      onPress={() => requestNudge(item.threadId)}
    />
  );
}
