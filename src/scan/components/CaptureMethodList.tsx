import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import Lock from 'lucide-react-native/icons/lock';
import ScanLine from 'lucide-react-native/icons/scan-line';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../components/Badge';
import { OptionCard } from '../../components/OptionCard';
import { useAppSelector } from '../../store/hooks';
import { selectIsPro } from '../../subscription/entitlementSlice';
import { CAPTURE_METHODS, type CaptureMethod } from '../scan';

const METHOD_ICONS = { document: ScanLine, photo: Camera, import: Images };

interface CaptureMethodListProps {
  onSelect: (method: CaptureMethod) => void;
}

export function CaptureMethodList({
  onSelect,
}: CaptureMethodListProps): ReactNode {
  const { t } = useTranslation();
  const isPro = useAppSelector(selectIsPro);

  return CAPTURE_METHODS.map(method => {
    const title = t(`scan.methods.${method}.title`);
    const usesCamera = method !== 'import';
    const isLocked = usesCamera && !isPro;
    return (
      <OptionCard
        key={method}
        icon={METHOD_ICONS[method]}
        tone={usesCamera ? 'secondary' : 'tertiary'}
        title={title}
        description={t(`scan.methods.${method}.subtitle`)}
        background="surface"
        accessibilityLabel={isLocked ? `${title}, ${t('common.pro')}` : title}
        trailing={
          isLocked && (
            <Badge label={t('common.pro')} icon={Lock} tone="tertiary" />
          )
        }
        onPress={() => onSelect(method)}
      />
    );
  });
}
