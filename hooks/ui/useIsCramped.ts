import { useWindowDimensions } from 'react-native';
import { useFontScale } from './useFontScale';

const NARROWEST_ROOMY_WIDTH = 270;

/** Whether the text is so large for this screen that a line holds only two or three words. */
export function useIsCramped(): boolean {
  return useWindowDimensions().width / useFontScale() < NARROWEST_ROOMY_WIDTH;
}
