import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MAX_FONT_SCALE, spacing } from '../theme/tokens';

const MIN_REGULAR_HEIGHT = 720;

interface ScreenMetrics {
  width: number;
  height: number;
  fontScale: number;
  /** True if the window is short for its text size. */
  isCompact: boolean;
}

export function useScreenMetrics(): ScreenMetrics {
  const { width, height, fontScale: systemFontScale } = useWindowDimensions();
  const fontScale = Math.min(systemFontScale, MAX_FONT_SCALE);
  return {
    width,
    height,
    fontScale,
    isCompact: height / fontScale < MIN_REGULAR_HEIGHT,
  };
}

/** Returns the width between the screen's margins. It is known before the first layout. */
export function useContentWidth(): number {
  const { width } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  return width - insets.left - insets.right - 2 * spacing.lg;
}

/** Returns the width inside the padding and the border of a full-width card. */
export function useCardContentWidth(): number {
  return useContentWidth() - 2 * (spacing.lg + 1);
}
