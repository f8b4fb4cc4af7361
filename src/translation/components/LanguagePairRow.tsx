import ArrowRight from 'lucide-react-native/icons/arrow-right';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { getBaseLanguageName, getLanguageName } from '../../i18n/languageNames';
import { AUTO_DETECT } from '../../services/translator/types';
import {
  BAR_MAX_FONT_SCALE,
  createStyleHook,
  radius,
  size,
  spacing,
} from '../../theme';
import type { LanguagePair } from '../languagePair';

const TEXT_COLORS = {
  source: 'onSurface',
  target: 'onPrimaryContainer',
} as const;

interface LanguagePairRowProps {
  pair: LanguagePair;
  /** Without the endpoint's list, the pickers are disabled and name no regional variant. */
  hasLanguageList: boolean;
  onPress: (field: keyof LanguagePair) => void;
}

export function LanguagePairRow({
  pair,
  hasLanguageList,
  onPress,
}: LanguagePairRowProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();

  function getName(tag: string): string {
    if (tag === AUTO_DETECT) {
      return t('translation.detectLanguage');
    }
    return hasLanguageList
      ? getLanguageName(tag).english
      : getBaseLanguageName(tag);
  }

  function renderPicker(field: keyof LanguagePair): ReactNode {
    const name = getName(pair[field]);
    return (
      <Touchable
        accessibilityLabel={t(`translation.${field}.button`, { name })}
        disabled={!hasLanguageList}
        onPress={() => onPress(field)}
        style={[styles.picker, styles[field]]}
      >
        <Text
          variant="secondaryStrong"
          color={TEXT_COLORS[field]}
          numberOfLines={2}
          maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
          style={styles.name}
        >
          {name}
        </Text>
        <Icon source={ChevronDown} color={TEXT_COLORS[field]} size={16} />
      </Touchable>
    );
  }

  return (
    <View style={styles.row}>
      {renderPicker('source')}
      <Icon source={ArrowRight} size={20} />
      {renderPicker('target')}
    </View>
  );
}

const useStyles = createStyleHook(palette => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  picker: {
    flex: 1,
    minHeight: size.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingStart: spacing.lg,
    paddingEnd: spacing.md,
    borderRadius: radius.chip,
  },
  source: { borderWidth: 1, borderColor: palette.outlineVariant },
  target: { backgroundColor: palette.primaryContainer },
  name: { flex: 1 },
}));
