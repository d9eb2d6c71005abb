import type { ReactElement } from 'react';
import { Image } from 'react-native';
import logo from '@/assets/images/logo.png';

export function Logo({ size }: { size: number }): ReactElement {
  return <Image source={logo} aria-hidden fadeDuration={0} style={{ width: size, height: size }} />;
}
