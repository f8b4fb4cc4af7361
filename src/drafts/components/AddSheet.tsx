import Mic from 'lucide-react-native/icons/mic';
import ScanText from 'lucide-react-native/icons/scan-text';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BottomSheet } from '../../components/BottomSheet';
import { ListRow } from '../../components/ListRow';
import { useAppDispatch } from '../../store/hooks';
import { CAPTURE_KINDS, openCapture } from '../openCapture';
import { useQuotaLabels } from '../useQuotaLabels';

const ICONS = { record: Mic, scan: ScanText };

interface AddSheetProps {
  draftId: string;
  onClose: () => void;
}

export function AddSheet({ draftId, onClose }: AddSheetProps): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const quotaLabels = useQuotaLabels();
  return (
    <BottomSheet title={t('editor.add.title')} onClose={onClose}>
      {CAPTURE_KINDS.map(kind => (
        <ListRow
          key={kind}
          icon={ICONS[kind]}
          title={t(`editor.add.${kind}`)}
          subtitle={quotaLabels?.[kind] ?? t(`editor.add.${kind}Description`)}
          hasChevron
          onPress={() => {
            onClose();
            void dispatch(openCapture(kind, draftId));
          }}
        />
      ))}
    </BottomSheet>
  );
}
