import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_WIDTH = 350;

/** Whether the window is narrow for the current text size, so that icons must yield to text. */
export function useIsCompactWidth(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_REGULAR_WIDTH;
}
