import Languages from 'lucide-react-native/icons/languages';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/Notice';
import { useAppDispatch } from '../../store/hooks';
import { translationUndone, type DraftEntry } from '../draftsSlice';
import type { Autosave } from '../autosave';

interface DraftNoticesProps {
  entry: DraftEntry;
  autosave: Autosave;
}

export function DraftNotices({
  entry,
  autosave,
}: DraftNoticesProps): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { id: draftId, replacedBody } = entry.draft;

  function restoreBody(): void {
    autosave.flushChanges();
    dispatch(translationUndone({ draftId }));
  }

  return (
    <>
      {entry.status === 'writeFailed' && (
        <Notice
          icon={TriangleAlert}
          tone="error"
          message={t('editor.autosaveFailed')}
        />
      )}
      {replacedBody !== null && (
        <Notice
          icon={Languages}
          message={t('editor.textReplaced')}
          button={{ label: t('common.undo'), onPress: restoreBody }}
        />
      )}
    </>
  );
}
