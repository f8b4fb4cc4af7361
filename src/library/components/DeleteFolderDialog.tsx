import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Dialog } from '../../components/Dialog';
import { useAppDispatch } from '../../store/hooks';
import type { FolderNoteAction } from '../folderRepository';
import { deleteFolder } from '../libraryThunks';
import type { FolderSummary } from '../types';

interface DeleteFolderDialogProps {
  folder: FolderSummary;
  onClose: () => void;
}

export function DeleteFolderDialog({
  folder: { id, name, noteCount },
  onClose,
}: DeleteFolderDialogProps): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();

  function confirmDeletion(noteAction: FolderNoteAction): void {
    onClose();
    void dispatch(deleteFolder(id, noteAction));
  }

  return (
    <Dialog
      title={t('library.deleteFolder.title', { name })}
      message={t('library.deleteFolder.message', { count: noteCount })}
      onClose={onClose}
    >
      {noteCount === 0 ? (
        <Button
          label={t('library.deleteFolder.confirm')}
          tone="error"
          onPress={() => confirmDeletion('unfile')}
        />
      ) : (
        <>
          <Button
            label={t('library.deleteFolder.moveNotes')}
            onPress={() => confirmDeletion('unfile')}
          />
          <Button
            label={t('library.deleteFolder.deleteNotes', { count: noteCount })}
            tone="error"
            onPress={() => confirmDeletion('delete')}
          />
        </>
      )}
      <Button label={t('common.cancel')} tone="text" onPress={onClose} />
    </Dialog>
  );
}
