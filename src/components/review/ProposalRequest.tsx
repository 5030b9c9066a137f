import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { useTranslation } from 'react-i18next';
import type { ProposalResponse } from '../../api/generated';
import { useDateFormat } from '../../hooks/useDateFormat';
import { getEventTitle } from '../../utils/eventText';
import { Card, IconTile, Text } from '../ui';
import RequestHeader, { LEADING_SIZE } from './RequestHeader';

interface Props {
  proposal: ProposalResponse;
}

/** A proposal that an agent made without any mail. */
export default function ProposalRequest({ proposal }: Props) {
  const { t } = useTranslation();
  const { formatDateTime, formatLongDate, formatRelativeDay, formatTimeRange } = useDateFormat();

  return (
    <>
      <RequestHeader
        leading={<IconTile icon={CalendarDays} size={LEADING_SIZE} isRound />}
        title={t(`review.proposal.sources.${proposal.type}`)}
        accountId={proposal.accountId}
        time={formatRelativeDay(proposal.newStart)}
      />
      <Text role="heading" variant="heading">
        {getEventTitle(proposal)}
      </Text>
      <Card $color="inset" $gap="xs">
        <Text variant="detail" weight="semibold" color="primary">
          {formatLongDate(proposal.newStart)}
        </Text>
        <Text variant="title">{formatTimeRange(proposal.newStart, proposal.newEnd)}</Text>
        {proposal.previousStart ? (
          <Text variant="detail" color="labelSecondary">
            {t('review.proposal.currentTime', { time: formatDateTime(proposal.previousStart) })}
          </Text>
        ) : null}
      </Card>
    </>
  );
}
