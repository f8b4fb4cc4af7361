import Check from 'lucide-react-native/icons/check';
import { useEffect, useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import {
  BAR_MAX_FONT_SCALE,
  createStyleHook,
  radius,
  size,
  spacing,
} from '../../theme';
import type { Folder, NoteScope } from '../types';

interface ChipProps {
  label: string;
  isSelected: boolean;
  onPress: () => void;
}

function Chip({ label, isSelected, onPress }: ChipProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      role="radio"
      accessibilityLabel={label}
      aria-checked={isSelected}
      onPress={onPress}
      style={styles.target}
    >
      <View style={[styles.chip, isSelected && styles.selectedChip]}>
        {isSelected && (
          <Icon source={Check} color="onPrimaryContainer" size={16} />
        )}
        <Text
          variant="secondaryStrong"
          color={isSelected ? 'onPrimaryContainer' : 'onSurface'}
          maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
        >
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

interface FolderChipsProps {
  folders: Folder[];
  scope: NoteScope;
  onSelect: (scope: NoteScope) => void;
}

export function FolderChips({
  folders,
  scope,
  onSelect,
}: FolderChipsProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const scrollRef = useRef<ScrollView>(null);

  // "Search all notes" selects the first chip, which may be scrolled away.
  useEffect(() => {
    if (scope.kind === 'all') {
      scrollRef.current?.scrollTo({ x: 0, animated: false });
    }
  }, [scope.kind]);

  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      role="radiogroup"
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.chips}
    >
      {(['all', 'unfiled'] as const).map(kind => (
        <Chip
          key={kind}
          label={t(`library.${kind}`)}
          isSelected={scope.kind === kind}
          onPress={() => onSelect({ kind })}
        />
      ))}
      {folders.map(({ id, name }) => (
        <Chip
          key={id}
          label={name}
          isSelected={scope.kind === 'folder' && scope.folderId === id}
          onPress={() => onSelect({ kind: 'folder', folderId: id })}
        />
      ))}
    </ScrollView>
  );
}

const useStyles = createStyleHook(palette => ({
  chips: { gap: spacing.sm, paddingHorizontal: spacing.gutter },
  target: {
    minHeight: size.touchTarget,
    justifyContent: 'center',
    borderRadius: radius.chip,
  },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderWidth: 1,
    borderRadius: radius.chip,
    borderColor: palette.outlineVariant,
    backgroundColor: palette.surface,
  },
  selectedChip: {
    paddingStart: spacing.md,
    borderColor: palette.primaryContainer,
    backgroundColor: palette.primaryContainer,
  },
}));
