import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import {
  BAR_MAX_FONT_SCALE,
  createStyleHook,
  radius,
  size,
  spacing,
} from '../theme';
import { Icon, type IconSource } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useIsPhoneLandscape } from './useIsPhoneLandscape';

export interface ToolbarAction {
  icon: IconSource;
  label: string;
  onPress: () => void;
}

/** Pass as the `bottomBar` of a `Screen`. */
export function Toolbar({ actions }: { actions: ToolbarAction[] }): ReactNode {
  const styles = useStyles();
  const { bottom, left, right } = useSafeAreaInsets();
  const isLandscape = useIsPhoneLandscape();
  const isKeyboardVisible = useKeyboardState(state => state.isVisible);

  // The header, the toolbar and the keyboard would leave no room for the caret.
  if (isLandscape && isKeyboardVisible) {
    return null;
  }
  return (
    <View
      role="toolbar"
      style={[
        styles.toolbar,
        { paddingBottom: bottom, paddingLeft: left, paddingRight: right },
      ]}
    >
      {actions.map(({ icon, label, onPress }) => (
        <Touchable
          key={label}
          accessibilityLabel={label}
          onPress={onPress}
          style={styles.action}
        >
          <Icon source={icon} />
          <Text
            variant="labelStrong"
            numberOfLines={1}
            adjustsFontSizeToFit
            maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
          >
            {label}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = createStyleHook(palette => ({
  toolbar: { flexDirection: 'row', backgroundColor: palette.surface },
  action: {
    flex: 1,
    minHeight: size.header,
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.md,
    borderRadius: radius.tile,
  },
}));
