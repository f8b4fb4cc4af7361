import CircleAlert from 'lucide-react-native/icons/circle-alert';
import FolderIcon from 'lucide-react-native/icons/folder';
import FolderPlus from 'lucide-react-native/icons/folder-plus';
import Inbox from 'lucide-react-native/icons/inbox';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { BottomSheet } from '../../components/BottomSheet';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { radius, spacing } from '../../theme';
import { useListFoldersQuery } from '../libraryApi';
import { FolderNameDialog } from './FolderNameDialog';
import { OptionRow } from './OptionRow';
import { useAccessGate } from './useAccessGate';

interface FolderPickerSheetProps {
  title: string;
  /** Null, or the id of a folder that no longer exists, selects Unfiled. */
  initialFolderId: string | null;
  getConfirmLabel: (folderName: string) => string;
  isBusy?: boolean;
  onConfirm: (folderId: string | null) => void;
  onClose: () => void;
}

export function FolderPickerSheet({
  title,
  initialFolderId,
  getConfirmLabel,
  isBusy,
  onConfirm,
  onClose,
}: FolderPickerSheetProps): ReactNode {
  const { t } = useTranslation();
  const runGatedAction = useAccessGate();
  const { data: folders, isFetching, isError, refetch } = useListFoldersQuery();
  const [selectedFolderId, setSelectedFolderId] = useState(initialFolderId);
  const [isCreatingFolder, setIsCreatingFolder] = useState(false);
  const selectedFolder = folders?.find(({ id }) => id === selectedFolderId);

  // The dialog replaces the sheet, so that screen readers have one modal layer.
  if (isCreatingFolder) {
    return (
      <FolderNameDialog
        onCreate={folder => setSelectedFolderId(folder.id)}
        onClose={() => setIsCreatingFolder(false)}
      />
    );
  }

  return (
    <BottomSheet
      title={title}
      onClose={onClose}
      footer={
        <Button
          label={getConfirmLabel(selectedFolder?.name ?? t('library.unfiled'))}
          isBusy={isBusy || isFetching}
          onPress={() => onConfirm(selectedFolder?.id ?? null)}
        />
      }
    >
      {isError && (
        <Notice
          icon={CircleAlert}
          tone="error"
          message={t('library.folders.loadFailed')}
          button={{
            label: t('common.tryAgain'),
            onPress: () => void refetch(),
          }}
          style={styles.notice}
        />
      )}
      <OptionRow
        title={t('library.unfiled')}
        icon={Inbox}
        isSelected={!selectedFolder}
        onPress={() => setSelectedFolderId(null)}
      />
      {folders?.map(folder => (
        <OptionRow
          key={folder.id}
          title={folder.name}
          icon={FolderIcon}
          isSelected={folder === selectedFolder}
          onPress={() => setSelectedFolderId(folder.id)}
        />
      ))}
      <Button
        label={t('library.folders.new')}
        icon={FolderPlus}
        tone="text"
        onPress={() =>
          runGatedAction('editFolders', () => setIsCreatingFolder(true))
        }
        style={styles.newFolderButton}
      />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  notice: { marginHorizontal: spacing.lg, marginBottom: spacing.sm },
  newFolderButton: {
    justifyContent: 'flex-start',
    gap: spacing.lg,
    paddingHorizontal: spacing.lg,
    borderRadius: radius.tile,
  },
});
