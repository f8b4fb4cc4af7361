import Pencil from 'lucide-react-native/icons/pencil';
import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, type TextInput } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { Screen } from '../../components/Screen';
import { editNote } from '../../drafts/editNote';
import { NoteToolbar } from '../../export/components/NoteToolbar';
import { useAppDispatch } from '../../store/hooks';
import type { Note } from '../types';
import { FindBar } from './FindBar';
import { NoteReader } from './NoteReader';
import { NoteScreenHeader } from './NoteScreenHeader';
import { useFindInNote } from './useFindInNote';

/** A shorter window has no room for the header while the keyboard is open. */
const MIN_REGULAR_WINDOW_HEIGHT = 700;

interface NoteDetailProps {
  note: Note;
  searchText?: string;
}

export function NoteDetail({ note, searchText }: NoteDetailProps): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const find = useFindInNote(note, searchText);
  const findInputRef = useRef<TextInput>(null);
  const [isFindFocused, setIsFindFocused] = useState(false);
  const isKeyboardVisible = useKeyboardState(state => state.isVisible);
  // The keyboard of a sheet must not unmount the bar that owns that sheet.
  const isTyping = isFindFocused && isKeyboardVisible;
  const { height } = useWindowDimensions();
  const hasHeader = !isTyping || height >= MIN_REGULAR_WINDOW_HEIGHT;

  function openFindBar(): void {
    find.open();
    findInputRef.current?.focus();
  }

  function closeFindBar(): void {
    find.close();
    // An input that unmounts emits no blur event.
    setIsFindFocused(false);
  }

  return (
    <Screen
      header={
        hasHeader && <NoteScreenHeader note={note} onFind={openFindBar} />
      }
      footer={
        find.isOpen && (
          <FindBar
            find={find}
            inputRef={findInputRef}
            onFocusChange={setIsFindFocused}
            onClose={closeFindBar}
          />
        )
      }
      bottomBar={
        !isTyping && (
          <NoteToolbar
            leadingAction={{
              icon: Pencil,
              label: t('library.note.edit'),
              onPress: () => void dispatch(editNote(note)),
            }}
            getContent={() => note}
            onApplyTranslation={translation =>
              dispatch(editNote(note, translation))
            }
          />
        )
      }
    >
      <NoteReader note={note} find={find} />
    </Screen>
  );
}
