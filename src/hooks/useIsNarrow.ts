import { useWindowDimensions } from 'react-native';

/** True on the smallest phones, and wherever enlarged text leaves as little room. */
export function useIsNarrow() {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < 350;
}
