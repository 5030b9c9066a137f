import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import styled from 'styled-components/native';
import { getColor, radius, type ColorName } from '../../theme';
import { Input, Row, Text } from '../ui';

interface Props {
  code: string;
  length: number;
  hasError: boolean;
  onChange: (text: string) => void;
}

/** One text input covers all the cells, so that paste and autofill deliver the whole code. */
export default function CodeInput({ code, length, hasError, onChange }: Props) {
  const { t } = useTranslation();
  const [isFocused, setIsFocused] = useState(false);
  const activeColor = hasError ? 'error' : 'primary';

  return (
    <View>
      <Row aria-hidden $gap="sm">
        {Array.from({ length }, (_value, index) => {
          const isActive = isFocused && index === code.length;
          return (
            <Cell key={index} $isActive={isActive} $color={isActive ? activeColor : 'separator'}>
              <Text variant="title">{code[index]}</Text>
            </Cell>
          );
        })}
      </Row>
      <InvisibleInput
        aria-label={t('onboarding.code.label')}
        autoComplete="one-time-code"
        autoFocus
        caretHidden
        inputMode="numeric"
        value={code}
        onChangeText={onChange}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
      />
    </View>
  );
}

const Cell = styled.View<{ $isActive: boolean; $color: ColorName }>`
  flex: 1;
  align-items: center;
  justify-content: center;
  min-height: 60px;
  padding: ${({ $isActive }) => ($isActive ? 0 : 1)}px;
  border: ${({ $isActive }) => ($isActive ? 2 : 1)}px solid ${({ $color }) => getColor($color)};
  border-radius: ${radius.card}px;
  background-color: ${getColor('card')};
`;

// iOS sends no touches to a view whose opacity is 0.01 or less.
const InvisibleInput = styled(Input)`
  position: absolute;
  width: 100%;
  height: 100%;
  font-size: 1px;
  opacity: 0.02;
`;
