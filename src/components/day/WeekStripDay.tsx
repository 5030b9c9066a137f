import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import { useDateFormat } from '../../hooks/useDateFormat';
import { getColor, radius, type ColorName } from '../../theme';
import { Text, Touchable } from '../ui';

const CIRCLE_SIZE = 38;
const MAX_FONT_SCALE = 1.4;

interface Props {
  date: string;
  isSelected: boolean;
  isToday: boolean;
  isWorkingDay: boolean;
  hasProposals: boolean;
  onPress: () => void;
}

function getColors({
  isSelected,
  isToday,
  isWorkingDay,
}: Props): Record<'circle' | 'text', ColorName> {
  if (isSelected) {
    return isToday ? { circle: 'primary', text: 'onPrimary' } : { circle: 'label', text: 'card' };
  }
  if (isToday) {
    return { circle: 'primaryTint', text: 'primary' };
  }
  return { circle: 'background', text: isWorkingDay ? 'label' : 'labelTertiary' };
}

export default function WeekStripDay(props: Props) {
  const { date, isSelected, hasProposals, onPress } = props;
  const { t } = useTranslation();
  const { formatLongDate, formatPattern } = useDateFormat();
  const colors = getColors(props);
  const longDate = formatLongDate(date);

  return (
    <Container
      role="radio"
      aria-checked={isSelected}
      aria-label={hasProposals ? t('day.dateWithProposals', { date: longDate }) : longDate}
      onPress={() => onPress()}
    >
      <Text variant="caption" color="labelTertiary" maxFontSizeMultiplier={MAX_FONT_SCALE}>
        {formatPattern(date, 'EEEEE')}
      </Text>
      <Circle $color={colors.circle}>
        <Text weight="semibold" color={colors.text} maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {formatPattern(date, 'd')}
        </Text>
      </Circle>
      <ProposalDot $isVisible={hasProposals && !isSelected} />
    </Container>
  );
}

const Container = styled(Touchable)`
  flex: 1;
  align-items: center;
  gap: 2px;
`;

const Circle = styled.View<{ $color: ColorName }>`
  align-items: center;
  justify-content: center;
  width: ${CIRCLE_SIZE}px;
  height: ${CIRCLE_SIZE}px;
  margin-top: 2px;
  border-radius: ${radius.full}px;
  background-color: ${({ $color }) => getColor($color)};
`;

const ProposalDot = styled.View<{ $isVisible: boolean }>`
  width: 5px;
  height: 5px;
  border-radius: ${radius.full}px;
  opacity: ${({ $isVisible }) => ($isVisible ? 1 : 0)};
  background-color: ${getColor('primary')};
`;
