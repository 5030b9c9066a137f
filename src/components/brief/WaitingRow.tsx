import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Hourglass from 'lucide-react-native/icons/hourglass';
import { useTranslation } from 'react-i18next';
import type { WaitingItem } from '../../api/generated';
import { useCommitmentText } from '../../hooks/useCommitmentText';
import { useDateFormat } from '../../hooks/useDateFormat';
import { useMemoryActions } from '../../hooks/useMemoryActions';
import { getFirstName } from '../../utils/participant';
import NudgeButton from '../memory/NudgeButton';
import { Button, ListRow } from '../ui';

interface Props {
  item: WaitingItem;
  onOpenThread: (threadId: string) => void;
}

export default function WaitingRow({ item, onOpenThread }: Props) {
  const { t } = useTranslation();
  const { describeCommitment } = useCommitmentText();
  const { getDayOffset } = useDateFormat();
  const { setItemDone } = useMemoryActions();
  const isOwedByUser = item.direction === 'owed_by_user';
  const detail =
    item.kind === 'question'
      ? t('brief.waiting.question', {
          name: getFirstName(item.person),
          count: -getDayOffset(item.sourceAt),
        })
      : describeCommitment(item);

  return (
    <ListRow
      icon={isOwedByUser ? CircleAlert : Hourglass}
      tone={isOwedByUser ? 'error' : 'warning'}
      title={item.content}
      detail={detail}
      detailColor={isOwedByUser ? 'error' : 'labelSecondary'}
      onPress={() => onOpenThread(item.threadId)}
      trailing={
        item.action === 'follow_up' ? (
          <NudgeButton item={item} onOpenThread={onOpenThread} />
        ) : (
          <Button
            label={t('common.done')}
            accessibilityLabel={t('brief.waiting.doneLabel', { content: item.content })}
            variant="neutral"
            size="small"
            onPress={() => setItemDone(item.id, true)}
          />
        )
      }
    />
  );
}
