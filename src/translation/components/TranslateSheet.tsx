import Info from 'lucide-react-native/icons/info';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { BottomSheet } from '../../components/BottomSheet';
import { Caption } from '../../components/Caption';
import { useExclusiveTask } from '../../components/useExclusiveTask';
import type { AppliedTranslation } from '../../drafts/applyTranslation';
import type { NoteContent } from '../../library/types';
import { useAppDispatch } from '../../store/hooks';
import { snackbarShown } from '../../store/snackbarSlice';
import { createStyleHook, radius, spacing } from '../../theme';
import type { LanguagePair } from '../languagePair';
import { useLanguagePair } from '../useLanguagePair';
import { useTranslationRequest } from '../useTranslationRequest';
import { LanguagePairRow } from './LanguagePairRow';
import { TranslationButtons } from './TranslationButtons';
import { TranslationLanguageSheet } from './TranslationLanguageSheet';
import { TranslationStatus } from './TranslationStatus';

const SHEET_HEIGHT = 520;
const MIN_PANEL_HEIGHT = 120;

interface TranslateSheetProps {
  content: NoteContent;
  /** The sheet closes if the result is true. */
  onApply: (translation: AppliedTranslation) => boolean | Promise<boolean>;
  onClose: () => void;
}

export function TranslateSheet({
  content,
  onApply,
  onClose,
}: TranslateSheetProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const runExclusiveTask = useExclusiveTask();
  const { state, languages, startTranslation, resetTranslation } =
    useTranslationRequest(content.body);
  const { pair, selectLanguage } = useLanguagePair(languages, content.language);
  const [pickerField, setPickerField] = useState<keyof LanguagePair | null>(
    null,
  );

  function handleApply(mode: AppliedTranslation['mode'], text: string): void {
    runExclusiveTask(async () => {
      const isApplied = await onApply({ mode, text, language: pair.target });
      if (!isApplied) {
        return;
      }
      onClose();
      // The end of a long note is off screen, so nothing else shows the change.
      if (mode === 'addBelow') {
        dispatch(snackbarShown({ message: t('translation.addedBelow') }));
      }
    });
  }

  if (pickerField && languages) {
    return (
      <TranslationLanguageSheet
        field={pickerField}
        pair={pair}
        languages={languages}
        onSelect={tag => {
          if (tag !== pair[pickerField]) {
            resetTranslation();
          }
          selectLanguage(pickerField, tag);
          setPickerField(null);
        }}
        onClose={() => setPickerField(null)}
      />
    );
  }

  return (
    <BottomSheet
      title={t('translation.translate')}
      height={SHEET_HEIGHT}
      onClose={onClose}
      footer={
        <TranslationButtons
          state={state}
          onStart={() => void startTranslation(pair)}
          onApply={handleApply}
          onClose={onClose}
        />
      }
    >
      <View style={styles.content}>
        <LanguagePairRow
          pair={pair}
          hasLanguageList={languages !== undefined}
          onPress={setPickerField}
        />
        <View style={styles.panel}>
          <TranslationStatus state={state} onCancel={resetTranslation} />
        </View>
        {state.status !== 'error' && (
          <Caption
            icon={Info}
            text={t('translation.privacy')}
            style={styles.caption}
          />
        )}
      </View>
    </BottomSheet>
  );
}

const useStyles = createStyleHook(palette => ({
  content: {
    flexGrow: 1,
    gap: spacing.lg,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xs,
  },
  panel: {
    flexGrow: 1,
    minHeight: MIN_PANEL_HEIGHT,
    overflow: 'hidden',
    borderRadius: radius.card,
    backgroundColor: palette.background,
  },
  caption: { justifyContent: 'flex-start' },
}));
