import Copy from 'lucide-react-native/icons/copy';
import FileText from 'lucide-react-native/icons/file-text';
import Folder from 'lucide-react-native/icons/folder';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { Dialog } from '../../components/Dialog';
import { ListRow } from '../../components/ListRow';
import { useAppDispatch } from '../../store/hooks';
import { createStyleHook, radius, spacing } from '../../theme';
import { confirmRestore } from '../backupThunks';
import type { RestoreSummary } from '../restoreBackup';

interface RestoreReviewDialogProps {
  summary: RestoreSummary;
  onClose: () => void;
}

export function RestoreReviewDialog({
  summary,
  onClose,
}: RestoreReviewDialogProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const allRows = [
    {
      icon: FileText,
      titleKey: 'common.noteCount',
      count: summary.noteCount,
      subtitle: undefined,
    },
    {
      icon: Folder,
      titleKey: 'backup.folderCount',
      count: summary.folderCount,
      subtitle: undefined,
    },
    {
      icon: Copy,
      titleKey: 'backup.review.conflictCount',
      count: summary.conflictCount,
      subtitle: t('backup.review.conflictHint'),
    },
    {
      icon: Trash,
      titleKey: 'backup.review.deletedNoteCount',
      count: summary.deletedNoteCount,
      subtitle: t('backup.review.deletedHint'),
    },
  ] as const;
  const rows = allRows.filter(row => row.count > 0);

  if (rows.length === 0) {
    return (
      <Dialog
        title={t('backup.review.nothingNewTitle')}
        message={t('backup.review.nothingNewMessage')}
        onClose={onClose}
      >
        <Button label={t('common.close')} onPress={onClose} />
      </Dialog>
    );
  }
  return (
    <Dialog
      title={t('backup.review.title')}
      message={t('backup.review.message')}
      onClose={onClose}
    >
      <View style={styles.rows}>
        {rows.map(({ icon, titleKey, count, subtitle }) => (
          <ListRow
            key={titleKey}
            icon={icon}
            title={t(titleKey, { count })}
            subtitle={subtitle}
            style={styles.row}
          />
        ))}
      </View>
      <Button
        label={t('backup.review.confirm')}
        onPress={() => void dispatch(confirmRestore(summary))}
      />
      <Button tone="text" label={t('common.cancel')} onPress={onClose} />
    </Dialog>
  );
}

const useStyles = createStyleHook(palette => ({
  rows: {
    marginBottom: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radius.card,
    backgroundColor: palette.background,
  },
  row: { minHeight: 0 },
}));
