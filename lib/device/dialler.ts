import { openURL } from 'expo-linking';
import { Platform } from 'react-native';
import { changeOverlays } from '../ui/overlays';

export function dial(phone: string): void {
  const showNumber = (): void => changeOverlays({ undialled: phone });
  // Browsers and iPads accept `tel:` without placing a call, and `canOpenURL` is wrong about it both ways.
  if (Platform.OS === 'web' || (Platform.OS === 'ios' && Platform.isPad)) showNumber();
  else openURL(`tel:${phone}`).catch(showNumber);
}
