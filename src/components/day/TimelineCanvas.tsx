import {
  Canvas,
  Circle,
  DashPathEffect,
  Group,
  Rect,
  RoundedRect,
} from '@shopify/react-native-skia';
import styled, { useTheme } from 'styled-components/native';
import type { DayResponse } from '../../api/generated';
import { getTint, radius } from '../../theme';
import type { Colors } from '../../theme/colors';
import {
  containsInstant,
  getDayMinutes,
  getElapsedMinutes,
  listHourMarks,
  listNonWorkingRanges,
} from '../../utils/timelineLayout';
import type { TimelineGeometry } from './timelineGeometry';
import type { TimelineBlock } from './timelineItems';

// A canvas is one GPU texture, which some Android devices limit to 4,096 pixels a side.
const MAX_TILE_HEIGHT = 1_000;
const DASH_INTERVALS = [4, 3];
const NON_WORKING_OPACITY = 0.4;
const NOW_LINE_HEIGHT = 1.5;
const NOW_DOT_RADIUS = 4;

interface Props {
  day: DayResponse;
  blocks: TimelineBlock[];
  geometry: TimelineGeometry;
  now: Date;
}

function drawGrid(
  day: DayResponse,
  { gutterWidth, gridWidth, getY }: TimelineGeometry,
  colors: Colors,
) {
  return (
    <Group>
      {listNonWorkingRanges(day).map(({ startMinute, endMinute }) => (
        <RoundedRect
          key={startMinute}
          r={radius.tile}
          x={gutterWidth}
          y={getY(startMinute)}
          width={gridWidth}
          height={getY(endMinute) - getY(startMinute)}
          color={colors.fill}
          opacity={NON_WORKING_OPACITY}
        />
      ))}
      {listHourMarks(day).map(({ minute }) => (
        <Rect
          key={minute}
          x={gutterWidth}
          y={getY(minute)}
          width={gridWidth}
          height={1}
          color={colors.separator}
        />
      ))}
    </Group>
  );
}

function drawBlock({ item, frame }: TimelineBlock, colors: Colors) {
  const fillColor = item.isFilled ? colors[getTint(item.tone)] : colors.card;
  return (
    <Group key={item.id}>
      <RoundedRect {...frame} r={radius.tile} color={fillColor} />
      {item.isProposal && (
        <RoundedRect
          {...frame}
          r={radius.tile}
          color={colors[item.tone]}
          style="stroke"
          strokeWidth={1.25}
        >
          <DashPathEffect intervals={DASH_INTERVALS} />
        </RoundedRect>
      )}
    </Group>
  );
}

function drawNowLine(
  minute: number,
  { gutterWidth, gridWidth, getY }: TimelineGeometry,
  colors: Colors,
) {
  const y = getY(minute);
  return (
    <Group color={colors.error}>
      <Rect
        x={gutterWidth}
        y={y - NOW_LINE_HEIGHT / 2}
        width={gridWidth}
        height={NOW_LINE_HEIGHT}
      />
      <Circle cx={gutterWidth} cy={y} r={NOW_DOT_RADIUS} />
    </Group>
  );
}

/** The timeline's shapes. Its text is native, so that it scales and reaches screen readers. */
export default function TimelineCanvas({ day, blocks, geometry, now }: Props) {
  const { colors } = useTheme();
  const height = geometry.getY(getDayMinutes(day)) + NOW_DOT_RADIUS;
  const tileCount = Math.ceil(height / MAX_TILE_HEIGHT);
  const tileSize = { width: geometry.width, height: Math.ceil(height / tileCount) };

  function listTileBlocks(tileIndex: number): TimelineBlock[] {
    const top = tileIndex * tileSize.height;
    return blocks.filter(
      ({ frame }) => frame.y <= top + tileSize.height && frame.y + frame.height >= top,
    );
  }

  return (
    <Tiles aria-hidden>
      {Array.from({ length: tileCount }, (_value, index) => (
        <Canvas key={index} style={tileSize}>
          <Group transform={[{ translateY: -index * tileSize.height }]}>
            {drawGrid(day, geometry, colors)}
            {listTileBlocks(index).map(block => drawBlock(block, colors))}
            {containsInstant(day, now) &&
              drawNowLine(getElapsedMinutes(day, now), geometry, colors)}
          </Group>
        </Canvas>
      ))}
    </Tiles>
  );
}

const Tiles = styled.View`
  pointer-events: none;
`;
