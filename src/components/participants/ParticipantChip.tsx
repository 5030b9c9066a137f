import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import type { Participant } from '../../api/generated';
import { getColor, getHitSlop, radius, spacing } from '../../theme';
import { getDisplayName } from '../../utils/participant';
import { Icon, Text, Touchable } from '../ui';

export const CHIP_HEIGHT = 32;

interface Props {
  participant: Participant;
  onRemove: () => void;
}

export default function ParticipantChip({ participant, onRemove }: Props) {
  const { t } = useTranslation();
  const name = getDisplayName(participant);

  return (
    <Pill
      aria-label={t('common.participants.remove', { name })}
      hitSlop={getHitSlop(CHIP_HEIGHT)}
      onPress={() => onRemove()}
    >
      <Name variant="detail" weight="semibold" numberOfLines={1}>
        {name}
      </Name>
      <Icon icon={X} size={14} color="labelSecondary" />
    </Pill>
  );
}

const Pill = styled(Touchable)`
  flex-direction: row;
  align-items: center;
  gap: ${spacing.xs}px;
  max-width: 100%;
  min-height: ${CHIP_HEIGHT}px;
  padding: 0 ${spacing.sm}px 0 ${spacing.md}px;
  border-radius: ${radius.full}px;
  background-color: ${getColor('fill')};
`;

const Name = styled(Text)`
  flex-shrink: 1;
`;
