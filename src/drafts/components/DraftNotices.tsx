import Languages from 'lucide-react-native/icons/languages';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { Notice } from '../../components/Notice';
import { useAppDispatch } from '../../store/hooks';
import { spacing } from '../../theme';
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
    <ScrollView alwaysBounceVertical={false} style={styles.notices}>
      {entry.status === 'writeFailed' && (
        <Notice
          icon={TriangleAlert}
          tone="error"
          message={t('editor.autosaveFailed')}
          style={styles.notice}
        />
      )}
      {replacedBody !== null && (
        <Notice
          icon={Languages}
          message={t('editor.textReplaced')}
          button={{ label: t('common.undo'), onPress: restoreBody }}
          style={styles.notice}
        />
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  // With large text or an open keyboard, the draft keeps most of the height.
  notices: { flexGrow: 0, maxHeight: '40%' },
  notice: { marginBottom: spacing.sm },
});
