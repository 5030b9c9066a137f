import { useTranslation } from 'react-i18next';
import type { FollowUpResponse, ThreadRow } from '../../api/generated';
import { useDateFormat } from '../../hooks/useDateFormat';
import { useIsShortWindow } from '../../hooks/useIsShortWindow';
import { getDisplayName, getFirstName } from '../../utils/participant';
import { getSubjectLabel } from '../../utils/threadText';
import PriorityChip from '../inbox/PriorityChip';
import ThreadAvatar from '../inbox/ThreadAvatar';
import { Chip, Column, Text } from '../ui';
import ExpandableText from './ExpandableText';
import RequestHeader, { LEADING_SIZE } from './RequestHeader';

interface Props {
  thread: ThreadRow;
  text: string;
  followUp: FollowUpResponse | null;
}

export default function MailRequest({ thread, text, followUp }: Props) {
  const { t } = useTranslation();
  const { formatListTime, formatShortDate } = useDateFormat();
  const isShort = useIsShortWindow();
  const person = followUp?.person ?? thread.correspondent;
  const description = followUp
    ? t(`review.followUp.${followUp.kind}`, {
        name: getFirstName(person),
        content: followUp.content,
        date: formatShortDate(followUp.since),
      })
    : text;

  return (
    <>
      <RequestHeader
        leading={
          <ThreadAvatar participant={person} accountId={thread.accountId} size={LEADING_SIZE} />
        }
        title={getDisplayName(person)}
        accountId={thread.accountId}
        time={formatListTime(thread.receivedAt)}
        trailing={
          followUp ? (
            <Chip label={t('review.followUp.label')} tone="warning" />
          ) : (
            <PriorityChip thread={thread} />
          )
        }
      />
      <Column $gap="sm">
        <Text
          role="heading"
          variant={isShort ? 'cardTitle' : 'heading'}
          weight="bold"
          numberOfLines={3}
        >
          {getSubjectLabel(thread)}
        </Text>
        <ExpandableText text={description} />
      </Column>
    </>
  );
}
