import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_HEIGHT = 720;

/** True on short phones, and on any phone with very large text. */
export function useIsCompactLayout(): boolean {
  const { height, fontScale } = useWindowDimensions();
  return height / fontScale < MIN_REGULAR_HEIGHT;
}
