import FolderIcon from 'lucide-react-native/icons/folder';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../components/IconButton';
import { ListRow } from '../../components/ListRow';
import { spacing } from '../../theme';
import type { FolderSummary } from '../types';
import { DeleteFolderDialog } from './DeleteFolderDialog';
import { FolderNameDialog } from './FolderNameDialog';
import { useAccessGate } from './useAccessGate';

export function FolderRow({ folder }: { folder: FolderSummary }): ReactNode {
  const { t } = useTranslation();
  const runGatedAction = useAccessGate();
  const [dialog, setDialog] = useState<'rename' | 'delete' | null>(null);
  const { name, noteCount } = folder;
  return (
    <>
      <ListRow
        icon={FolderIcon}
        title={name}
        subtitle={t('common.noteCount', { count: noteCount })}
        style={styles.row}
        trailing={
          <View style={styles.buttons}>
            <IconButton
              icon={Pencil}
              color="onSurfaceVariant"
              label={t('library.folders.renameNamed', { name })}
              onPress={() =>
                runGatedAction('editFolders', () => setDialog('rename'))
              }
            />
            <IconButton
              icon={Trash}
              color="onSurfaceVariant"
              label={t('library.folders.deleteNamed', { name })}
              onPress={() => setDialog('delete')}
            />
          </View>
        }
      />
      {dialog === 'rename' && (
        <FolderNameDialog folder={folder} onClose={() => setDialog(null)} />
      )}
      {dialog === 'delete' && (
        <DeleteFolderDialog folder={folder} onClose={() => setDialog(null)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { paddingEnd: spacing.xs },
  buttons: { flexDirection: 'row' },
});
