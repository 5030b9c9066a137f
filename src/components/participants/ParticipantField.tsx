import { useRef, useState, type ReactNode } from 'react';
import type { TextInput, TextInputKeyPressEvent } from 'react-native';
import styled from 'styled-components/native';
import type { Participant } from '../../api/generated';
import type { ParticipantInput } from '../../hooks/useParticipantInput';
import { Column, Field, Input, Row, Text } from '../ui';
import ParticipantChip, { CHIP_HEIGHT } from './ParticipantChip';
import ParticipantSuggestions from './ParticipantSuggestions';

const VERTICAL_PADDING = 9;

interface Props {
  label: string;
  input: ParticipantInput;
  placeholder?: string;
  error?: string;
  autoFocus?: boolean;
  trailing?: ReactNode;
}

export default function ParticipantField({
  label,
  input,
  placeholder,
  error,
  autoFocus,
  trailing,
}: Props) {
  const inputRef = useRef<TextInput>(null);
  const [isFocused, setIsFocused] = useState(false);
  const lastParticipant = input.participants.at(-1);

  function handleBlur() {
    setIsFocused(false);
    if (input.text.includes('@')) {
      input.commitText();
    }
  }

  function handleKeyPress({ nativeEvent }: TextInputKeyPressEvent) {
    if (nativeEvent.key === 'Backspace' && input.text === '' && lastParticipant) {
      input.removeParticipant(lastParticipant);
    }
  }

  function handleSelect(participant: Participant) {
    input.addParticipants([participant]);
    inputRef.current?.focus();
  }

  return (
    <Column $gap="xs">
      <Field error={input.error ?? error} isFocused={isFocused}>
        <Entries $gap="sm" $fill $wrap>
          <Text aria-hidden color="labelTertiary">
            {label}
          </Text>
          {input.participants.map(participant => (
            <ParticipantChip
              key={participant.address}
              participant={participant}
              onRemove={() => input.removeParticipant(participant)}
            />
          ))}
          <AddressInput
            ref={inputRef}
            aria-label={label}
            autoCapitalize="none"
            autoComplete="off"
            autoCorrect={false}
            autoFocus={autoFocus}
            inputMode="email"
            placeholder={lastParticipant ? undefined : placeholder}
            submitBehavior={input.text ? 'submit' : 'blurAndSubmit'}
            value={input.text}
            onBlur={handleBlur}
            onChangeText={input.changeText}
            onFocus={() => setIsFocused(true)}
            onKeyPress={handleKeyPress}
            onSubmitEditing={() => input.commitText()}
          />
        </Entries>
        {trailing}
      </Field>
      {input.text.trim() !== '' && (
        <ParticipantSuggestions
          query={input.text.trim()}
          excludedParticipants={input.participants}
          onSelect={handleSelect}
        />
      )}
    </Column>
  );
}

const Entries = styled(Row)`
  padding: ${VERTICAL_PADDING}px 0;
`;

// The negative margin extends the touch target over the field's padding.
const AddressInput = styled(Input)`
  flex: 1 1 ${({ value }) => (value ? 140 : 40)}px;
  min-height: ${CHIP_HEIGHT + 2 * VERTICAL_PADDING}px;
  margin: -${VERTICAL_PADDING}px 0;
`;
