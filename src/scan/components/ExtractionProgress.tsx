import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Caption } from '../../components/Caption';
import { ProgressRing } from '../../components/ProgressRing';
import { Text } from '../../components/Text';
import { useAnnouncement } from '../../components/useAnnouncement';
import { useIsPhoneLandscape } from '../../components/useIsPhoneLandscape';
import { spacing } from '../../theme';
import type { ScanPage } from '../scan';
import { PageThumbnail } from './PageThumbnail';

const THUMBNAIL_COUNT = 3;

export function ExtractionProgress({
  pages,
}: {
  pages: ScanPage[];
}): ReactNode {
  const { t } = useTranslation();
  const isLandscape = useIsPhoneLandscape();
  const pageCount = pages.length;
  const pendingIndex = pages.findIndex(page => page.status === 'pending');
  const currentIndex = pendingIndex === -1 ? pageCount - 1 : pendingIndex;
  const firstIndex = Math.max(
    0,
    Math.min(currentIndex - 1, pageCount - THUMBNAIL_COUNT),
  );
  const pageNumber = currentIndex + 1;
  const title = t('scan.extraction.reading', { pageNumber });
  useAnnouncement(title);

  return (
    <ScrollView
      alwaysBounceVertical={false}
      contentContainerStyle={styles.content}
    >
      <ProgressRing
        // The current page counts as half read.
        progress={(currentIndex + 0.5) / pageCount}
        valueText={t('scan.extraction.progress', { pageNumber, pageCount })}
        accessibilityLabel={t('scan.extraction.label')}
      />
      <View style={styles.status}>
        <Text role="heading" variant="largeTitle" align="center">
          {title}
        </Text>
        <Caption icon={ShieldCheck} text={t('scan.extraction.onDevice')} />
        {!isLandscape && (
          <View aria-hidden style={styles.thumbnails}>
            {pages
              .slice(firstIndex, firstIndex + THUMBNAIL_COUNT)
              .map((page, offset) => (
                <PageThumbnail
                  key={page.id}
                  page={page}
                  pageNumber={firstIndex + offset + 1}
                  isSelected={firstIndex + offset === currentIndex}
                />
              ))}
          </View>
        )}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xxl,
    paddingHorizontal: spacing.gutter,
  },
  status: { gap: spacing.sm },
  thumbnails: {
    flexDirection: 'row',
    justifyContent: 'center',
    gap: spacing.xs,
    marginTop: spacing.xl,
  },
});
