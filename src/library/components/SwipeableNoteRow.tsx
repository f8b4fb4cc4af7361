import { useNavigation } from '@react-navigation/native';
import FolderInput from 'lucide-react-native/icons/folder-input';
import Trash from 'lucide-react-native/icons/trash';
import { memo, useEffect, useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';
import Swipeable, {
  type SwipeableMethods,
} from 'react-native-gesture-handler/ReanimatedSwipeable';
import { getBaseLanguageName } from '../../i18n/languageNames';
import { spacing } from '../../theme';
import { formatNoteLength, joinLabels } from '../noteLabels';
import type { NoteSummary } from '../types';
import { NoteRow } from './NoteRow';
import { SwipeActions, type SwipeAction } from './SwipeActions';
import { useFolderName } from './useFolderName';

interface SwipeableNoteRowProps {
  note: NoteSummary;
  dateLabel: string;
  searchText: string;
  /** True from the start of a swipe. The row closes when it becomes false. */
  isOpen: boolean;
  onOpen: (noteId: string) => void;
  onClose: (noteId: string) => void;
  onMove: (note: NoteSummary) => void;
  onDelete: (noteId: string) => void;
}

export const SwipeableNoteRow = memo(function SwipeableNoteRow({
  note,
  dateLabel,
  searchText,
  isOpen,
  onOpen,
  onClose,
  onMove,
  onDelete,
}: SwipeableNoteRowProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const folderName = useFolderName(note.folderId);
  const swipeableRef = useRef<SwipeableMethods>(null);

  // This also closes an open row that the list recycles for another note.
  useEffect(() => {
    const swipeable = swipeableRef.current;
    return isOpen ? () => swipeable?.close() : undefined;
  }, [isOpen]);

  const actions: SwipeAction[] = [
    {
      name: 'move',
      label: t('library.move.button'),
      icon: FolderInput,
      tone: 'secondary',
      run: () => onMove(note),
    },
    {
      name: 'delete',
      label: t('common.delete'),
      icon: Trash,
      tone: 'error',
      run: () => onDelete(note.id),
    },
  ];

  function runAction(name: string): void {
    actions.find(action => action.name === name)?.run();
  }

  function openNote(): void {
    Keyboard.dismiss();
    navigation.navigate('Note', {
      noteId: note.id,
      ...(searchText !== '' && { searchText }),
    });
  }

  return (
    <Swipeable
      ref={swipeableRef}
      overshootRight={false}
      onSwipeableOpenStartDrag={() => onOpen(note.id)}
      onSwipeableWillOpen={() => onOpen(note.id)}
      onSwipeableClose={() => onClose(note.id)}
      renderRightActions={(_progress, translation) => (
        <SwipeActions
          actions={actions}
          translation={translation}
          isOpen={isOpen}
        />
      )}
      childrenContainerStyle={styles.row}
    >
      <NoteRow
        note={note}
        searchText={searchText}
        metadata={joinLabels([
          dateLabel,
          getBaseLanguageName(note.language),
          formatNoteLength(note),
          folderName,
        ])}
        accessibilityActions={actions.map(({ name, label }) => ({
          name,
          label,
        }))}
        onAccessibilityAction={event => runAction(event.nativeEvent.actionName)}
        onLongPress={() => swipeableRef.current?.openRight()}
        onPress={isOpen ? undefined : openNote}
      />
    </Swipeable>
  );
});

const styles = StyleSheet.create({ row: { marginHorizontal: spacing.gutter } });
