import type { ReactElement, ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { RADIUS, SPACE } from '@/constants/theme';
import { themedStyles } from '@/hooks/ui/useTheme';
import { haptics } from '@/lib/device/haptics';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

type ChipProps = {
  label: string;
  selected: boolean;
  onPress(): void;
  icon?: IconName;
  /** `radio` when only one of its group can be chosen, and `button` when it opens something. */
  role?: 'checkbox' | 'radio' | 'button';
};

type ChipStripProps = {
  /** The padding around the strip. It runs on through that, so that the next chip shows at the edge. */
  inset?: number;
  children: ReactNode;
};

export function Chip({ label, selected, onPress, icon, role = 'checkbox' }: ChipProps): ReactElement {
  const styles = useStyles();
  const ink = selected ? 'onSelected' : 'body';
  const choose = (): void => {
    haptics.choice();
    onPress();
  };
  return (
    <Touchable
      role={role}
      aria-label={label}
      aria-checked={role === 'button' ? undefined : selected}
      onPress={choose}
      style={[styles.chip, selected && styles.selected]}
    >
      {icon && <Icon name={icon} size={16} color={ink} />}
      <Text variant="metaBold" color={ink}>
        {label}
      </Text>
    </Touchable>
  );
}

/** Chips in one line that scrolls sideways. */
export function ChipStrip({ inset = SPACE.md, children }: ChipStripProps): ReactElement {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={[styles.strip, { marginHorizontal: -inset }]}
      contentContainerStyle={[styles.stripContent, { paddingHorizontal: inset }]}
    >
      {children}
    </ScrollView>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.xs,
    borderRadius: RADIUS.round,
    borderWidth: 1,
    borderColor: colors.chipBorder,
    backgroundColor: colors.card,
  },
  selected: { backgroundColor: colors.selected, borderColor: colors.selected },
  strip: { flexGrow: 0, flexShrink: 0 },
  stripContent: { gap: SPACE.sm },
}));
