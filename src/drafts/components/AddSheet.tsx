import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { BottomSheet } from '../../components/BottomSheet';
import { OptionCard } from '../../components/OptionCard';
import { SOURCE_APPEARANCE } from '../../library/components/sourceAppearance';
import { useAppDispatch } from '../../store/hooks';
import { spacing } from '../../theme';
import { CAPTURE_KINDS, openCapture } from '../openCapture';
import { useQuotaLabels } from '../useQuotaLabels';

const APPEARANCE = {
  record: SOURCE_APPEARANCE.voice,
  scan: SOURCE_APPEARANCE.scan,
};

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
      <View style={styles.options}>
        {CAPTURE_KINDS.map(kind => (
          <OptionCard
            key={kind}
            {...APPEARANCE[kind]}
            title={t(`editor.add.${kind}`)}
            description={
              quotaLabels?.[kind] ?? t(`editor.add.${kind}Description`)
            }
            onPress={() => {
              onClose();
              void dispatch(openCapture(kind, draftId));
            }}
          />
        ))}
      </View>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  options: { gap: spacing.md, paddingHorizontal: spacing.lg },
});
