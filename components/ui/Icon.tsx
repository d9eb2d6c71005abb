import Feather from '@expo/vector-icons/Feather';
import type { ReactElement } from 'react';
import type { ColorName, Tone } from '@/constants/theme';
import { useTheme } from '@/hooks/ui/useTheme';

export type IconName = keyof typeof Feather.glyphMap;

type IconProps = { name: IconName; size?: 16 | 20 | 24 | 32; color?: ColorName; tone?: Tone };

export function Icon({ name, size = 20, color = 'body', tone }: IconProps): ReactElement {
  const { colors, tones } = useTheme();
  return <Feather aria-hidden name={name} size={size} color={tone ? tones[tone].text : colors[color]} />;
}
