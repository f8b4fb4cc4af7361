import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { useAppDispatch } from '../../store/hooks';
import { requestAccess } from '../../subscription/access';

export function LockedLibraryState(): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  return (
    <EmptyState
      icon={Lock}
      tone="tertiary"
      title={t('library.locked.title')}
      message={t('library.locked.message')}
    >
      <Button
        label={t('library.locked.button')}
        onPress={() => void dispatch(requestAccess('openLibrary'))}
      />
    </EmptyState>
  );
}
