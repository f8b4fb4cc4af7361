import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactNode, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type TextInput as NativeTextInput } from 'react-native';
import { IconButton } from '../../components/IconButton';
import { Text } from '../../components/Text';
import { TextInput } from '../../components/TextInput';
import { useAnnouncement } from '../../components/useAnnouncement';
import {
  BAR_MAX_FONT_SCALE,
  createStyleHook,
  radius,
  size,
  spacing,
} from '../../theme';
import type { FindInNote } from './useFindInNote';

function MatchCount({
  find: { matches, activeMatch },
}: {
  find: FindInNote;
}): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const label = activeMatch
    ? t('library.find.position', {
        position: matches.indexOf(activeMatch) + 1,
        total: matches.length,
      })
    : t('library.find.noMatches');
  useAnnouncement(label);
  return (
    <Text
      variant="secondary"
      color="onSurfaceVariant"
      align="right"
      maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
      style={styles.count}
    >
      {label}
    </Text>
  );
}

interface FindBarProps {
  find: FindInNote;
  inputRef: Ref<NativeTextInput>;
  onFocusChange: (isFocused: boolean) => void;
  onClose: () => void;
}

export function FindBar({
  find,
  inputRef,
  onFocusChange,
  onClose,
}: FindBarProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const [initialText] = useState(find.searchText);
  return (
    <View style={styles.bar}>
      <TextInput
        ref={inputRef}
        role="searchbox"
        accessibilityLabel={t('library.find.label')}
        placeholder={t('library.find.label')}
        defaultValue={initialText}
        autoFocus={initialText === ''}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
        onChangeText={find.changeInputText}
        onFocus={() => onFocusChange(true)}
        onBlur={() => onFocusChange(false)}
        style={styles.input}
      />
      {find.searchText !== '' && <MatchCount find={find} />}
      {find.activeMatch && (
        <>
          <IconButton
            icon={ChevronUp}
            label={t('library.find.previous')}
            onPress={() => find.moveActiveMatch(-1)}
          />
          <IconButton
            icon={ChevronDown}
            label={t('library.find.next')}
            onPress={() => find.moveActiveMatch(1)}
          />
        </>
      )}
      <IconButton icon={X} label={t('library.find.close')} onPress={onClose} />
    </View>
  );
}

const useStyles = createStyleHook(palette => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingStart: spacing.xl,
    borderRadius: radius.full,
    backgroundColor: palette.surfaceContainer,
  },
  count: { flexShrink: 1 },
  input: {
    flexGrow: 1,
    width: size.touchTarget,
    minHeight: size.touchTarget + spacing.xs,
    marginEnd: spacing.sm,
  },
}));
