import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '../../src/components/Text';
import { createStyleHook } from '../../src/theme';
import { BANNER_HEIGHT, FRAME_HEIGHT, FRAME_WIDTH } from './frameSize';
import { getPreviewOption } from './previewOptions';

export function PreviewFrame({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  const isLandscape = getPreviewOption('orientation') === 'landscape';
  return (
    <View style={styles.page}>
      <View
        testID="app-frame"
        style={[styles.frame, isLandscape && styles.landscapeFrame]}
      >
        {children}
      </View>
      <View style={styles.banner}>
        <Text variant="label" color="onSurfaceVariant" align="center">
          Preview: speech, camera, purchases and translation are simulated.
        </Text>
      </View>
    </View>
  );
}

const useStyles = createStyleHook(palette => ({
  page: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: palette.outlineVariant,
  },
  frame: {
    flex: 1,
    width: '100%',
    maxWidth: FRAME_WIDTH,
    maxHeight: FRAME_HEIGHT,
    overflow: 'hidden',
  },
  landscapeFrame: { maxWidth: FRAME_HEIGHT, maxHeight: FRAME_WIDTH },
  banner: { height: BANNER_HEIGHT, justifyContent: 'center' },
}));
