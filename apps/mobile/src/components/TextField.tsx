import { useState } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';

import { useAnnouncement } from '../hooks/useAnnouncement';
import { RADII, SIZES, SPACING, TYPOGRAPHY, useColors } from '../theme/theme';
import { Section } from './Section';
import { Caption } from './Text';

interface TextFieldProps extends Omit<TextInputProps, 'onBlur' | 'onFocus'> {
  label: string;
  errorMessage?: string;
  onBlur?(): void;
}

/** A bordered input whose `label` is for screen readers only. */
export function TextBox({ label, errorMessage, onBlur, style, ...props }: TextFieldProps) {
  const colors = useColors();
  const [isFocused, setIsFocused] = useState(false);
  const borderColor = isFocused ? colors.primary : colors.border;
  return (
    <TextInput
      aria-label={label}
      placeholderTextColor={colors.textMuted}
      onFocus={() => setIsFocused(true)}
      onBlur={() => {
        setIsFocused(false);
        onBlur?.();
      }}
      style={[
        TYPOGRAPHY.input,
        styles.input,
        {
          color: colors.text,
          backgroundColor: colors.surface,
          borderColor: errorMessage ? colors.danger : borderColor,
        },
        style,
      ]}
      {...props}
    />
  );
}

/** An input with its label above it and its error below it. */
export function TextField(props: TextFieldProps) {
  return (
    <Section title={props.label}>
      <TextBox {...props} />
      <FieldError message={props.errorMessage} />
    </Section>
  );
}

export function FieldError({ message }: { message: string | undefined }) {
  useAnnouncement(message);
  return message ? (
    <Caption role="alert" color="danger">
      {message}
    </Caption>
  ) : null;
}

const styles = StyleSheet.create({
  input: {
    minHeight: SIZES.button,
    minWidth: 0,
    paddingHorizontal: SPACING.card,
    borderWidth: 1,
    borderRadius: RADII.input,
  },
});
