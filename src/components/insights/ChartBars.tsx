import Svg, { G, Rect, Text as SvgText } from 'react-native-svg';
import { useTheme } from 'styled-components/native';
import type { WeekTotal } from '../../api/generated';
import { fonts, radius, textStyles } from '../../theme';
import { convertToHours } from '../../utils/duration';

export const PLOT_HEIGHT = 170;
const MAX_BAR_HEIGHT = 148;
const MIN_BAR_HEIGHT = 4;
const BAR_WIDTH_RATIO = 0.8;
const VALUE_OFFSET = 7;
// Without a floor, a few minutes in the first week would fill the whole plot.
const MIN_SCALE_MINUTES = 60;

interface Props {
  weeks: WeekTotal[];
  selectedIndex: number;
}

export default function ChartBars({ weeks, selectedIndex }: Props) {
  const { colors } = useTheme();
  const scaleMinutes = Math.max(MIN_SCALE_MINUTES, ...weeks.map(week => week.minutes));
  const columnPercent = 100 / weeks.length;
  const barPercent = columnPercent * BAR_WIDTH_RATIO;

  return (
    <Svg width="100%" height={PLOT_HEIGHT}>
      {weeks.map(({ weekStart, minutes }, index) => {
        const isSelected = index === selectedIndex;
        const height = Math.max(MIN_BAR_HEIGHT, (minutes / scaleMinutes) * MAX_BAR_HEIGHT);
        const centerPercent = columnPercent * (index + 0.5);
        return (
          <G key={weekStart}>
            <Rect
              x={`${centerPercent - barPercent / 2}%`}
              y={PLOT_HEIGHT - height}
              width={`${barPercent}%`}
              height={height}
              rx={Math.min(radius.tile, height / 2)}
              fill={isSelected ? colors.primary : colors.chartBar}
            />
            {minutes > 0 && (
              <SvgText
                x={`${centerPercent}%`}
                y={PLOT_HEIGHT - height - VALUE_OFFSET}
                fill={isSelected ? colors.primary : colors.labelSecondary}
                fontFamily={fonts.semibold}
                fontSize={textStyles.caption.size}
                textAnchor="middle"
              >
                {convertToHours(minutes).toFixed(1)}
              </SvgText>
            )}
          </G>
        );
      })}
    </Svg>
  );
}
