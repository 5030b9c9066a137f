import EyeOff from 'lucide-react-native/icons/eye-off';
import { useTranslation } from 'react-i18next';
import {
  useAcceptTeamInvitationMutation,
  useDeclineTeamInvitationMutation,
  useGetInvitationEffectQuery,
  type ReceivedInvitationResponse,
} from '../../api/generated';
import { useDateFormat } from '../../hooks/useDateFormat';
import { useToast } from '../../hooks/useToast';
import { radius } from '../../theme';
import { Button, Card, IconNote, QueryView, Row, Section, SkeletonShape, Text } from '../ui';
import InvitationEffects from './InvitationEffects';
import PolicySummary from './PolicySummary';

interface Props {
  invitation: ReceivedInvitationResponse;
}

export default function ReceivedInvitation({ invitation }: Props) {
  const { id: invitationId, policies, teamName } = invitation;
  const { t } = useTranslation();
  const { formatDayMonth } = useDateFormat();
  const { showToast, showError } = useToast();
  const [acceptInvitation, acceptMutation] = useAcceptTeamInvitationMutation();
  const [declineInvitation, declineMutation] = useDeclineTeamInvitationMutation();
  const isAccepting = acceptMutation.isLoading || acceptMutation.isSuccess;
  const isDeclining = declineMutation.isLoading || declineMutation.isSuccess;
  // An answered invitation no longer exists, so a refetch of its effect would give 404.
  const effectQuery = useGetInvitationEffectQuery(
    { invitationId },
    { skip: isAccepting || isDeclining },
  );

  function handleAccept() {
    acceptInvitation({ invitationId, acceptInvitationRequest: { policies } })
      .unwrap()
      .then(
        () => showToast({ message: t('team.invitation.joined', { team: teamName }) }),
        showError,
      );
  }

  return (
    <>
      <Card $gap="sm">
        <Text role="heading" variant="title">
          {t('team.invitation.title', { team: teamName })}
        </Text>
        <Text color="labelSecondary">
          {t('team.invitation.from', {
            inviter: invitation.inviterEmail ?? t('team.invitation.anonymousInviter'),
            date: formatDayMonth(invitation.expiresAt),
          })}
        </Text>
        <IconNote icon={EyeOff} text={t('team.privacyNote')} />
      </Card>
      <PolicySummary policies={policies} />
      <Section title={t('team.invitation.effects')}>
        <QueryView
          query={effectQuery}
          skeleton={<SkeletonShape height={40} borderRadius={radius.card} />}
          showsOfflineBanner={false}
        >
          {effect => <InvitationEffects effect={effect} />}
        </QueryView>
      </Section>
      <Row $gap="sm" $wrap>
        <Button
          label={t('team.invitation.decline')}
          variant="card"
          size="large"
          fillsRow
          isBusy={isDeclining}
          isDisabled={isAccepting}
          onPress={() => declineInvitation({ invitationId }).unwrap().catch(showError)}
        />
        <Button
          label={t('team.invitation.accept')}
          size="large"
          fillsRow
          isBusy={isAccepting}
          isDisabled={!effectQuery.currentData}
          onPress={handleAccept}
        />
      </Row>
    </>
  );
}
