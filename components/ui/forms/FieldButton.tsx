import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { SPACE, TOUCH_TARGET } from '@/constants/theme';
import { useFieldStyles } from './Field';
import { Icon, type IconName } from '../Icon';
import { Column } from '../Layout';
import { Ornament } from '../Ornament';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

type FieldButtonProps = {
  /** For screen readers; a `Field` around it shows one. */
  label: string;
  value: string | undefined;
  placeholder: string;
  icon?: IconName;
  /** For a toolbar. */
  small?: boolean;
  invalid?: boolean;
  disabled?: boolean;
  onPress(): void;
};

/** Looks like an input, and opens a picker. */
export function FieldButton({
  label,
  value,
  placeholder,
  icon,
  small,
  invalid,
  disabled,
  onPress,
}: FieldButtonProps): ReactElement {
  const field = useFieldStyles();
  return (
    <Touchable
      aria-label={`${label}: ${value ?? placeholder}`}
      disabled={disabled}
      onPress={onPress}
      style={[field.box, styles.row, small && styles.small, invalid && field.invalid]}
    >
      <Ornament>{icon && <Icon name={icon} size={16} color="accent" />}</Ornament>
      <Column grow>
        <Text variant={small ? 'body' : 'input'} color={value ? 'heading' : 'muted'}>
          {value ?? placeholder}
        </Text>
      </Column>
      <Icon name="chevron-down" size={16} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm, paddingVertical: SPACE.sm },
  small: { minHeight: TOUCH_TARGET, gap: SPACE.xs, paddingHorizontal: SPACE.sm, paddingVertical: 0 },
});
