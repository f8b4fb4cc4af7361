import Archive from 'lucide-react-native/icons/archive';
import CopyPlus from 'lucide-react-native/icons/copy-plus';
import LibraryBig from 'lucide-react-native/icons/library-big';
import LockOpen from 'lucide-react-native/icons/lock-open';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { Text } from '../../components/Text';
import { formatDay } from '../../i18n/format';
import { selectSettings } from '../../settings/settingsSlice';
import { useAppSelector } from '../../store/hooks';
import { spacing } from '../../theme';
import { MAX_BACKUP_SIZE_GB } from '../backupFormat';
import { useLibrarySize } from './useLibrarySize';

export function BackupOverview(): ReactNode {
  const { t } = useTranslation();
  const { lastBackupAt } = useAppSelector(selectSettings);
  const librarySize = useLibrarySize();
  const statusText = lastBackupAt
    ? formatDay(lastBackupAt)
    : t('backup.noBackup');
  const contentsText = librarySize
    ? t('backup.contents', {
        notes: t('common.noteCount', { count: librarySize.noteCount }),
        folders: t('backup.folderCount', { count: librarySize.folderCount }),
      })
    : t('backup.contentsUnknown');

  return (
    <ScrollView contentContainerStyle={styles.content}>
      <Card isLarge style={styles.statusCard}>
        <View accessible style={styles.status}>
          <IconTile
            icon={lastBackupAt ? ShieldCheck : Archive}
            tone={lastBackupAt ? 'primary' : 'tertiary'}
            variant="large"
          />
          <View style={styles.statusLabels}>
            {lastBackupAt !== null && (
              <Text variant="secondary" color="onSurfaceVariant">
                {t('backup.lastBackup')}
              </Text>
            )}
            <Text variant="largeTitle">{statusText}</Text>
          </View>
        </View>
        <Text color="onSurfaceVariant">
          {t(
            librarySize?.isEmpty
              ? 'backup.emptyDescription'
              : 'backup.description',
          )}
        </Text>
      </Card>
      <Card style={styles.details}>
        {!librarySize?.isEmpty && (
          <>
            <ListRow
              icon={LibraryBig}
              title={contentsText}
              subtitle={t('backup.contentsHint')}
            />
            <ListRow
              icon={LockOpen}
              title={t('backup.privacyTitle')}
              subtitle={t('backup.privacyHint')}
            />
          </>
        )}
        <ListRow
          icon={CopyPlus}
          title={t('backup.restoreTitle')}
          subtitle={t('backup.restoreHint', {
            sizeLimitGb: MAX_BACKUP_SIZE_GB,
          })}
        />
      </Card>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingBottom: spacing.sm,
  },
  statusCard: { gap: spacing.lg },
  status: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  statusLabels: { flex: 1 },
  details: { paddingVertical: spacing.sm },
});
