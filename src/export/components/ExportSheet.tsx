import CircleAlert from 'lucide-react-native/icons/circle-alert';
import FileText from 'lucide-react-native/icons/file-text';
import Type from 'lucide-react-native/icons/type';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { BottomSheet } from '../../components/BottomSheet';
import { Notice } from '../../components/Notice';
import { OptionCard } from '../../components/OptionCard';
import { useAbortController } from '../../components/useAbortController';
import { useExclusiveTask } from '../../components/useExclusiveTask';
import type { NoteContent } from '../../library/types';
import { useServices } from '../../services/ServicesContext';
import { useAppDispatch } from '../../store/hooks';
import { spacing, usePalette } from '../../theme';
import type { ExportFormat } from '../exportFiles';
import { exportNote, type ExportFailure } from '../exportNote';
import { getPaperSize } from '../paperSize';

const OPTIONS = [
  { format: 'pdf', icon: FileText, tone: 'primary' },
  { format: 'txt', icon: Type, tone: 'secondary' },
] as const;

interface ExportSheetProps {
  content: NoteContent;
  onClose: () => void;
}

export function ExportSheet({ content, onClose }: ExportSheetProps): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const palette = usePalette();
  const { device } = useServices();
  const runExclusiveTask = useExclusiveTask();
  const { createSignal } = useAbortController();
  const [pendingFormat, setPendingFormat] = useState<ExportFormat | null>(null);
  const [failure, setFailure] = useState<ExportFailure | null>(null);
  const paperSize = t(
    `sharing.paperSizes.${getPaperSize(device.getRegionCode())}`,
  );

  async function exportFile(format: ExportFormat): Promise<void> {
    const signal = createSignal();
    setFailure(null);
    setPendingFormat(format);
    const exportFailure = await dispatch(exportNote(content, format, signal));
    setPendingFormat(null);
    setFailure(exportFailure);
    if (!exportFailure && !signal.aborted) {
      onClose();
    }
  }

  return (
    <BottomSheet title={t('sharing.export')} onClose={onClose}>
      <View style={styles.content}>
        {failure && (
          <Notice
            icon={CircleAlert}
            tone="error"
            message={t(`sharing.${failure}`)}
          />
        )}
        {OPTIONS.map(({ format, icon, tone }) => (
          <OptionCard
            key={format}
            icon={icon}
            tone={tone}
            title={t(`sharing.formats.${format}.title`)}
            description={
              pendingFormat === format
                ? t('sharing.preparingFile')
                : t(`sharing.formats.${format}.description`, {
                    paperSize,
                  })
            }
            aria-busy={pendingFormat === format}
            trailing={
              pendingFormat === format && (
                <ActivityIndicator aria-hidden color={palette.primary} />
              )
            }
            disabled={pendingFormat !== null && pendingFormat !== format}
            onPress={() => runExclusiveTask(() => exportFile(format))}
          />
        ))}
      </View>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  content: {
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
  },
});
