import Check from 'lucide-react-native/icons/check';
import { useTranslation } from 'react-i18next';
import type { MatterItem } from '../../api/generated';
import { getDisplayName } from '../../utils/participant';
import { getSubjectLabel } from '../../utils/threadText';
import { Avatar, IconTile, ListRow } from '../ui';

const AVATAR_SIZE = 36;

interface Props {
  matter: MatterItem;
  onOpenThread: (threadId: string) => void;
}

export default function MatterRow({ matter, onOpenThread }: Props) {
  const { t } = useTranslation();
  const { action, isDone, reason, sender } = matter;
  const actionText = action === 'open' ? null : t(`brief.matters.action.${action}`);
  const detail = [reason ?? getDisplayName(sender), actionText].filter(Boolean).join(' · ');

  return (
    <ListRow
      title={getSubjectLabel({ subject: matter.title })}
      titleColor={isDone ? 'labelTertiary' : 'label'}
      detail={isDone ? t('common.done') : detail}
      leading={
        isDone ? (
          <IconTile icon={Check} size={AVATAR_SIZE} isRound />
        ) : (
          <Avatar name={getDisplayName(sender)} size={AVATAR_SIZE} />
        )
      }
      onPress={() => onOpenThread(matter.threadId)}
    />
  );
}
