import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_WIDTH = 360;

/** Whether a line has to be shortened to fit, as on a 320 dp phone. */
export function useIsNarrowScreen() {
  return useWindowDimensions().width < MIN_REGULAR_WIDTH;
}
