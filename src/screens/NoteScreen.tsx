import type { ReactNode } from 'react';
import { LoadingState } from '../components/LoadingState';
import { Screen } from '../components/Screen';
import { ScreenHeader } from '../components/ScreenHeader';
import { LoadFailedState } from '../library/components/LoadFailedState';
import { MissingNoteState } from '../library/components/MissingNoteState';
import { NoteDetail } from '../library/components/NoteDetail';
import { useGetNoteQuery } from '../library/libraryApi';
import type { StackScreenProps } from '../navigation/types';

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
