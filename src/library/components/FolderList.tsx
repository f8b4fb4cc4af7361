import { useNavigation } from '@react-navigation/native';
import FolderIcon from 'lucide-react-native/icons/folder';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { Card } from '../../components/Card';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { LoadingState } from '../../components/LoadingState';
import { Text } from '../../components/Text';
import { spacing } from '../../theme';
import { useCountNotesQuery, useListFoldersQuery } from '../libraryApi';
import { FolderRow } from './FolderRow';
import { LoadFailedState } from './LoadFailedState';

function NoFoldersCard(): ReactNode {
  const { t } = useTranslation();
  return (
    <Card style={styles.emptyCard}>
      <IconTile icon={FolderIcon} tone="secondary" variant="large" />
      <Text role="heading" variant="title" style={styles.emptyTitle}>
        {t('library.folders.emptyTitle')}
      </Text>
      <Text variant="secondary" color="onSurfaceVariant" align="center">
        {t('library.folders.emptyMessage')}
      </Text>
    </Card>
  );
}

export function FolderList(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: counts } = useCountNotesQuery();
  const { data: folders, isError } = useListFoldersQuery();
  if (isError) {
    return <LoadFailedState />;
  }
  if (!folders) {
    return <LoadingState />;
  }
  return (
    <ScrollView contentContainerStyle={styles.content}>
      {folders.length === 0 ? (
        <NoFoldersCard />
      ) : (
        <Card style={styles.card}>
          {folders.map(folder => (
            <FolderRow key={folder.id} folder={folder} />
          ))}
        </Card>
      )}
      <Card style={styles.card}>
        <ListRow
          icon={Trash}
          title={t('library.recentlyDeleted.title')}
          subtitle={
            counts && t('common.noteCount', { count: counts.deletedCount })
          }
          hasChevron
          onPress={() => navigation.navigate('RecentlyDeleted')}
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
  card: { paddingVertical: spacing.xs },
  emptyCard: { alignItems: 'center', gap: spacing.xs, padding: spacing.xxxl },
  emptyTitle: { marginTop: spacing.md },
});
