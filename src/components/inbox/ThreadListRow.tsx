import type { ReactNode } from 'react';
import type { ThreadRow } from '../../api/generated';
import { getCorrespondentLabel, getSubjectLabel } from '../../utils/threadText';
import { ListRow } from '../ui';
import ThreadAvatar from './ThreadAvatar';

interface Props {
  thread: ThreadRow;
  detail?: string;
  trailing?: ReactNode;
  onPress: () => void;
}

export default function ThreadListRow({
  thread,
  detail = getCorrespondentLabel(thread),
  trailing,
  onPress,
}: Props) {
  return (
    <ListRow
      leading={<ThreadAvatar participant={thread.correspondent} accountId={thread.accountId} />}
      title={getSubjectLabel(thread)}
      detail={detail}
      trailing={trailing}
      onPress={onPress}
    />
  );
}
