import { useRef, useState, type ReactNode } from 'react';
import {
  Pressable,
  StyleSheet,
  View,
  type TextInput,
  type TextInputKeyPressEvent,
} from 'react-native';
import styled from 'styled-components/native';
import type { Participant } from '../../api/generated';
import type { ParticipantInput } from '../../hooks/useParticipantInput';
import { spacing } from '../../theme';
import { Column, Field, Input, Row, Text } from '../ui';
import ParticipantChip, { CHIP_HEIGHT } from './ParticipantChip';
import ParticipantSuggestions from './ParticipantSuggestions';

const VERTICAL_PADDING = 9;
const LINE_HEIGHT = CHIP_HEIGHT + 2 * VERTICAL_PADDING;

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
  const isInputIdle = lastParticipant !== undefined && !isFocused && input.text === '';

  function focusInput() {
    inputRef.current?.focus();
  }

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
    focusInput();
  }

  return (
    <Column $gap="xs">
      <Field error={input.error ?? error} isFocused={isFocused}>
        <Pressable
          style={styles.firstLine}
          accessible={false}
          tabIndex={-1}
          hitSlop={spacing.lg}
          onPress={focusInput}
        >
          <Text aria-hidden color="labelTertiary">
            {label}
          </Text>
        </Pressable>
        <Entries $gap="sm" $fill $wrap>
          {input.participants.map(participant => (
            <ParticipantChip
              key={participant.address}
              participant={participant}
              onRemove={() => input.removeParticipant(participant)}
            />
          ))}
          <Input
            ref={inputRef}
            aria-label={label}
            autoCapitalize="none"
            autoComplete="off"
            autoCorrect={false}
            autoFocus={autoFocus}
            inputMode="email"
            placeholder={lastParticipant ? undefined : placeholder}
            style={[
              styles.input,
              isInputIdle ? styles.idleInput : styles.activeInput,
              input.text !== '' && styles.filledInput,
            ]}
            submitBehavior={input.text ? 'submit' : 'blurAndSubmit'}
            value={input.text}
            onBlur={handleBlur}
            onChangeText={input.changeText}
            onFocus={() => setIsFocused(true)}
            onKeyPress={handleKeyPress}
            onSubmitEditing={() => input.commitText()}
          />
        </Entries>
        {trailing ? <View style={styles.firstLine}>{trailing}</View> : null}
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

// Without this stacking context, a phone draws the input behind the field's background.
const Entries = styled(Row)`
  z-index: 0;
  padding: ${VERTICAL_PADDING}px 0;
`;

const styles = StyleSheet.create({
  firstLine: { alignSelf: 'flex-start', justifyContent: 'center', minHeight: LINE_HEIGHT },
  // Constant, because a change of `zIndex` reinserts the native view, which can drop the focus.
  input: { zIndex: -1 },
  // The negative margin extends the touch target over the field's padding.
  activeInput: {
    flexGrow: 1,
    flexBasis: 40,
    maxWidth: '100%',
    minHeight: LINE_HEIGHT,
    marginVertical: -VERTICAL_PADDING,
  },
  filledInput: { flexBasis: 140 },
  // Behind the chips, the input still receives taps but cannot wrap onto an empty line.
  idleInput: { position: 'absolute', top: 0, left: 0, width: '100%', height: '100%' },
});
