import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, View } from 'react-native';
import { Button } from '../../components/Button';
import { Dialog } from '../../components/Dialog';
import { Text } from '../../components/Text';
import { TextInput } from '../../components/TextInput';
import { useExclusiveTask } from '../../components/useExclusiveTask';
import { createStyleHook, radius, size, spacing } from '../../theme';
import { getFolderNameMessage } from '../failureMessages';
import {
  useCreateFolderMutation,
  useRenameFolderMutation,
} from '../libraryApi';
import type { Folder } from '../types';

interface FolderNameDialogProps {
  /** The folder to rename. Without it, the dialog creates a folder. */
  folder?: Folder;
  onCreate?: (folder: Folder) => void;
  onClose: () => void;
}

function FolderNameForm({
  folder,
  onCreate,
  onClose,
}: FolderNameDialogProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const runExclusiveTask = useExclusiveTask();
  const [createFolder] = useCreateFolderMutation();
  const [renameFolder] = useRenameFolderMutation();
  const [name, setName] = useState(folder?.name ?? '');
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  async function saveName(): Promise<void> {
    const { data: createdFolder, error } = folder
      ? await renameFolder({ folderId: folder.id, name })
      : await createFolder(name);
    if (error) {
      const message = getFolderNameMessage(error);
      setErrorMessage(message);
      AccessibilityInfo.announceForAccessibility(message);
      return;
    }
    if (createdFolder) {
      onCreate?.(createdFolder);
    }
    onClose();
  }

  return (
    <>
      <View style={styles.field}>
        <Text aria-hidden variant="label" color="onSurfaceVariant">
          {t('library.folders.name')}
        </Text>
        <TextInput
          accessibilityLabel={t('library.folders.name')}
          value={name}
          autoFocus
          selectTextOnFocus
          enterKeyHint="done"
          submitBehavior="submit"
          onChangeText={text => {
            setName(text);
            setErrorMessage(null);
          }}
          onSubmitEditing={() => runExclusiveTask(saveName)}
          style={[styles.input, errorMessage !== null && styles.invalidInput]}
        />
        {errorMessage !== null && (
          <Text role="alert" variant="secondary" color="error">
            {errorMessage}
          </Text>
        )}
      </View>
      <View style={styles.buttons}>
        <Button
          label={t('common.cancel')}
          tone="text"
          isCompact
          onPress={onClose}
        />
        <Button
          label={t(`library.folders.${folder ? 'rename' : 'create'}`)}
          isCompact
          onPress={() => runExclusiveTask(saveName)}
          style={styles.submitButton}
        />
      </View>
    </>
  );
}

export function FolderNameDialog(props: FolderNameDialogProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Dialog
      title={t(`library.folders.${props.folder ? 'renameTitle' : 'new'}`)}
      onClose={props.onClose}
    >
      <FolderNameForm {...props} />
    </Dialog>
  );
}

const useStyles = createStyleHook(palette => ({
  field: { gap: spacing.sm, marginBottom: spacing.sm },
  input: {
    minHeight: size.primaryButton,
    paddingHorizontal: spacing.lg,
    borderWidth: 2,
    borderRadius: radius.tile,
    borderColor: palette.primary,
  },
  invalidInput: { borderColor: palette.error },
  // One row, so that both buttons stay above the keyboard on a small phone.
  buttons: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    gap: spacing.sm,
  },
  submitButton: { paddingHorizontal: spacing.xxl },
}));
