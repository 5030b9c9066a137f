import Clock from 'lucide-react-native/icons/clock';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import styled, { useTheme } from 'styled-components/native';
import { useAppDispatch } from '../../store/hooks';
import { undoAction } from '../../store/queue/thunks';
import { getColor, radius } from '../../theme';
import type { ProposalView } from '../../utils/proposalViews';
import { Button, Chip, Row, Text } from '../ui';

interface Props {
  view: ProposalView;
}

export default function AcceptanceProgress({ view: { state, acceptance } }: Props) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const dispatch = useAppDispatch();

  if (state === 'queued' && acceptance) {
    return (
      <Row $gap="sm" $justify="space-between" $wrap>
        <Chip label={t('queue.queued')} tone="warning" icon={Clock} />
        <Button
          label={t('common.cancel')}
          variant="neutral"
          onPress={() => dispatch(undoAction(acceptance.id))}
        />
      </Row>
    );
  }
  return (
    <Progress $gap="sm" $justify="center">
      <ActivityIndicator aria-hidden color={colors.primary} />
      <Text weight="semibold" color="primary">
        {t('day.proposal.states.booking')}
      </Text>
    </Progress>
  );
}

// As tall as the buttons that it replaces, so that the timeline stays still.
const Progress = styled(Row)`
  min-height: 40px;
  border-radius: ${radius.full}px;
  background-color: ${getColor('primaryTint')};
`;
