import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { Badge } from '../../components/Badge';
import { Caption } from '../../components/Caption';
import { useIsPhoneLandscape } from '../../components/useIsPhoneLandscape';
import { useAppSelector } from '../../store/hooks';
import { selectIsPro } from '../../subscription/entitlementSlice';
import { selectRemainingScanCount } from '../../subscription/quotaSlice';
import { createStyleHook, radius, spacing } from '../../theme';
import type { CaptureMethod } from '../scan';
import { CaptureMethodList } from './CaptureMethodList';
import { PageIllustration } from './PageIllustration';

interface ScanOptionsProps {
  onCapture: (method: CaptureMethod) => void;
}

export function ScanOptions({ onCapture }: ScanOptionsProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const isLandscape = useIsPhoneLandscape();
  const isPro = useAppSelector(selectIsPro);
  const remainingScanCount = useAppSelector(selectRemainingScanCount);
  return (
    <ScrollView
      alwaysBounceVertical={false}
      contentContainerStyle={[
        styles.content,
        isLandscape && styles.landscapeContent,
      ]}
    >
      <View style={styles.illustration}>
        <PageIllustration />
        {!isPro && (
          <Badge
            label={t('common.scansLeft', { count: remainingScanCount })}
            tone="surface"
          />
        )}
      </View>
      <View style={[styles.methods, isLandscape && styles.landscapeMethods]}>
        <CaptureMethodList onSelect={onCapture} />
        <Caption
          icon={ShieldCheck}
          text={t('scan.privacy')}
          style={styles.caption}
        />
      </View>
    </ScrollView>
  );
}

const useStyles = createStyleHook(palette => ({
  content: {
    flexGrow: 1,
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
    paddingBottom: spacing.md,
  },
  landscapeContent: { flexDirection: 'row' },
  illustration: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.md,
    borderRadius: radius.largeCard,
    backgroundColor: palette.secondaryContainer,
  },
  methods: { gap: spacing.md },
  landscapeMethods: { width: '62%' },
  caption: { marginTop: spacing.xs },
}));
