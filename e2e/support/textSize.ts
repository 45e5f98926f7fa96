import { Dimensions } from 'react-native';

/** React Native's test preset starts at twice the usual text size. */
export function setTextScale(fontScale: number): void {
  Dimensions.set({ window: { ...Dimensions.get('window'), fontScale } });
}
