import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppDispatch } from '../../store/hooks';
import { moveNote } from '../libraryThunks';
import type { Note } from '../types';
import { FolderPickerSheet } from './FolderPickerSheet';

interface MoveNoteSheetProps {
  note: Pick<Note, 'id' | 'folderId'>;
  onClose: () => void;
}

export function MoveNoteSheet({
  note,
  onClose,
}: MoveNoteSheetProps): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  return (
    <FolderPickerSheet
      title={t('library.move.title')}
      initialFolderId={note.folderId}
      getConfirmLabel={folderName => t('library.move.confirm', { folderName })}
      onConfirm={folderId => {
        onClose();
        if (folderId !== note.folderId) {
          void dispatch(moveNote(note.id, folderId));
        }
      }}
      onClose={onClose}
    />
  );
}
