import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import logo from '@/assets/images/logo.png';

export function Logo({ size }: { size: number }): ReactElement {
  return <Image source={logo} accessibilityLabel="" style={{ width: size, height: size }} />;
}
