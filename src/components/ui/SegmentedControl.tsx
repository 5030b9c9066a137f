import styled from 'styled-components/native';
import { getColor, getHitSlop, radius, spacing } from '../../theme';
import Text from './Text';
import Touchable from './Touchable';

const SEGMENT_HEIGHT = 32;
const TRACK_PADDING = 3;

interface Props<Value> {
  options: { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export default function SegmentedControl<Value extends string | number>({
  options,
  value,
  onChange,
}: Props<Value>) {
  return (
    <Track role="radiogroup">
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Segment
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            hitSlop={getHitSlop(SEGMENT_HEIGHT)}
            onPress={() => onChange(option.value)}
            $isSelected={isSelected}
          >
            <Text
              variant="detail"
              weight="semibold"
              color={isSelected ? 'label' : 'labelSecondary'}
              align="center"
            >
              {option.label}
            </Text>
          </Segment>
        );
      })}
    </Track>
  );
}

const Track = styled.View`
  flex-direction: row;
  padding: ${TRACK_PADDING}px;
  border-radius: ${radius.card}px;
  background-color: ${getColor('fill')};
`;

const Segment = styled(Touchable)<{ $isSelected: boolean }>`
  flex: 1;
  justify-content: center;
  min-height: ${SEGMENT_HEIGHT}px;
  padding: ${spacing.xs}px;
  border-radius: ${radius.card - TRACK_PADDING}px;
  background-color: ${({ $isSelected }) => ($isSelected ? getColor('selectedSegment') : 'transparent')};
`;
