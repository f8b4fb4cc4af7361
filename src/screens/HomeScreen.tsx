import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Button } from '../components/Button';
import { Caption } from '../components/Caption';
import { Screen } from '../components/Screen';
import { ScreenHeader } from '../components/ScreenHeader';
import { useIsPhoneLandscape } from '../components/useIsPhoneLandscape';
import { selectUnsavedDrafts } from '../drafts/draftsSlice';
import { CaptureTile } from '../home/CaptureTile';
import { DamagedDraftNotice } from '../home/DamagedDraftNotice';
import { UnsavedWork } from '../home/UnsavedWork';
import { RecentNotes } from '../library/components/RecentNotes';
import { useCountNotesQuery } from '../library/libraryApi';
import { selectUnfinishedScans } from '../scan/scanSlice';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { LapsedNotice } from '../subscription/components/LapsedNotice';
import { selectIsPro } from '../subscription/entitlementSlice';
import { paywallRequested } from '../subscription/paywallSlice';
import { spacing } from '../theme';

export function HomeScreen(): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const isLandscape = useIsPhoneLandscape();
  const isPro = useAppSelector(selectIsPro);
  const unsavedCount = useAppSelector(
    state =>
      selectUnsavedDrafts(state).length + selectUnfinishedScans(state).length,
  );
  const { data: noteCounts } = useCountNotesQuery();
  // Until the count loads, assume the likely layout so that the tiles do not move.
  const hasNotes = noteCounts ? noteCounts.activeCount > 0 : isPro;
  const isCompact = hasNotes || unsavedCount > 1 || isLandscape;

  return (
    <Screen
      header={
        <ScreenHeader
          variant="tab"
          title={t('common.appName')}
          button={
            !isPro && (
              <Button
                label={t('common.getPro')}
                icon={Sparkles}
                tone="tertiary"
                isCompact
                onPress={() => dispatch(paywallRequested('upgrade'))}
              />
            )
          }
        />
      }
    >
      <ScrollView contentContainerStyle={styles.content}>
        <DamagedDraftNotice />
        {!isCompact && <UnsavedWork />}
        <View
          style={[
            isCompact ? styles.tileRow : styles.tileColumn,
            !isLandscape && styles.portraitTiles,
          ]}
        >
          <CaptureTile kind="record" isCompact={isCompact} />
          <CaptureTile kind="scan" isCompact={isCompact} />
        </View>
        {isCompact && <UnsavedWork />}
        {hasNotes && <LapsedNotice />}
        <RecentNotes />
        {!hasNotes && (
          <Caption
            icon={ShieldCheck}
            text={t('home.privacy')}
            style={styles.caption}
          />
        )}
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.xs,
    paddingBottom: spacing.md,
  },
  tileRow: { flexDirection: 'row', gap: spacing.md },
  tileColumn: { flexGrow: 1, gap: spacing.md },
  portraitTiles: { minHeight: 188 },
  caption: { marginTop: 'auto', paddingVertical: spacing.xs },
});
