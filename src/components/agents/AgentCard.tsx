import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Lock from 'lucide-react-native/icons/lock';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import type { AgentKey } from '../../api/agents';
import type { AgentsResponse } from '../../api/generated';
import { getColor, MIN_TARGET_SIZE, spacing } from '../../theme';
import { Card, Column, Icon, Text, Touchable } from '../ui';
import AgentSwitchRow from './AgentSwitchRow';

interface Props {
  agentKey: AgentKey;
  agent: AgentsResponse[AgentKey];
  status: string;
  onOpenSettings: () => void;
  onOpenPaywall: () => void;
}

export default function AgentCard({
  agentKey,
  agent,
  status,
  onOpenSettings,
  onOpenPaywall,
}: Props) {
  const { t } = useTranslation();
  const { isLocked } = agent;

  return (
    <Container $gap="md">
      <AgentSwitchRow agentKey={agentKey} agent={agent} onOpenPaywall={onOpenPaywall} />
      <StatusButton
        aria-label={t('agents.settingsLabel', { agent: t(`agents.${agentKey}.name`), status })}
        onPress={() => (isLocked ? onOpenPaywall() : onOpenSettings())}
      >
        {isLocked && <Icon icon={Lock} size={14} color="primary" />}
        <Column $fill>
          <Text
            variant="detail"
            weight={isLocked ? 'semibold' : 'regular'}
            color={isLocked ? 'primary' : 'labelSecondary'}
          >
            {status}
          </Text>
        </Column>
        <Icon icon={ChevronRight} size={18} color="labelTertiary" />
      </StatusButton>
    </Container>
  );
}

const Container = styled(Card)`
  padding-top: 14px;
  padding-bottom: 0;
`;

const StatusButton = styled(Touchable)`
  flex-direction: row;
  align-items: center;
  gap: 6px;
  min-height: ${MIN_TARGET_SIZE}px;
  padding: ${spacing.sm}px 0;
  border-top-width: 1px;
  border-top-color: ${getColor('separator')};
`;
