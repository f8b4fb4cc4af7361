import { skipToken } from '@reduxjs/toolkit/query/react';
import Lock from 'lucide-react-native/icons/lock';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { useExclusiveTask } from '../../components/useExclusiveTask';
import { FolderPickerSheet } from '../../library/components/FolderPickerSheet';
import { useGetNoteQuery } from '../../library/libraryApi';
import { selectSettings } from '../../settings/settingsSlice';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { requestAccess } from '../../subscription/access';
import { selectIsPro } from '../../subscription/entitlementSlice';
import type { Draft } from '../draft';
import { findLengthFailure, saveDraft, type SaveFailure } from '../saveDraft';
import { SaveFailureDialog } from './SaveFailureDialog';

interface SaveButtonProps {
  draft: Draft;
  /** Returns the draft with the latest keystrokes. */
  flushDraft: () => Draft;
  onSaved: () => void;
}

/** Runs the Pro gate, the length checks, the folder picker and the save, in that order. */
export function SaveButton({
  draft,
  flushDraft,
  onSaved,
}: SaveButtonProps): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const runExclusiveTask = useExclusiveTask();
  const isPro = useAppSelector(selectIsPro);
  const { lastFolderId } = useAppSelector(selectSettings);
  const { data: savedNote, isLoading } = useGetNoteQuery(
    draft.noteId ?? skipToken,
  );
  const [step, setStep] = useState<'idle' | 'selectingFolder' | 'saving'>(
    'idle',
  );
  const [failure, setFailure] = useState<SaveFailure | null>(null);

  async function openFolderPicker(): Promise<void> {
    const lengthFailure = findLengthFailure(flushDraft());
    if (await dispatch(requestAccess('saveNote'))) {
      setFailure(lengthFailure);
      setStep(lengthFailure ? 'idle' : 'selectingFolder');
    }
  }

  async function saveToFolder(folderId: string | null): Promise<void> {
    setStep('saving');
    const saveFailure = await dispatch(saveDraft(flushDraft(), folderId));
    setStep('idle');
    setFailure(saveFailure);
    if (!saveFailure) {
      onSaved();
    }
  }

  return (
    <>
      <Button
        label={t('editor.save')}
        icon={isPro ? undefined : Lock}
        accessibilityHint={isPro ? undefined : t('editor.saveLockedHint')}
        isCompact
        onPress={() => runExclusiveTask(openFolderPicker)}
      />
      {step !== 'idle' && !isLoading && (
        <FolderPickerSheet
          title={t('editor.saveSheetTitle')}
          initialFolderId={savedNote ? savedNote.folderId : lastFolderId}
          getConfirmLabel={folderName =>
            t('editor.saveToFolder', { folderName })
          }
          isBusy={step === 'saving'}
          onConfirm={folderId => runExclusiveTask(() => saveToFolder(folderId))}
          // The scrim blocks typing until the save ends.
          onClose={() => step === 'selectingFolder' && setStep('idle')}
        />
      )}
      {failure && (
        <SaveFailureDialog
          draft={draft}
          failure={failure}
          onClose={() => setFailure(null)}
        />
      )}
    </>
  );
}
