import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import { getColor, getHitSlop, radius, spacing } from '../../theme';
import { Icon, Text, Touchable } from '../ui';

const HEIGHT = 22;

interface Props {
  index: number;
  count: number;
  onPress: () => void;
}

export default function CarouselPosition({ index, count, onPress }: Props) {
  const { t } = useTranslation();
  const position = index + 1;

  return (
    <Pill
      aria-label={t('day.proposal.showNext', { position, count })}
      hitSlop={getHitSlop(HEIGHT)}
      onPress={() => onPress()}
    >
      <Text variant="caption" color="labelSecondary" isTabular>
        {t('day.proposal.position', { position, count })}
      </Text>
      <Icon icon={ChevronRight} size={12} color="labelSecondary" strokeWidth={2.4} />
    </Pill>
  );
}

const Pill = styled(Touchable)`
  flex-direction: row;
  align-items: center;
  align-self: flex-start;
  min-height: ${HEIGHT}px;
  margin: 0 -${spacing.xs}px 0 -${spacing.sm}px;
  padding: 0 ${spacing.xs}px 0 ${spacing.sm}px;
  border-radius: ${radius.full}px;
  background-color: ${getColor('fill')};
`;
