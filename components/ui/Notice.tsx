import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACE, type Tone } from '@/constants/theme';
import { useAnnounced } from '@/hooks/ui/useAnnounced';
import { useTheme } from '@/hooks/ui/useTheme';
import { Icon, type IconName } from './Icon';
import { Column, Row } from './Layout';
import { Ornament } from './Ornament';
import { Text } from './Text';
import { Touchable } from './Touchable';

type NoticeProps = {
  tone: Tone;
  title?: string;
  message?: string;
  icon?: IconName;
  /** Read out when it appears, as a failure should be. */
  announced?: boolean;
  /** Makes the whole notice a link. Otherwise its children may be buttons. */
  onPress?(): unknown;
  children?: ReactNode;
};

const ICONS: Partial<Record<Tone, IconName>> = {
  success: 'check-circle',
  warning: 'alert-circle',
  danger: 'alert-triangle',
};

export function Notice({
  tone,
  title,
  message,
  icon,
  announced,
  onPress,
  children,
}: NoticeProps): ReactElement {
  const { fill, text } = useTheme().tones[tone];
  useAnnounced(announced && [title, message].filter(Boolean).join('. '));
  const frame = [styles.notice, { backgroundColor: fill, borderColor: `${text}33` }];
  const words = (
    <Row gap="md">
      <Ornament>
        <Icon name={icon ?? ICONS[tone] ?? 'info'} tone={tone} />
      </Ornament>
      <Column grow gap="none" role={announced ? 'alert' : undefined}>
        {title !== undefined && (
          <Text variant="label" style={{ color: text }}>
            {title}
          </Text>
        )}
        {message !== undefined && <Text style={{ color: text }}>{message}</Text>}
      </Column>
      {onPress && <Icon name="chevron-right" tone={tone} />}
    </Row>
  );
  if (onPress)
    return (
      <Touchable onPress={onPress} style={frame}>
        {words}
      </Touchable>
    );
  return (
    <View style={frame}>
      {words}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { gap: SPACE.sm, padding: SPACE.md, borderRadius: RADIUS.button, borderWidth: 1 },
});
