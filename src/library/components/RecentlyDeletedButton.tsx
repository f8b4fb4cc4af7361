import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { useCountNotesQuery } from '../libraryApi';

/** The last button of an `EmptyState`. Renders nothing if no note is deleted. */
export function RecentlyDeletedButton(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: counts } = useCountNotesQuery();
  if (!counts?.deletedCount) {
    return null;
  }
  return (
    <Button
      label={t('library.recentlyDeleted.title')}
      tone="text"
      isCompact
      onPress={() => navigation.navigate('RecentlyDeleted')}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({ button: { width: '100%' } });
