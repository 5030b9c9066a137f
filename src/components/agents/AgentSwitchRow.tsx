import BellRing from 'lucide-react-native/icons/bell-ring';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import ListFilter from 'lucide-react-native/icons/list-filter';
import PenLine from 'lucide-react-native/icons/pen-line';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useTranslation } from 'react-i18next';
import type { AgentKey } from '../../api/agents';
import type { AgentsResponse } from '../../api/generated';
import { useAgentActions } from '../../hooks/useAgentActions';
import type { Tone } from '../../theme';
import { Column, IconTile, Row, Text, Toggle, type IconComponent } from '../ui';

const AGENT_STYLES: Record<AgentKey, { icon: IconComponent; tone: Tone }> = {
  triage: { icon: ListFilter, tone: 'info' },
  drafting: { icon: PenLine, tone: 'primary' },
  scheduler: { icon: CalendarClock, tone: 'secondary' },
  followUp: { icon: BellRing, tone: 'warning' },
  focusProtector: { icon: ShieldCheck, tone: 'error' },
};

interface Props {
  agentKey: AgentKey;
  agent: AgentsResponse[AgentKey];
  onOpenPaywall: () => void;
}

export default function AgentSwitchRow({ agentKey, agent, onOpenPaywall }: Props) {
  const { t } = useTranslation();
  const { setEnabled } = useAgentActions(agentKey);
  const name = t(`agents.${agentKey}.name`);

  return (
    <Row $gap="md">
      <IconTile {...AGENT_STYLES[agentKey]} size={44} />
      <Column $fill>
        <Text variant="cardTitle">{name}</Text>
        <Text variant="detail" color="labelSecondary">
          {t(`agents.${agentKey}.description`)}
        </Text>
      </Column>
      <Toggle
        label={name}
        isOn={agent.enabled}
        onChange={agent.isLocked ? onOpenPaywall : setEnabled}
      />
    </Row>
  );
}
