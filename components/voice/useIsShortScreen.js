import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_HEIGHT = 700;

/** Whether the voice controls have to shrink, or omit secondary parts, to fit. */
export function useIsShortScreen() {
  return useWindowDimensions().height < MIN_REGULAR_HEIGHT;
}
