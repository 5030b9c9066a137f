import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import styled from 'styled-components/native';
import type { WeekTotal } from '../../api/generated';
import { useDateFormat } from '../../hooks/useDateFormat';
import { spacing } from '../../theme';
import { convertToHours } from '../../utils/duration';
import { Row, Text, Touchable } from '../ui';
import ChartBars, { PLOT_HEIGHT } from './ChartBars';

interface Props {
  weeks: WeekTotal[];
  selectedIndex: number;
  onSelect: (index: number) => void;
}

/** A radio button lies over each bar, so that taps and screen readers reach every week. */
export default function WeeklyChart({ weeks, selectedIndex, onSelect }: Props) {
  const { t } = useTranslation();
  const { formatPattern, formatWeek } = useDateFormat();

  return (
    <Row role="radiogroup" aria-label={t('insights.chart.label')} $align="stretch">
      <View aria-hidden style={StyleSheet.absoluteFill}>
        <ChartBars weeks={weeks} selectedIndex={selectedIndex} />
      </View>
      {weeks.map(({ weekStart, minutes }, index) => {
        const isSelected = index === selectedIndex;
        const isCurrent = index === weeks.length - 1;
        const axisLabel = isCurrent
          ? t('insights.chart.currentWeek')
          : formatPattern(weekStart, 'd MMM');
        return (
          <BarButton
            key={weekStart}
            role="radio"
            aria-checked={isSelected}
            aria-label={t('insights.chart.barLabel', {
              week: isCurrent ? axisLabel : formatWeek(weekStart),
              count: convertToHours(minutes),
            })}
            onPress={() => onSelect(index)}
          >
            <Text
              variant="caption"
              weight={isSelected ? 'semibold' : 'regular'}
              color={isSelected ? 'label' : 'labelTertiary'}
              align="center"
              maxFontSizeMultiplier={1.1}
            >
              {axisLabel.replace(' ', '\n')}
            </Text>
          </BarButton>
        );
      })}
    </Row>
  );
}

const BarButton = styled(Touchable)`
  flex: 1;
  padding-top: ${PLOT_HEIGHT + spacing.sm}px;
`;
