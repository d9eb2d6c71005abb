import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { useTheme } from '@/hooks/ui/useTheme';
import { initials } from '@/domain/accounts/names';
import { Thumbnail, useThumbnailStyles } from './Thumbnail';

type AvatarProps = { name: string; photoKey?: string | null; size?: number };

export function Avatar({ name, photoKey, size = 56 }: AvatarProps): ReactElement {
  const { frame } = useThumbnailStyles();
  const { colors } = useTheme();
  const letters = (
    <Text variant={size > 64 ? 'screenTitle' : 'section'} color="accent" maxFontSizeMultiplier={1}>
      {initials(name)}
    </Text>
  );
  return (
    <View aria-hidden style={[frame, { width: size, height: size, backgroundColor: colors.accentTint }]}>
      {photoKey ? <Thumbnail whole photoKey={photoKey} placeholder={letters} /> : letters}
    </View>
  );
}
