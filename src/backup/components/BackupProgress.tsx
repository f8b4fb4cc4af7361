import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { Dialog } from '../../components/Dialog';
import { ProgressRing } from '../../components/ProgressRing';
import { Text } from '../../components/Text';
import { useAnnouncement } from '../../components/useAnnouncement';
import { useIsPhoneLandscape } from '../../components/useIsPhoneLandscape';
import { useLeaveConfirmation } from '../../navigation/useLeaveConfirmation';
import { useAppDispatch } from '../../store/hooks';
import { spacing } from '../../theme';
import { backupTaskCancelRequested, type RunningTask } from '../backupSlice';

interface BackupProgressProps extends RunningTask {
  percent: number;
}

export function BackupProgress({
  task,
  percent,
  isCancelRequested,
}: BackupProgressProps): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const isLandscape = useIsPhoneLandscape();
  // The task holds the database, so other screens would wait for it.
  const leaveRequest = useLeaveConfirmation(!isCancelRequested);
  const title = t(`backup.progress.${task}`);
  useAnnouncement(title);

  return (
    <ScrollView
      contentContainerStyle={[
        styles.content,
        isLandscape && styles.landscapeContent,
      ]}
      alwaysBounceVertical={false}
    >
      <ProgressRing
        progress={percent / 100}
        valueText={t('backup.progress.percent', { percent })}
        accessibilityLabel={title}
      />
      <View style={styles.status}>
        <Text role="heading" variant="largeTitle" align="center">
          {title}
        </Text>
        <Text color="onSurfaceVariant" align="center">
          {t('backup.progress.hint')}
        </Text>
        <Button
          tone="text"
          label={t('common.cancel')}
          isBusy={isCancelRequested}
          onPress={() => dispatch(backupTaskCancelRequested())}
        />
      </View>
      {leaveRequest && (
        <Dialog
          title={t('backup.leave.title')}
          message={t('backup.leave.message')}
          onClose={leaveRequest.cancel}
        >
          <Button
            label={t('backup.leave.stay')}
            onPress={leaveRequest.cancel}
          />
          <Button
            tone="error"
            label={t('backup.leave.stop')}
            onPress={() => {
              dispatch(backupTaskCancelRequested());
              leaveRequest.confirm();
            }}
          />
        </Dialog>
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xxl,
    padding: spacing.gutter,
  },
  landscapeContent: { flexDirection: 'row' },
  status: { flexShrink: 1, alignItems: 'center', gap: spacing.sm },
});
