import isEqual from 'fast-deep-equal';
import { memo } from 'react';
import styled from 'styled-components/native';
import { getHitSlop, spacing, textStyles } from '../../theme';
import { Text, Touchable } from '../ui';
import { MAX_TIMELINE_FONT_SCALE } from './timelineGeometry';
import type { TimelineBlock, TimelineItem } from './timelineItems';

const VERTICAL_PADDING = 6;
const MIN_HEIGHT_WITH_DETAIL = 36;
const MIN_WIDTH_WITH_DETAIL = 84;
const MAX_TITLE_LINE_COUNT = 3;

interface Props {
  block: TimelineBlock;
  scale: number;
  onPress: (item: TimelineItem) => void;
}

function TimelineBlockLabel({ block: { item, frame }, scale, onPress }: Props) {
  const unscaledHeight = frame.height / scale;
  const isNarrow = frame.width / scale < MIN_WIDTH_WITH_DETAIL;
  const showsDetail = !isNarrow && unscaledHeight >= MIN_HEIGHT_WITH_DETAIL;
  const titleHeight = unscaledHeight - textStyles.caption.lineHeight - 2 * VERTICAL_PADDING;
  const fittingLineCount = Math.floor(titleHeight / textStyles.detail.lineHeight);
  const verticalHitSlop = getHitSlop(frame.height);

  return (
    <Container
      aria-label={`${item.title}, ${item.detail}`}
      hitSlop={{ top: verticalHitSlop, bottom: verticalHitSlop }}
      style={{ top: frame.y, left: frame.x, width: frame.width, height: frame.height }}
      onPress={() => onPress(item)}
      $isNarrow={isNarrow}
    >
      <Padding />
      <Label
        variant={isNarrow ? 'caption' : 'detail'}
        weight="semibold"
        color={item.tone}
        numberOfLines={Math.min(Math.max(fittingLineCount, 1), MAX_TITLE_LINE_COUNT)}
      >
        {item.title}
      </Label>
      {showsDetail && (
        <Label variant="caption" weight="medium" color={item.tone} numberOfLines={1}>
          {item.detail}
        </Label>
      )}
      <Padding />
    </Container>
  );
}

export default memo(TimelineBlockLabel, isEqual);

const Container = styled(Touchable)<{ $isNarrow: boolean }>`
  position: absolute;
  padding: 0 ${spacing.xs}px 0 ${({ $isNarrow }) => ($isNarrow ? spacing.xs : 10)}px;
`;

// Unlike real padding it shrinks, which centres the text of a short block.
const Padding = styled.View`
  flex-shrink: 1;
  height: ${VERTICAL_PADDING}px;
`;

const Label = styled(Text).attrs({ maxFontSizeMultiplier: MAX_TIMELINE_FONT_SCALE })`
  flex-shrink: 0;
`;
