import CircleArrowUp from 'lucide-react-native/icons/circle-arrow-up';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { useCountNotesQuery } from '../../library/libraryApi';
import { createStyleHook, size } from '../../theme';

/**
 * Renders `children` while the database opens, and replaces them with an
 * explanation if it cannot be opened. Recording, scanning and drafts do not
 * need the database, so the user can dismiss the explanation.
 */
export function DatabaseGate({ children }: { children: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const [isDismissed, setIsDismissed] = useState(false);
  const { error, isFetching, refetch } = useCountNotesQuery();
  const code = error?.code;

  if (isDismissed || (code !== 'cannotOpen' && code !== 'newerSchema')) {
    return children;
  }
  return (
    <SafeAreaView style={styles.screen}>
      <View style={styles.column}>
        <EmptyState
          icon={code === 'newerSchema' ? CircleArrowUp : TriangleAlert}
          tone={code === 'newerSchema' ? 'tertiary' : 'error'}
          title={t(`backup.databaseFault.${code}.title`)}
          message={t(`backup.databaseFault.${code}.message`)}
        >
          <Button
            label={t('common.tryAgain')}
            isBusy={isFetching}
            onPress={() => void refetch()}
          />
          <Button
            tone="text"
            label={t('backup.databaseFault.continue')}
            onPress={() => setIsDismissed(true)}
          />
        </EmptyState>
      </View>
    </SafeAreaView>
  );
}

const useStyles = createStyleHook(palette => ({
  screen: {
    flex: 1,
    alignItems: 'center',
    backgroundColor: palette.background,
  },
  column: { flex: 1, width: '100%', maxWidth: size.maxContentWidth },
}));
