import Target from 'lucide-react-native/icons/target';
import { useListSenderRulesQuery, type TriageConfig } from '../../api/generated';
import { useAgentActions } from '../../hooks/useAgentActions';
import { SENDER_RULE_KINDS } from '../memory/senderRuleStyles';
import { ListCard, QueryView } from '../ui';
import SenderRuleSection from './SenderRuleSection';
import TextSetting from './TextSetting';

interface Props {
  config: TriageConfig;
}

export default function TriageSettings({ config }: Props) {
  const { submitConfig } = useAgentActions('triage');
  const rulesQuery = useListSenderRulesQuery();

  return (
    <>
      <ListCard>
        <TextSetting
          icon={Target}
          translationKey="agents.triage.priorities"
          value={config.priorities}
          onSubmit={priorities => submitConfig({ priorities })}
        />
      </ListCard>
      <QueryView query={rulesQuery} showsOfflineBanner={false}>
        {rules =>
          SENDER_RULE_KINDS.map(kind => (
            <SenderRuleSection
              key={kind}
              kind={kind}
              rules={rules.filter(rule => rule.kind === kind)}
            />
          ))
        }
      </QueryView>
    </>
  );
}
