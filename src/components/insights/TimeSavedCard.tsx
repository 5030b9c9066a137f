import Sprout from 'lucide-react-native/icons/sprout';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import type { WeekTotal } from '../../api/generated';
import { spacing } from '../../theme';
import { formatDuration } from '../../utils/duration';
import { Card, Column, IconTile, Row, Text } from '../ui';
import { PLOT_HEIGHT } from './ChartBars';
import ComparisonChip from './ComparisonChip';
import WeeklyChart from './WeeklyChart';

interface Props {
  weeks: WeekTotal[];
  selectedIndex: number;
  onSelect: (index: number) => void;
}

export default function TimeSavedCard({ weeks, selectedIndex, onSelect }: Props) {
  const { t } = useTranslation();
  const { minutes } = weeks[selectedIndex];
  const previousMinutes = weeks[selectedIndex - 1]?.minutes ?? 0;
  const ageInWeeks = weeks.length - 1 - selectedIndex;
  const isFirstWeek = weeks.slice(0, -1).every(week => week.minutes === 0);

  return (
    <Card>
      <Text variant="detail" weight="medium" color="labelSecondary">
        {t('insights.saved', { count: ageInWeeks })}
      </Text>
      <Row $gap="md" $wrap>
        <Text variant="display">{formatDuration(minutes)}</Text>
        {previousMinutes > 0 && (
          <ComparisonChip
            minutes={minutes}
            previousMinutes={previousMinutes}
            isCurrentWeek={ageInWeeks === 0}
          />
        )}
      </Row>
      <Plot>
        {isFirstWeek && (
          <FirstWeekNote $gap="xs" $align="center" $justify="center">
            <IconTile icon={Sprout} size={44} isRound />
            <Text weight="semibold" align="center" maxFontSizeMultiplier={1.2}>
              {t('insights.firstWeek.title')}
            </Text>
            <Text
              variant="detail"
              color="labelSecondary"
              align="center"
              maxFontSizeMultiplier={1.2}
            >
              {t('insights.firstWeek.message')}
            </Text>
          </FirstWeekNote>
        )}
        <WeeklyChart weeks={weeks} selectedIndex={selectedIndex} onSelect={onSelect} />
      </Plot>
    </Card>
  );
}

// The negative margin aligns the outer bars with the card's text.
const Plot = styled.View`
  margin: ${spacing.lg}px -${spacing.xs}px 0;
`;

// Fills the empty plot beside the only bar.
const FirstWeekNote = styled(Column)`
  position: absolute;
  right: 15%;
  left: 15%;
  height: ${PLOT_HEIGHT - spacing.lg}px;
`;
