import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { spacing } from '../../theme';
import {
  formatNoteLength,
  formatRemainingRetention,
  joinLabels,
} from '../noteLabels';
import type { NoteSummary } from '../types';
import { NotePreview } from './NotePreview';

interface DeletedNoteRowProps {
  note: NoteSummary;
  onRestore: () => void;
  onPurge: () => void;
}

export function DeletedNoteRow({
  note,
  onRestore,
  onPurge,
}: DeletedNoteRowProps): ReactNode {
  const { t } = useTranslation();
  const { title, deletedAt } = note;
  return (
    <Card style={styles.card}>
      <NotePreview
        note={note}
        metadata={joinLabels([
          deletedAt ? formatRemainingRetention(deletedAt) : '',
          formatNoteLength(note),
        ])}
      />
      <View style={styles.buttons}>
        <Button
          label={t('library.recentlyDeleted.purge')}
          accessibilityLabel={t('library.recentlyDeleted.purgeNamed', {
            title,
          })}
          tone="text"
          textColor="error"
          isCompact
          onPress={onPurge}
        />
        <Button
          label={t('library.recentlyDeleted.restore')}
          accessibilityLabel={t('library.recentlyDeleted.restoreNamed', {
            title,
          })}
          icon={Undo2}
          tone="primary"
          isCompact
          onPress={onRestore}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginHorizontal: spacing.gutter, marginBottom: spacing.sm },
  buttons: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingBottom: spacing.md,
  },
});
