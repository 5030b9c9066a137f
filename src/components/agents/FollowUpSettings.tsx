import Handshake from 'lucide-react-native/icons/handshake';
import Hourglass from 'lucide-react-native/icons/hourglass';
import { useTranslation } from 'react-i18next';
import { useListOpenCommitmentsQuery, type FollowUpConfig } from '../../api/generated';
import { useAgentActions } from '../../hooks/useAgentActions';
import { useCommitmentText } from '../../hooks/useCommitmentText';
import CommitmentRow from '../memory/CommitmentRow';
import { EmptyCard, ExpandableListCard, ListCard, QueryView, Section } from '../ui';
import NumberSetting from './NumberSetting';

const DELAY_DAYS = [1, 2, 3, 5, 7, 14];
const COLLAPSED_COMMITMENT_COUNT = 10;

interface Props {
  config: FollowUpConfig;
  onOpenThread: (threadId: string) => void;
}

export default function FollowUpSettings({ config, onOpenThread }: Props) {
  const { t } = useTranslation();
  const { saveConfig } = useAgentActions('followUp');
  const { describeCommitment } = useCommitmentText();
  const commitmentsQuery = useListOpenCommitmentsQuery();

  return (
    <>
      <Section title={t('agents.followUp.section')} footnote={t('agents.followUp.footnote')}>
        <ListCard>
          <NumberSetting
            icon={Hourglass}
            title={t('agents.followUp.delay')}
            value={config.daysBeforeFollowUp}
            options={DELAY_DAYS}
            formatValue={count => t('agents.days', { count })}
            onChange={daysBeforeFollowUp => saveConfig({ daysBeforeFollowUp })}
          />
        </ListCard>
      </Section>
      <Section title={t('memory.person.openCommitments')}>
        <QueryView query={commitmentsQuery} showsOfflineBanner={false}>
          {commitments =>
            commitments.length === 0 ? (
              <EmptyCard icon={Handshake} message={t('agents.followUp.noCommitments')} />
            ) : (
              <ExpandableListCard collapsedRowCount={COLLAPSED_COMMITMENT_COUNT}>
                {commitments.map(commitment => (
                  <CommitmentRow
                    key={commitment.id}
                    commitment={commitment}
                    detail={describeCommitment(commitment)}
                    onOpenThread={onOpenThread}
                  />
                ))}
              </ExpandableListCard>
            )
          }
        </QueryView>
      </Section>
    </>
  );
}
