import { useTranslation } from 'react-i18next';
import type { Attendee, AttendeeResponse } from '../../api/generated';
import { useCurrentUser } from '../../store/currentUser';
import type { Tone } from '../../theme';
import { getDisplayName } from '../../utils/participant';
import { Avatar, Chip, Column, Row, Text } from '../ui';

const RESPONSE_TONES: Record<AttendeeResponse, Tone> = {
  accepted: 'primary',
  tentative: 'warning',
  declined: 'error',
  pending: 'neutral',
};

interface Props {
  attendee: Attendee;
}

export default function AttendeeRow({ attendee }: Props) {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const name = attendee.isSelf ? t('day.event.you') : getDisplayName(attendee);

  return (
    <Row accessible $gap="md">
      <Avatar
        name={(attendee.isSelf && user.name) || getDisplayName(attendee)}
        size={36}
        tone={attendee.isSelf ? 'primary' : undefined}
      />
      <Column $fill>
        <Text weight="medium" numberOfLines={2}>
          {name}
        </Text>
        {name !== attendee.address && (
          <Text variant="detail" color="labelSecondary" numberOfLines={1}>
            {attendee.address}
          </Text>
        )}
      </Column>
      {attendee.isOrganizer ? (
        <Chip label={t('day.event.organizer')} tone="info" />
      ) : (
        <Chip
          label={t(`day.event.responses.${attendee.response}`)}
          tone={RESPONSE_TONES[attendee.response]}
        />
      )}
    </Row>
  );
}
