import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { useAppDispatch } from '../../store/hooks';
import { LIBRARY_TAGS, libraryApi } from '../libraryApi';

/** Its button repeats every library query, since they usually fail together. */
export function LoadFailedState(): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  return (
    <EmptyState
      icon={CircleAlert}
      tone="error"
      title={t('library.loadFailed.title')}
      message={t('library.loadFailed.message')}
    >
      <Button
        label={t('common.tryAgain')}
        onPress={() =>
          dispatch(libraryApi.util.invalidateTags([...LIBRARY_TAGS]))
        }
      />
    </EmptyState>
  );
}
