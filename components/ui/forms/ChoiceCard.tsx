import type { ReactElement } from 'react';
import { RADIUS, SPACE } from '@/constants/theme';
import { themedStyles } from '@/hooks/ui/useTheme';
import { Icon, type IconName } from '../Icon';
import { Column } from '../Layout';
import { Ornament } from '../Ornament';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

type ChoiceCardProps = {
  label: string;
  hint?: string;
  icon?: IconName;
  role?: 'radio' | 'checkbox';
  selected: boolean;
  invalid?: boolean;
  onPress(): void;
};

const MARKS = { radio: ['circle', 'check-circle'], checkbox: ['square', 'check-square'] } as const;

/** An option that needs a line of explanation. */
export function ChoiceCard({
  label,
  hint,
  icon,
  role = 'radio',
  selected,
  invalid,
  onPress,
}: ChoiceCardProps): ReactElement {
  const styles = useStyles();
  const ink = selected ? 'accent' : 'muted';
  return (
    <Touchable
      role={role}
      aria-label={label}
      aria-checked={selected}
      accessibilityHint={hint}
      onPress={onPress}
      style={[styles.card, selected && styles.selected, invalid && styles.invalid]}
    >
      <Ornament>{icon && <Icon name={icon} color={ink} />}</Ornament>
      <Column grow gap="none">
        <Text variant="label" color="heading">
          {label}
        </Text>
        {hint !== undefined && (
          <Text variant="meta" color="onQuiet">
            {hint}
          </Text>
        )}
      </Column>
      <Icon name={MARKS[role][selected ? 1 : 0]} color={ink} />
    </Touchable>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    padding: SPACE.md,
    borderRadius: RADIUS.input,
    borderWidth: 1,
    borderColor: colors.chipBorder,
  },
  invalid: { borderColor: colors.danger },
  selected: { borderColor: colors.accent, backgroundColor: colors.accentTint },
}));
