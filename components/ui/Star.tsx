import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import star from '@/assets/images/star.png';
import { useTheme } from '@/hooks/useTheme';

type StarProps = { size?: number; lit?: boolean };

/** Feather has only an outlined star. */
export function Star({ size = 16, lit = true }: StarProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Image
      source={star}
      accessibilityLabel=""
      tintColor={lit ? colors.star : colors.inputBorder}
      style={{ width: size, height: size }}
    />
  );
}
