import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { RADIUS } from '@/constants/theme';
import { themedStyles } from '@/hooks/useTheme';
import { initials } from '@/utils/names';

type AvatarProps = { name: string; photoKey?: string | null; size?: number };

export function Avatar({ name, size = 56 }: AvatarProps): ReactElement {
  return (
    <View aria-hidden style={[useStyles().tile, { width: size, height: size }]}>
      <Text variant={size > 64 ? 'screenTitle' : 'section'} color="accent" maxFontSizeMultiplier={1}>
        {initials(name)}
      </Text>
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: RADIUS.input,
    backgroundColor: colors.accentTint,
  },
}));
