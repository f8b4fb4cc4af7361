import { StackActions, useNavigation } from '@react-navigation/native';
import FileQuestionMark from 'lucide-react-native/icons/file-question-mark';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { RecentlyDeletedButton } from './RecentlyDeletedButton';

export function MissingNoteState(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <EmptyState
      icon={FileQuestionMark}
      tone="neutral"
      title={t('library.missingNote.title')}
      message={t('library.missingNote.message')}
    >
      <Button
        label={t('library.missingNote.openLibrary')}
        onPress={() =>
          navigation.dispatch(StackActions.popTo('Tabs', { screen: 'Library' }))
        }
      />
      <RecentlyDeletedButton />
    </EmptyState>
  );
}
