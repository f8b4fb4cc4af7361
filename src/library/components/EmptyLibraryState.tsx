import { useNavigation } from '@react-navigation/native';
import LibraryBig from 'lucide-react-native/icons/library-big';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { RecentlyDeletedButton } from './RecentlyDeletedButton';
import { SOURCE_APPEARANCE } from './sourceAppearance';
import { useAccessGate } from './useAccessGate';

export function EmptyLibraryState(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const runGatedAction = useAccessGate();
  return (
    <EmptyState
      icon={LibraryBig}
      title={t('library.empty.title')}
      message={t('library.empty.message')}
    >
      <Button
        label={t('library.empty.record')}
        icon={SOURCE_APPEARANCE.voice.icon}
        onPress={() =>
          runGatedAction('record', () => navigation.navigate('Record'))
        }
      />
      <Button
        label={t('library.empty.scan')}
        {...SOURCE_APPEARANCE.scan}
        onPress={() =>
          runGatedAction('scan', () => navigation.navigate('Scan'))
        }
      />
      <RecentlyDeletedButton />
    </EmptyState>
  );
}
