import Archive from 'lucide-react-native/icons/archive';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { useIsPhoneLandscape } from '../../components/useIsPhoneLandscape';
import { useAppDispatch } from '../../store/hooks';
import { spacing } from '../../theme';
import { backUpLibrary, pickBackup } from '../backupThunks';
import { useLibrarySize } from './useLibrarySize';

/** With an empty library, Restore is the only action. */
export function BackupButtons(): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const isLibraryEmpty = useLibrarySize()?.isEmpty;
  const isLandscape = useIsPhoneLandscape();
  const buttonStyle = isLandscape && styles.landscapeButton;
  return (
    <View style={[styles.buttons, isLandscape && styles.landscapeButtons]}>
      {!isLibraryEmpty && (
        <Button
          icon={Archive}
          label={t('backup.backUp')}
          style={buttonStyle}
          onPress={() => void dispatch(backUpLibrary())}
        />
      )}
      <Button
        icon={ArchiveRestore}
        tone={isLibraryEmpty ? 'filled' : 'primary'}
        label={t('backup.pickBackup')}
        style={buttonStyle}
        onPress={() => void dispatch(pickBackup())}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: { gap: spacing.sm },
  landscapeButtons: { flexDirection: 'row' },
  landscapeButton: { flex: 1 },
});
