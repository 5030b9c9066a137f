import { memo } from 'react';
import styled from 'styled-components/native';
import type { DayResponse } from '../../api/generated';
import { useDateFormat } from '../../hooks/useDateFormat';
import { textStyles } from '../../theme';
import { listHourMarks } from '../../utils/timelineLayout';
import { Text } from '../ui';
import { MAX_TIMELINE_FONT_SCALE, type TimelineGeometry } from './timelineGeometry';

interface Props {
  day: DayResponse;
  geometry: TimelineGeometry;
}

/** "9:00 AM" becomes "9 AM"; "09:00" stays. */
function shortenHour(time: string): string {
  return time.replace(':00 ', ' ');
}

function HourLabels({ day, geometry: { gutterWidth, scale, getY } }: Props) {
  const { formatTime } = useDateFormat();
  const labelHeight = textStyles.caption.lineHeight * scale;

  return (
    <Gutter aria-hidden>
      {listHourMarks(day).map(({ minute, timestamp }) => (
        <Label
          key={minute}
          variant="caption"
          weight="regular"
          color="labelTertiary"
          align="center"
          isTabular
          maxFontSizeMultiplier={MAX_TIMELINE_FONT_SCALE}
          style={{ top: getY(minute) - labelHeight / 2, width: gutterWidth }}
        >
          {shortenHour(formatTime(timestamp))}
        </Label>
      ))}
    </Gutter>
  );
}

export default memo(HourLabels);

const Gutter = styled.View`
  position: absolute;
  top: 0;
  left: 0;
`;

const Label = styled(Text)`
  position: absolute;
`;
