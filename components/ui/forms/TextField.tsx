import { createContext, use, type ReactElement, type Ref } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';
import { MAX_FONT_SCALE, SPACE } from '@/constants/theme';
import { useFontScale } from '@/hooks/ui/useFontScale';
import { useTheme } from '@/hooks/ui/useTheme';
import { characterCount } from '@/utils/text';
import { fontScaleLimit } from '../fontScaleLimit';
import { ScrollingContext } from '../frame/Scroller';
import { Field, useFieldStyles, type FieldProps } from './Field';

type TextFieldProps = FieldProps &
  Omit<TextInputProps, 'onChange' | 'onChangeText' | 'maxLength'> & {
    value: string;
    onChange(value: string): void;
    /** Shows a counter. Longer text is refused with a message, never cut. */
    limit?: number;
    ref?: Ref<TextInput>;
  };

const MULTILINE_HEIGHT = 104;

export const ReadOnlyContext = createContext(false);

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
  const scrolling = use(ScrollingContext);
  const isReadOnly = use(ReadOnlyContext);
  const fontScale = Math.min(useFontScale(), MAX_FONT_SCALE.input);
  return (
    <Field
      label={label}
      required={required}
      hint={hint}
      error={error}
      counter={limit ? `${characterCount(input.value)}/${limit}` : undefined}
    >
      <TextInput
        aria-label={label}
        aria-required={required}
        aria-invalid={Boolean(error)}
        accessibilityHint={error ?? hint}
        {...fontScaleLimit(MAX_FONT_SCALE.input)}
        readOnly={isReadOnly}
        onChangeText={onChange}
        onFocus={({ currentTarget }) => scrolling?.noteFocus(currentTarget)}
        onBlur={() => scrolling?.noteFocus(null)}
        placeholderTextColor={colors.muted}
        style={[
          box,
          typed,
          styles.input,
          input.multiline && [styles.multiline, { minHeight: MULTILINE_HEIGHT * fontScale }],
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
  multiline: { textAlignVertical: 'top' },
});
