import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import type { ThreadRow } from '../../api/generated';
import { isUnsentStatus } from '../../utils/draftStatus';
import type { ReplyState } from '../../utils/replyState';
import { Chip, Row, Text } from '../ui';
import PriorityChip from './PriorityChip';

interface Props {
  thread: ThreadRow;
  reply: ReplyState;
}

/** A chip and its reason: the state of an unsent reply, or else the priority. */
export default function RowStatus({ thread, reply: { status, unsentReason } }: Props) {
  const { t } = useTranslation();
  const isUnsent = isUnsentStatus(status);
  const rankingReason = thread.wokenAt ? t('inbox.backFromSnooze') : thread.reason;

  return (
    <Row $gap="sm" $wrap={isUnsent}>
      {isUnsent ? (
        <Chip
          icon={CircleAlert}
          label={t(`inbox.unsent.${status}`)}
          tone={status === 'failed' ? 'error' : 'warning'}
        />
      ) : (
        <PriorityChip thread={thread} />
      )}
      <Reason
        variant="detail"
        color="labelSecondary"
        numberOfLines={unsentReason ? undefined : 2}
        $wraps={isUnsent}
      >
        {unsentReason ?? rankingReason}
      </Reason>
    </Row>
  );
}

const Reason = styled(Text)<{ $wraps: boolean }>`
  flex: 1 0 ${({ $wraps }) => ($wraps ? 45 : 0)}%;
`;
