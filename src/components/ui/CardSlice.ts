import styled from 'styled-components/native';
import { getColor, radius } from '../../theme';

/** One row's part of the card that consecutive rows of a virtualised list form. */
const CardSlice = styled.View<{ $isFirst: boolean; $isLast: boolean }>`
  overflow: hidden;
  border-top-left-radius: ${({ $isFirst }) => ($isFirst ? radius.card : 0)}px;
  border-top-right-radius: ${({ $isFirst }) => ($isFirst ? radius.card : 0)}px;
  border-bottom-left-radius: ${({ $isLast }) => ($isLast ? radius.card : 0)}px;
  border-bottom-right-radius: ${({ $isLast }) => ($isLast ? radius.card : 0)}px;
  background-color: ${getColor('card')};
`;

export default CardSlice;
