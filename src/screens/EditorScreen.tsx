import KeyboardOff from 'lucide-react-native/icons/keyboard-off';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { IconButton } from '../components/IconButton';
import { Screen } from '../components/Screen';
import { ScreenHeader } from '../components/ScreenHeader';
import { AddSheet } from '../drafts/components/AddSheet';
import { DraftCard } from '../drafts/components/DraftCard';
import { DraftNotices } from '../drafts/components/DraftNotices';
import { LeaveConfirmation } from '../drafts/components/LeaveConfirmation';
import { SaveButton } from '../drafts/components/SaveButton';
import type { Draft } from '../drafts/draft';
import { draftTranslated } from '../drafts/draftsSlice';
import { getDraftContent } from '../drafts/draftTitle';
import { useAutosave } from '../drafts/useAutosave';
import { useDraftEntry } from '../drafts/useDraftEntry';
import { NoteToolbar } from '../export/components/NoteToolbar';
import type { StackScreenProps } from '../navigation/types';
import { useAppDispatch } from '../store/hooks';
import { spacing } from '../theme';

export function EditorScreen({
  route,
  navigation,
}: StackScreenProps<'Editor'>): ReactNode {
  const { draftId } = route.params;
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const entry = useDraftEntry(draftId);
  const autosave = useAutosave(draftId);
  const isKeyboardVisible = useKeyboardState(state => state.isVisible);
  const [isAddSheetOpen, setIsAddSheetOpen] = useState(false);

  if (!entry) {
    return null;
  }
  const isNewNote = entry.draft.noteId === null;
  const flushDraft = (): Draft => (autosave.flushChanges() ?? entry).draft;

  function openAddSheet(): void {
    autosave.flushChanges();
    setIsAddSheetOpen(true);
  }

  function closeEditor(): void {
    if (isNewNote) {
      navigation.popTo('Tabs', { screen: 'Library' });
    } else {
      navigation.goBack();
    }
  }

  return (
    <Screen
      header={
        <ScreenHeader
          title={t(isNewNote ? 'editor.newNote' : 'editor.editNote')}
          button={
            <SaveButton
              draft={entry.draft}
              flushDraft={flushDraft}
              onSaved={() => navigation.isFocused() && closeEditor()}
            />
          }
        >
          {isKeyboardVisible && (
            <IconButton
              icon={KeyboardOff}
              label={t('editor.hideKeyboard')}
              onPress={() => Keyboard.dismiss()}
            />
          )}
        </ScreenHeader>
      }
      bottomBar={
        <NoteToolbar
          leadingAction={{
            icon: Plus,
            label: t('editor.add.button'),
            onPress: openAddSheet,
          }}
          getContent={() => getDraftContent(flushDraft())}
          onApplyTranslation={translation => {
            autosave.flushChanges();
            dispatch(draftTranslated({ ...translation, draftId }));
            return true;
          }}
        />
      }
    >
      <View style={styles.content}>
        <DraftNotices entry={entry} autosave={autosave} />
        <DraftCard entry={entry} onChange={autosave.queueChanges} />
      </View>
      {isAddSheetOpen && (
        <AddSheet draftId={draftId} onClose={() => setIsAddSheetOpen(false)} />
      )}
      <LeaveConfirmation entry={entry} autosave={autosave} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {
    flex: 1,
    paddingHorizontal: spacing.gutter,
    paddingBottom: spacing.md,
  },
});
