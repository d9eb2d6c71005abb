import { AccessibilityInfo } from 'react-native';

/** iOS has no live regions, so a screen reader has to be told. */
export function announce(message: string): void {
  AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true });
}
