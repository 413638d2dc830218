import {useWindowDimensions} from 'react-native';

const MIN_LARGE_FONT_SCALE = 1.4;

/** True when the system font scale is too large for text in side-by-side columns. */
export const useIsLargeText = (): boolean =>
  useWindowDimensions().fontScale >= MIN_LARGE_FONT_SCALE;
