import LibraryBig from 'lucide-react-native/icons/library-big';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { openCapture } from '../../drafts/openCapture';
import { useAppDispatch } from '../../store/hooks';
import { RecentlyDeletedButton } from './RecentlyDeletedButton';
import { SOURCE_APPEARANCE } from './sourceAppearance';

export function EmptyLibraryState(): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  return (
    <EmptyState
      icon={LibraryBig}
      title={t('library.empty.title')}
      message={t('library.empty.message')}
    >
      <Button
        label={t('library.empty.record')}
        icon={SOURCE_APPEARANCE.voice.icon}
        onPress={() => void dispatch(openCapture('record'))}
      />
      <Button
        label={t('library.empty.scan')}
        {...SOURCE_APPEARANCE.scan}
        onPress={() => void dispatch(openCapture('scan'))}
      />
      <RecentlyDeletedButton />
    </EmptyState>
  );
}
