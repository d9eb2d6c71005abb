import Feather from '@expo/vector-icons/Feather';
import type { ReactElement } from 'react';
import { Image } from 'react-native';
import star from '@/assets/images/star.png';
import { useTheme } from '@/hooks/ui/useTheme';

type StarProps = { size?: number; lit?: boolean };

/** Feather has only an outlined star, so the lit one is a picture. */
export function Star({ size = 16, lit = true }: StarProps): ReactElement {
  const { colors } = useTheme();
  if (!lit) return <Feather aria-hidden name="star" size={size} color={colors.inputBorder} />;
  return (
    <Image
      source={star}
      aria-hidden
      fadeDuration={0}
      tintColor={colors.star}
      style={{ width: size, height: size }}
    />
  );
}
