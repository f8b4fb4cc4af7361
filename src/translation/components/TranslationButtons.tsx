import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import type { AppliedTranslation } from '../../drafts/applyTranslation';
import { spacing } from '../../theme';
import type { TranslationState } from '../useTranslationRequest';

interface TranslationButtonsProps {
  state: TranslationState;
  onStart: () => void;
  onApply: (mode: AppliedTranslation['mode'], text: string) => void;
  onClose: () => void;
}

export function TranslationButtons({
  state,
  onStart,
  onApply,
  onClose,
}: TranslationButtonsProps): ReactNode {
  const { t } = useTranslation();
  switch (state.status) {
    case 'connecting':
    case 'idle':
      return (
        <Button
          label={t('translation.translate')}
          disabled={state.status === 'connecting'}
          onPress={onStart}
        />
      );
    case 'translating':
      // Cancel is elsewhere, so that a double tap on Translate does not cancel.
      return <Button label={t('translation.translating')} isBusy />;
    case 'done':
      return (
        <View style={styles.row}>
          <Button
            label={t('translation.addBelow')}
            tone="primary"
            onPress={() => onApply('addBelow', state.text)}
            style={styles.button}
          />
          <Button
            label={t('translation.replace')}
            onPress={() => onApply('replace', state.text)}
            style={styles.button}
          />
        </View>
      );
    case 'error':
      return state.failure === 'notConfigured' ? (
        <Button label={t('common.close')} tone="primary" onPress={onClose} />
      ) : (
        <Button label={t('common.tryAgain')} tone="primary" onPress={onStart} />
      );
  }
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  // The buttons have equal widths, and stack when large text needs more.
  button: { flexGrow: 1, minWidth: '47%', paddingHorizontal: spacing.lg },
});
