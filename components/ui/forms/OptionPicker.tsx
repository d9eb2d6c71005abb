import { Picker, type PickerProps } from '@react-native-picker/picker';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { SPACE } from '@/constants/theme';
import { themedStyles, useTheme } from '@/hooks/ui/useTheme';
import { useFieldStyles } from './Field';

export type SelectProps = {
  label: string;
  /** The label of the empty value, `''`. */
  placeholder: string;
  options: { value: string; label: string }[];
  value: string;
  onChange(value: string): void;
};

/** The platform's own list: a drop-down on Android and in a browser, a wheel on iOS. */
export function OptionPicker({
  label,
  placeholder,
  options,
  value,
  onChange,
  style,
}: SelectProps & Pick<PickerProps, 'style'>): ReactElement {
  const { typed } = useFieldStyles();
  const { colors } = useTheme();
  return (
    <Picker
      aria-label={label}
      accessibilityLabel={label}
      prompt={label}
      enabled={options.length > 0}
      selectedValue={value}
      onValueChange={(chosen) => onChange(chosen)}
      dropdownIconColor={colors.body}
      itemStyle={typed}
      style={[typed, style]}
    >
      {[{ value: '', label: placeholder }, ...options].map((option) => (
        <Picker.Item key={option.value} {...option} />
      ))}
    </Picker>
  );
}

export function DropDown({ invalid, ...picker }: SelectProps & { invalid?: boolean }): ReactElement {
  const field = useFieldStyles();
  const styles = useStyles();
  return (
    <View style={[field.box, styles.frame, invalid && field.invalid]}>
      <OptionPicker {...picker} style={styles.picker} />
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  frame: { justifyContent: 'center', paddingHorizontal: SPACE.sm },
  picker: { minHeight: 46, borderWidth: 0, backgroundColor: colors.card },
}));
