import ImageOff from 'lucide-react-native/icons/image-off';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, ScrollView, StyleSheet } from 'react-native';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { fixedColors, spacing } from '../../theme';
import { PAGE_RADIUS } from './PageThumbnail';

const FRAME_PADDING = spacing.xl;

interface PagePreviewProps {
  imageUri: string;
  pageNumber: number;
}

/** Fits the image into its parent. Needs a new `key` for each `imageUri`. */
export function PagePreview({
  imageUri,
  pageNumber,
}: PagePreviewProps): ReactNode {
  const { t } = useTranslation();
  const [frame, setFrame] = useState({ width: 0, height: 0 });
  const [aspectRatio, setAspectRatio] = useState<number | null>(null);
  const [hasFailed, setHasFailed] = useState(false);

  useEffect(() => {
    Image.getSize(
      imageUri,
      (width, height) => setAspectRatio(width / height),
      () => setHasFailed(true),
    );
  }, [imageUri]);

  const imageWidth = Math.min(
    frame.width - 2 * FRAME_PADDING,
    (frame.height - 2 * FRAME_PADDING) * (aspectRatio ?? 0),
  );

  return (
    <ScrollView
      alwaysBounceVertical={false}
      contentContainerStyle={styles.content}
      style={StyleSheet.absoluteFill}
      onLayout={event => setFrame(event.nativeEvent.layout)}
    >
      {hasFailed && (
        <>
          <Icon source={ImageOff} color="onSurfaceVariant" size={40} />
          <Text variant="secondary" color="onSurfaceVariant" align="center">
            {t('scan.review.imageMissing')}
          </Text>
        </>
      )}
      {aspectRatio !== null && imageWidth > 0 && (
        <Image
          accessible
          role="img"
          accessibilityLabel={t('scan.review.preview', { pageNumber })}
          source={{ uri: imageUri }}
          resizeMethod="resize"
          resizeMode="contain"
          style={[styles.image, { aspectRatio, width: imageWidth }]}
        />
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    padding: FRAME_PADDING,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
  },
  image: {
    borderRadius: PAGE_RADIUS,
    backgroundColor: fixedColors.paper,
    boxShadow: `0 2px 8px ${fixedColors.shadow}`,
  },
});
