import type { ReactElement, Ref } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';
import { SPACE } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';
import { Field, useFieldStyles, type FieldProps } from './Field';

type TextFieldProps = FieldProps &
  Omit<TextInputProps, 'onChange' | 'onChangeText' | 'maxLength'> & {
    value: string;
    onChange(value: string): void;
    /** Shows a counter. Longer text is refused with a message, never cut. */
    limit?: number;
    ref?: Ref<TextInput>;
  };

export function TextField({
  label,
  required,
  hint,
  error,
  limit,
  onChange,
  style,
  ...input
}: TextFieldProps): ReactElement {
  const { box, invalid, typed } = useFieldStyles();
  const { colors } = useTheme();
  return (
    <Field
      label={label}
      required={required}
      hint={hint}
      error={error}
      counter={limit ? `${input.value.length}/${limit}` : undefined}
    >
      <TextInput
        aria-label={label}
        aria-required={required}
        aria-invalid={Boolean(error)}
        accessibilityHint={error ?? hint}
        maxFontSizeMultiplier={2}
        onChangeText={onChange}
        placeholderTextColor={colors.muted}
        style={[
          box,
          typed,
          styles.input,
          input.multiline && styles.multiline,
          Boolean(error) && invalid,
          style,
        ]}
        {...input}
      />
    </Field>
  );
}

const styles = StyleSheet.create({
  input: { paddingVertical: SPACE.md },
  multiline: { minHeight: 104, textAlignVertical: 'top' },
});
