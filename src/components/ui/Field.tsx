import type { ReactNode } from 'react';
import styled from 'styled-components/native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { FIELD_HEIGHT, getColor, radius, spacing, type ColorName } from '../../theme';
import { Column, Row } from './layout';
import Text from './Text';

interface Props {
  label?: string;
  hint?: string;
  error?: string;
  isFocused?: boolean;
  children: ReactNode;
}

/** The label, outline and message around any input. */
export default function Field({ label, hint, error, isFocused, children }: Props) {
  const validBorderColor = isFocused ? 'primary' : 'separator';
  useAnnouncement(error);

  return (
    <Column $gap="xs">
      {label ? (
        <Caption variant="detail" weight="medium" color="labelSecondary">
          {label}
        </Caption>
      ) : null}
      <Outline $gap="sm" $borderColor={error ? 'error' : validBorderColor}>
        {children}
      </Outline>
      {error ? (
        <Caption role="alert" variant="detail" color="error">
          {error}
        </Caption>
      ) : null}
      {hint && !error ? (
        <Caption variant="detail" color="labelTertiary">
          {hint}
        </Caption>
      ) : null}
    </Column>
  );
}

const Caption = styled(Text)`
  margin: 0 ${spacing.xs}px;
`;

const Outline = styled(Row)<{ $borderColor: ColorName }>`
  min-height: ${FIELD_HEIGHT}px;
  padding: 0 ${spacing.lg}px;
  border: 1px solid ${({ $borderColor }) => getColor($borderColor)};
  border-radius: ${radius.card}px;
  background-color: ${getColor('card')};
`;
