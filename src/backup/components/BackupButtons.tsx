import Archive from 'lucide-react-native/icons/archive';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { useAppDispatch } from '../../store/hooks';
import { backUpLibrary, pickBackup } from '../backupThunks';
import { useLibrarySize } from './useLibrarySize';

/** With an empty library, Restore is the only action. */
export function BackupButtons(): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const isLibraryEmpty = useLibrarySize()?.isEmpty;
  return (
    <>
      {!isLibraryEmpty && (
        <Button
          icon={Archive}
          label={t('backup.backUp')}
          onPress={() => void dispatch(backUpLibrary())}
        />
      )}
      <Button
        icon={ArchiveRestore}
        tone={isLibraryEmpty ? 'filled' : 'primary'}
        label={t('backup.pickBackup')}
        onPress={() => void dispatch(pickBackup())}
      />
    </>
  );
}
