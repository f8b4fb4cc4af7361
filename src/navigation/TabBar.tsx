import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import House from 'lucide-react-native/icons/house';
import LibraryBig from 'lucide-react-native/icons/library-big';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '../components/Icon';
import { Text } from '../components/Text';
import { Touchable } from '../components/Touchable';
import { useIsPhoneLandscape } from '../components/useIsPhoneLandscape';
import {
  BAR_MAX_FONT_SCALE,
  createStyleHook,
  radius,
  size,
  spacing,
} from '../theme';
import type { TabRoutes } from './types';

const ICONS = { Home: House, Library: LibraryBig, Settings };

export function TabBar({
  state,
  navigation,
  insets,
}: BottomTabBarProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const isLandscape = useIsPhoneLandscape();
  return (
    <View
      role="tablist"
      style={[
        styles.bar,
        {
          paddingBottom: insets.bottom,
          paddingLeft: insets.left,
          paddingRight: insets.right,
        },
      ]}
    >
      {state.routes.map((route, index) => {
        const name = route.name as keyof TabRoutes;
        const isSelected = index === state.index;
        const label = t(`common.tabs.${name}`);
        return (
          <Touchable
            key={name}
            role="tab"
            accessibilityLabel={label}
            aria-selected={isSelected}
            onPress={() => {
              // useScrollToTop listens for this event.
              navigation.emit({
                type: 'tabPress',
                target: route.key,
                canPreventDefault: true,
              });
              navigation.navigate(name);
            }}
            style={isLandscape ? styles.landscapeTab : styles.tab}
          >
            <View
              collapsable={false}
              style={[
                styles.indicator,
                isLandscape && styles.landscapeIndicator,
                isSelected && styles.selectedIndicator,
              ]}
            >
              <Icon
                source={ICONS[name]}
                color={isSelected ? 'onPrimaryContainer' : 'onSurfaceVariant'}
              />
            </View>
            <Text
              variant={isSelected ? 'labelStrong' : 'label'}
              color={isSelected ? 'onSurface' : 'onSurfaceVariant'}
              maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
            >
              {label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyleHook(palette => ({
  bar: { flexDirection: 'row', backgroundColor: palette.surface },
  tab: {
    flex: 1,
    height: size.tabBar,
    alignItems: 'center',
    gap: spacing.xs,
    paddingTop: spacing.md,
  },
  landscapeTab: {
    flex: 1,
    height: size.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
  },
  indicator: {
    width: 64,
    height: 32,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.tile,
  },
  landscapeIndicator: { width: size.touchTarget },
  selectedIndicator: { backgroundColor: palette.primaryContainer },
}));
