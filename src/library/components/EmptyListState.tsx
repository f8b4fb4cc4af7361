import FolderIcon from 'lucide-react-native/icons/folder';
import Inbox from 'lucide-react-native/icons/inbox';
import Search from 'lucide-react-native/icons/search';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { useAnnouncement } from '../../components/useAnnouncement';
import type { NoteQuery } from '../types';
import { EmptyLibraryState } from './EmptyLibraryState';
import { useFolderName } from './useFolderName';

interface EmptyListStateProps {
  query: NoteQuery;
  onSelectAllNotes: () => void;
}

function NoResultsState({
  query: { scope, searchText },
  onSelectAllNotes,
}: EmptyListStateProps): ReactNode {
  const { t } = useTranslation();
  const folderName =
    useFolderName(scope.kind === 'folder' ? scope.folderId : null) ??
    t('library.unfiled');
  const message =
    scope.kind === 'all'
      ? t('library.noResults.message', { searchText })
      : t('library.noResults.messageInFolder', { searchText, folderName });
  useAnnouncement(message);
  return (
    <EmptyState
      icon={Search}
      tone="neutral"
      title={t('library.noResults.title')}
      message={message}
    >
      {scope.kind !== 'all' && (
        <Button
          label={t('library.noResults.searchAll')}
          onPress={onSelectAllNotes}
        />
      )}
    </EmptyState>
  );
}

/** Explains why `query` found nothing. */
export function EmptyListState(props: EmptyListStateProps): ReactNode {
  const { t } = useTranslation();
  const { query, onSelectAllNotes } = props;
  if (query.searchText !== '') {
    return <NoResultsState {...props} />;
  }
  if (query.scope.kind === 'all') {
    return <EmptyLibraryState />;
  }
  const isUnfiled = query.scope.kind === 'unfiled';
  const stringGroup = isUnfiled ? 'emptyUnfiled' : 'emptyFolder';
  return (
    <EmptyState
      icon={isUnfiled ? Inbox : FolderIcon}
      tone="secondary"
      title={t(`library.${stringGroup}.title`)}
      message={t(`library.${stringGroup}.message`)}
    >
      <Button
        label={t('library.emptyFolder.showAll')}
        tone="primary"
        onPress={onSelectAllNotes}
      />
    </EmptyState>
  );
}
