import type { ReactNode } from 'react';
import styled from 'styled-components/native';
import { getColor, type TextVariant } from '../../theme';
import { splitPlaceholders } from '../../utils/placeholders';
import { getTextAlignment } from '../../utils/textDirection';
import { Text } from '../ui';

interface Props {
  body: string;
  variant?: TextVariant;
  numberOfLines?: number;
  /** Inline text before the body. */
  prefix?: ReactNode;
}

export default function DraftText({ body, variant, numberOfLines, prefix }: Props) {
  return (
    <Text
      variant={variant}
      numberOfLines={numberOfLines}
      align={prefix ? undefined : getTextAlignment(body)}
    >
      {prefix}
      {splitPlaceholders(body).map(({ text, isPlaceholder }, index) =>
        isPlaceholder ? (
          <Highlight key={index} variant={variant} weight="semibold" color="warning">
            [{text}]
          </Highlight>
        ) : (
          text
        ),
      )}
    </Text>
  );
}

const Highlight = styled(Text)`
  background-color: ${getColor('warningTint')};
`;
