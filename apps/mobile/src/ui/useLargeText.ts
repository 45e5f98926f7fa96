import { useWindowDimensions } from 'react-native';

const MOST_ORDINARY_SCALE = 1.3;

/** Whether the phone's text is so large that what sits side by side should be stacked. */
export function useLargeText(): boolean {
  return useWindowDimensions().fontScale > MOST_ORDINARY_SCALE;
}
