import styled from 'styled-components/native';
import { getColor, radius, type Tone } from '../../theme';

const Dot = styled.View<{ $tone: Tone }>`
  width: 8px;
  height: 8px;
  border-radius: ${radius.full}px;
  background-color: ${({ $tone }) => getColor($tone)};
`;

export default Dot;
