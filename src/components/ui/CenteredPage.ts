import styled from 'styled-components/native';
import { getColor } from '../../theme';

/** A page outside the navigator, where `Screen` is unavailable. */
const CenteredPage = styled.View`
  flex: 1;
  align-items: center;
  justify-content: center;
  background-color: ${getColor('background')};
`;

export default CenteredPage;
