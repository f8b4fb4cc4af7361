import { useNavigation } from '@react-navigation/native';
import FolderCog from 'lucide-react-native/icons/folder-cog';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../components/IconButton';
import { LoadingState } from '../components/LoadingState';
import { Screen } from '../components/Screen';
import { ScreenHeader } from '../components/ScreenHeader';
import { useIsPhoneLandscape } from '../components/useIsPhoneLandscape';
import { EmptyLibraryState } from '../library/components/EmptyLibraryState';
import { LoadFailedState } from '../library/components/LoadFailedState';
import { LockedLibraryState } from '../library/components/LockedLibraryState';
import { NoteBrowser } from '../library/components/NoteBrowser';
import { SortButton } from '../library/components/SortButton';
import { useLibraryStatus } from '../library/components/useLibraryStatus';

export function LibraryScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const status = useLibraryStatus();
  // In landscape, the buttons join the search row and the list gets the header's space.
  const isHeaderHidden = useIsPhoneLandscape() && status === 'ready';
  const buttons = (
    <>
      {status === 'ready' && <SortButton />}
      {(status === 'ready' || status === 'empty') && (
        <IconButton
          icon={FolderCog}
          label={t('library.folders.manage')}
          onPress={() => navigation.navigate('Folders')}
        />
      )}
    </>
  );
  return (
    <Screen
      header={
        !isHeaderHidden && (
          <ScreenHeader title={t('common.tabs.Library')} variant="tab">
            {buttons}
          </ScreenHeader>
        )
      }
    >
      {status === 'loading' && <LoadingState />}
      {status === 'failed' && <LoadFailedState />}
      {status === 'locked' && <LockedLibraryState />}
      {status === 'empty' && <EmptyLibraryState />}
      {status === 'ready' && (
        <NoteBrowser buttons={isHeaderHidden && buttons} />
      )}
    </Screen>
  );
}
