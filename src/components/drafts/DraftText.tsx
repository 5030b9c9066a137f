import type { ReactNode } from 'react';
import styled from 'styled-components/native';
import { getColor, type ColorName, type TextVariant } from '../../theme';
import { splitPlaceholders } from '../../utils/placeholders';
import { getTextAlignment } from '../../utils/textDirection';
import { Column, Text } from '../ui';

interface Props {
  body: string;
  variant?: TextVariant;
  color?: ColorName;
  numberOfLines?: number;
  /** Inline text before the body. */
  prefix?: ReactNode;
}

export default function DraftText({ body, variant, color, numberOfLines, prefix }: Props) {
  const paragraphs = numberOfLines ? [body] : body.split('\n\n');
  const align = prefix ? undefined : getTextAlignment(body);

  return (
    <Column accessible $gap="sm">
      {paragraphs.map((paragraph, paragraphIndex) => (
        <Text
          key={paragraphIndex}
          variant={variant}
          color={color}
          numberOfLines={numberOfLines}
          align={align}
        >
          {paragraphIndex === 0 && prefix}
          {splitPlaceholders(paragraph).map(({ text, isPlaceholder }, index) =>
            isPlaceholder ? (
              <Highlight key={index} variant={variant} weight="semibold" color="warning">
                [{text}]
              </Highlight>
            ) : (
              text
            ),
          )}
        </Text>
      ))}
    </Column>
  );
}

const Highlight = styled(Text)`
  background-color: ${getColor('warningTint')};
`;
