import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../components/Text';
import { TextInput } from '../../components/TextInput';
import { size, spacing, typography } from '../../theme';
import type { Draft } from '../draft';
import { createDefaultTitle } from '../draftTitle';
import { countExcessTitleCharacters } from '../saveDraft';

const MAX_VISIBLE_LINE_COUNT = 4;

interface TitleInputProps {
  draft: Draft;
  onChangeText: (title: string) => void;
}

export function TitleInput({
  draft,
  onChangeText,
}: TitleInputProps): ReactNode {
  const { t } = useTranslation();
  const [editedTitle, setEditedTitle] = useState(draft.title);
  const title = editedTitle ?? createDefaultTitle(draft.body);
  const excessCount = countExcessTitleCharacters(title);

  return (
    <View>
      <TextInput
        accessibilityLabel={t('editor.titleLabel')}
        variant="largeTitle"
        placeholder={t('editor.untitledNote')}
        value={title}
        onChangeText={text => {
          setEditedTitle(text);
          onChangeText(text);
        }}
        multiline
        submitBehavior="blurAndSubmit"
        enterKeyHint="done"
        style={styles.input}
      />
      {excessCount > 0 && (
        <Text
          aria-live="polite"
          variant="secondary"
          color="error"
          style={styles.error}
        >
          {t('editor.titleTooLong', { count: excessCount })}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  input: {
    minHeight: size.touchTarget,
    maxHeight:
      typography.largeTitle.lineHeight * MAX_VISIBLE_LINE_COUNT + spacing.sm,
    paddingVertical: spacing.sm,
  },
  error: { marginBottom: spacing.sm },
});
