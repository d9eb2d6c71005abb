import type { ReactElement } from 'react';
import { ActivityIndicator, type StyleProp, type ViewStyle } from 'react-native';
import { RADIUS, SPACE, type ColorName } from '@/constants/theme';
import { useIsCramped } from '@/hooks/ui/useIsCramped';
import { themedStyles, useTheme } from '@/hooks/ui/useTheme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const INK = {
  primary: 'onPrimary',
  accent: 'onAccent',
  danger: 'onDanger',
  outline: 'primary',
  quiet: 'onQuiet',
  tinted: 'accent',
  dangerTinted: 'danger',
  link: 'accent',
  plain: 'body',
} satisfies Record<string, ColorName>;

/** This many characters fit on one line beside an icon, however large the text. */
const SHORT_LABEL = 12;

type ButtonProps = {
  label: string;
  onPress(): unknown;
  /** A screen's main action is `accent`; `primary` is for a second strong one beside it. */
  variant?: keyof typeof INK;
  icon?: IconName;
  /** Round, with the label left to screen readers. */
  iconOnly?: boolean;
  /** What a screen reader says, when the label alone is ambiguous in a list. */
  spokenLabel?: string;
  small?: boolean;
  /** Shares a wrapping row with its siblings. */
  grow?: boolean;
  busy?: boolean;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
};

export function Button(props: ButtonProps): ReactElement {
  const {
    label,
    onPress,
    variant = 'accent',
    icon,
    iconOnly,
    spokenLabel,
    grow,
    busy,
    disabled,
    style,
  } = props;
  const styles = useStyles();
  const { colors } = useTheme();
  const ink = INK[variant];
  const small = props.small ?? variant === 'link';
  const hasRoomForIcon = !useIsCramped() || iconOnly || label.length <= SHORT_LABEL;
  return (
    <Touchable
      aria-label={spokenLabel ?? label}
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={onPress}
      style={[
        styles.button,
        iconOnly ? styles.round : small ? styles.small : styles.regular,
        styles[variant],
        grow && styles.grow,
        style,
      ]}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={colors[ink]} />
      ) : (
        icon && hasRoomForIcon && <Icon name={icon} color={ink} size={small ? 16 : 20} />
      )}
      {!iconOnly && (
        <Text variant={small ? 'label' : 'section'} color={ink} centred>
          {label}
        </Text>
      )}
    </Touchable>
  );
}

const useStyles = themedStyles(({ colors, tones }) => ({
  button: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm, borderRadius: RADIUS.button },
  regular: { minHeight: 48, paddingHorizontal: SPACE.lg, paddingVertical: SPACE.sm },
  small: { paddingHorizontal: SPACE.md, paddingVertical: SPACE.xs },
  round: { width: 48, height: 48, borderRadius: RADIUS.round },
  grow: { flexGrow: 1, minWidth: '40%' },
  primary: { backgroundColor: colors.primary },
  accent: { backgroundColor: colors.accent },
  danger: { backgroundColor: colors.danger },
  outline: { backgroundColor: colors.card, borderWidth: 1, borderColor: colors.inputBorder },
  quiet: { backgroundColor: colors.quiet },
  tinted: { backgroundColor: colors.accentTint },
  dangerTinted: { backgroundColor: tones.danger.fill },
  link: {},
  plain: {},
}));
