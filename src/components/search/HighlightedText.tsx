import type { ComponentProps } from 'react';
import styled from 'styled-components/native';
import type { TextSegment } from '../../api/generated';
import { fonts, getColor } from '../../theme';
import { Text } from '../ui';

interface Props extends Omit<ComponentProps<typeof Text>, 'children'> {
  segments: TextSegment[];
  prefix?: string;
  /** Shown when there is no segment. */
  fallback?: string;
}

export default function HighlightedText({ segments, prefix, fallback, ...textProps }: Props) {
  return (
    <Text {...textProps}>
      {prefix}
      {segments.length === 0 && fallback}
      {segments.map(({ text, isMatch }, index) =>
        isMatch ? <Match key={index}>{text}</Match> : text,
      )}
    </Text>
  );
}

const Match = styled.Text`
  color: ${getColor('primary')};
  font-family: ${fonts.semibold};
  background-color: ${getColor('primaryTint')};
`;
