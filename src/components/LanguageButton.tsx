import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Globe from 'lucide-react-native/icons/globe';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { getLanguageName, getShortLanguageName } from '../i18n/languageNames';
import {
  BAR_MAX_FONT_SCALE,
  createStyleHook,
  radius,
  size,
  spacing,
} from '../theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

interface LanguageButtonProps extends TouchableProps {
  languageTag: string;
}

/** The header control that opens a `LanguageSheet`. */
export function LanguageButton({
  languageTag,
  ...props
}: LanguageButtonProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const name = getLanguageName(languageTag).native;
  return (
    <Touchable
      accessibilityLabel={t('common.language.button', { name })}
      style={styles.target}
      {...props}
    >
      <View style={styles.chip}>
        <Icon source={Globe} size={16} />
        <Text
          variant="secondaryStrong"
          numberOfLines={1}
          maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
          style={styles.name}
        >
          {getShortLanguageName(languageTag)}
        </Text>
        <Icon source={ChevronDown} size={16} />
      </View>
    </Touchable>
  );
}

const useStyles = createStyleHook(palette => ({
  target: {
    minHeight: size.touchTarget,
    justifyContent: 'center',
    borderRadius: radius.chip,
  },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderWidth: 1,
    borderRadius: radius.chip,
    borderColor: palette.outlineVariant,
    backgroundColor: palette.surface,
  },
  name: { flexShrink: 1 },
}));
