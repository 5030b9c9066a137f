import { useState, type ReactNode } from 'react';
import styled from 'styled-components/native';
import { FIELD_HEIGHT } from '../../theme';
import Field from './Field';
import Icon, { type IconComponent } from './Icon';
import Input, { type InputProps } from './Input';

export interface TextFieldProps extends InputProps {
  label: string;
  /** Shows `label` as the placeholder instead of above the field. */
  isLabelInline?: boolean;
  hint?: string;
  error?: string;
  icon?: IconComponent;
  trailing?: ReactNode;
}

export default function TextField({
  label,
  isLabelInline,
  hint,
  error,
  icon,
  trailing,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps) {
  const [isFocused, setIsFocused] = useState(false);

  return (
    <Field
      label={isLabelInline ? undefined : label}
      hint={hint}
      error={error}
      isFocused={isFocused}
    >
      {icon && <Icon icon={icon} color="labelTertiary" />}
      <FieldInput
        aria-label={label}
        placeholder={isLabelInline ? label : undefined}
        onFocus={event => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={event => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        {...inputProps}
      />
      {trailing}
    </Field>
  );
}

const FieldInput = styled(Input)`
  flex: 1;
  min-height: ${({ multiline }) => (multiline ? FIELD_HEIGHT * 2 : 0)}px;
  padding: 15px 0;
`;
