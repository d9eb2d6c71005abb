import { useWindowDimensions } from 'react-native';

/** How much larger than usual the person wants their text, for widths that must grow with it. */
export function useFontScale(): number {
  return useWindowDimensions().fontScale;
}
