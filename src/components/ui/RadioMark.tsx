import Check from 'lucide-react-native/icons/check';
import styled from 'styled-components/native';
import { getColor, radius } from '../../theme';
import Icon from './Icon';

export const RADIO_MARK_SIZE = 22;

interface Props {
  isSelected: boolean;
}

export default function RadioMark({ isSelected }: Props) {
  return (
    <Circle $isSelected={isSelected}>
      {isSelected && <Icon icon={Check} size={14} color="onPrimary" strokeWidth={3} />}
    </Circle>
  );
}

const Circle = styled.View<{ $isSelected: boolean }>`
  align-items: center;
  justify-content: center;
  width: ${RADIO_MARK_SIZE}px;
  height: ${RADIO_MARK_SIZE}px;
  border: 1.5px solid ${({ $isSelected }) => getColor($isSelected ? 'primary' : 'labelTertiary')};
  border-radius: ${radius.full}px;
  background-color: ${({ $isSelected }) => ($isSelected ? getColor('primary') : 'transparent')};
`;
