import { useNavigation } from '@react-navigation/native';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { BAR_MAX_FONT_SCALE, size, spacing } from '../theme';
import { IconButton } from './IconButton';
import { Text } from './Text';

const NAVIGATION_ICONS = { back: ArrowLeft, close: X };

interface ScreenHeaderProps {
  title?: string;
  /** A `tab` header has a headline and no navigation button. */
  variant?: 'tab' | 'back' | 'close';
  /** A button with a background, aligned with the screen gutter. */
  button?: ReactNode;
  /** Icon or text buttons. */
  children?: ReactNode;
}

export function ScreenHeader({
  title,
  variant = 'back',
  button,
  children,
}: ScreenHeaderProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isTab = variant === 'tab';
  return (
    <View style={styles.header}>
      {!isTab && (
        <IconButton
          icon={NAVIGATION_ICONS[variant]}
          label={t(`common.${variant}`)}
          onPress={() => navigation.goBack()}
        />
      )}
      <View style={[styles.title, isTab && styles.tabTitle]}>
        {title !== undefined && (
          <Text
            role="heading"
            variant={isTab ? 'headline' : 'largeTitle'}
            numberOfLines={1}
            maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
          >
            {title}
          </Text>
        )}
      </View>
      {children}
      {button ? <View style={styles.button}>{button}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: size.header,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.xs,
  },
  title: { flex: 1 },
  tabTitle: { paddingStart: spacing.lg },
  button: {
    maxWidth: '50%',
    minHeight: size.touchTarget,
    justifyContent: 'center',
    marginEnd: spacing.md,
  },
});
