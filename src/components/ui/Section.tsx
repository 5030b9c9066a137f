import type { ReactNode } from 'react';
import styled from 'styled-components/native';
import { spacing } from '../../theme';
import { Column } from './layout';
import Text from './Text';

interface Props {
  title: string;
  /** An explanation below the content. */
  footnote?: string;
  children?: ReactNode;
}

export default function Section({ title, footnote, children }: Props) {
  return (
    <Column $gap="sm">
      <Label role="heading" variant="caption" color="labelTertiary">
        {title}
      </Label>
      {children}
      {footnote ? (
        <Footnote variant="detail" color="labelSecondary">
          {footnote}
        </Footnote>
      ) : null}
    </Column>
  );
}

const Label = styled(Text)`
  margin: 6px ${spacing.xs}px 0;
  letter-spacing: 0.4px;
  text-transform: uppercase;
`;

const Footnote = styled(Text)`
  margin: 0 ${spacing.xs}px;
`;
