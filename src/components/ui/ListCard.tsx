import type { PropsWithChildren } from 'react';
import styled from 'styled-components/native';
import { getColor, radius } from '../../theme';

/** A card of `ListRow`s. */
export default function ListCard({ children }: PropsWithChildren) {
  return (
    <Container>
      <Rows>{children}</Rows>
    </Container>
  );
}

const Container = styled.View`
  overflow: hidden;
  border-radius: ${radius.card}px;
  background-color: ${getColor('card')};
`;

// Every row draws a separator above itself; the offset clips the first one.
const Rows = styled.View`
  margin-top: -1px;
`;
