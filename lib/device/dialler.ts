import { openURL } from 'expo-linking';
import { Platform } from 'react-native';
import { create } from 'zustand';

/** The number to show with a Copy button, when this device cannot call it. */
export const useUndialled = create<{ phone: string | null }>(() => ({ phone: null }));

export function dial(phone: string): void {
  const showNumber = (): void => useUndialled.setState({ phone });
  // Browsers and iPads accept `tel:` without placing a call, and `canOpenURL` is wrong about it both ways.
  if (Platform.OS === 'web' || (Platform.OS === 'ios' && Platform.isPad)) showNumber();
  else openURL(`tel:${phone}`).catch(showNumber);
}
