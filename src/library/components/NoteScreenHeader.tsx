import { useNavigation } from '@react-navigation/native';
import FolderInput from 'lucide-react-native/icons/folder-input';
import Search from 'lucide-react-native/icons/search';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/IconButton';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useAppDispatch } from '../../store/hooks';
import { deleteNote } from '../libraryThunks';
import type { Note } from '../types';
import { MoveNoteSheet } from './MoveNoteSheet';
import { useAccessGate } from './useAccessGate';

interface NoteScreenHeaderProps {
  note: Note;
  onFind: () => void;
}

export function NoteScreenHeader({
  note,
  onFind,
}: NoteScreenHeaderProps): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const runGatedAction = useAccessGate();
  const [isMoving, setIsMoving] = useState(false);

  function closeAndDeleteNote(): void {
    // The second tap of a double tap arrives after the route has lost focus.
    if (navigation.isFocused()) {
      navigation.goBack();
      void dispatch(deleteNote(note.id));
    }
  }

  return (
    <>
      <ScreenHeader>
        <IconButton
          icon={Search}
          label={t('library.find.label')}
          onPress={onFind}
        />
        <IconButton
          icon={FolderInput}
          label={t('library.move.button')}
          onPress={() => runGatedAction('moveNote', () => setIsMoving(true))}
        />
        <IconButton
          icon={Trash}
          label={t('common.delete')}
          onPress={closeAndDeleteNote}
        />
      </ScreenHeader>
      {isMoving && (
        <MoveNoteSheet note={note} onClose={() => setIsMoving(false)} />
      )}
    </>
  );
}
