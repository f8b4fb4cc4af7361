import { useWindowDimensions } from 'react-native';

/** Material 3's compact height class. A tablet in landscape is taller. */
const MAX_COMPACT_WINDOW_HEIGHT = 480;

export function useIsPhoneLandscape(): boolean {
  const { width, height } = useWindowDimensions();
  return height < Math.min(width, MAX_COMPACT_WINDOW_HEIGHT);
}
