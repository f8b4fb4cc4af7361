import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { LoadingState } from '../components/LoadingState';
import { Screen } from '../components/Screen';
import { ScreenHeader } from '../components/ScreenHeader';
import { editNote } from '../drafts/editNote';
import { NoteToolbar } from '../export/components/NoteToolbar';
import { FindBar } from '../library/components/FindBar';
import { LoadFailedState } from '../library/components/LoadFailedState';
import { MissingNoteState } from '../library/components/MissingNoteState';
import { NoteReader } from '../library/components/NoteReader';
import { NoteScreenHeader } from '../library/components/NoteScreenHeader';
import { useFindInNote } from '../library/components/useFindInNote';
import { useGetNoteQuery } from '../library/libraryApi';
import type { Note } from '../library/types';
import type { StackScreenProps } from '../navigation/types';
import { useAppDispatch } from '../store/hooks';

interface NoteDetailProps {
  note: Note;
  searchText?: string;
}

function NoteDetail({ note, searchText }: NoteDetailProps): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const find = useFindInNote(note, searchText);
  return (
    <Screen
      header={<NoteScreenHeader note={note} onFind={find.open} />}
      footer={find.isOpen && <FindBar find={find} />}
      bottomBar={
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
      }
    >
      <NoteReader note={note} find={find} />
    </Screen>
  );
}

export function NoteScreen({ route }: StackScreenProps<'Note'>): ReactNode {
  const { noteId, searchText } = route.params;
  const { currentData: note, isError } = useGetNoteQuery(noteId);

  if (note && !isError) {
    return <NoteDetail key={note.id} note={note} searchText={searchText} />;
  }

  function renderState(): ReactNode {
    if (isError) {
      return <LoadFailedState />;
    }
    return note === null ? <MissingNoteState /> : <LoadingState />;
  }

  return <Screen header={<ScreenHeader />}>{renderState()}</Screen>;
}
