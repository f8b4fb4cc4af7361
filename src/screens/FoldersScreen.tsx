import FolderPlus from 'lucide-react-native/icons/folder-plus';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../components/Button';
import { Screen } from '../components/Screen';
import { ScreenHeader } from '../components/ScreenHeader';
import { FolderList } from '../library/components/FolderList';
import { FolderNameDialog } from '../library/components/FolderNameDialog';
import { useAccessGate } from '../library/components/useAccessGate';
import { radius } from '../theme';

export function FoldersScreen(): ReactNode {
  const { t } = useTranslation();
  const runGatedAction = useAccessGate();
  const [isCreating, setIsCreating] = useState(false);
  return (
    <Screen
      header={<ScreenHeader title={t('library.folders.title')} />}
      footer={
        <Button
          label={t('library.folders.new')}
          icon={FolderPlus}
          tone="primary"
          onPress={() =>
            runGatedAction('editFolders', () => setIsCreating(true))
          }
          style={styles.newFolderButton}
        />
      }
    >
      <FolderList />
      {isCreating && <FolderNameDialog onClose={() => setIsCreating(false)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  newFolderButton: { alignSelf: 'flex-end', borderRadius: radius.tile },
});
