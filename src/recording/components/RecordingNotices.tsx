import CircleAlert from 'lucide-react-native/icons/circle-alert';
import PhoneCall from 'lucide-react-native/icons/phone-call';
import type { ComponentProps, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { Notice } from '../../components/Notice';
import { formatDuration } from '../../i18n/format';
import { useServices } from '../../services/ServicesContext';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { spacing } from '../../theme';
import type { AutomaticPauseReason } from '../recording';
import {
  gapNoticeDismissed,
  selectAutomaticPauseReason,
  selectRecording,
} from '../recordingSlice';

type PauseButtons = Partial<
  Record<AutomaticPauseReason, ComponentProps<typeof Notice>['button']>
>;

export function RecordingNotices({
  onChooseLanguage,
}: {
  onChooseLanguage: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { permissions } = useServices();
  const pauseReason = useAppSelector(selectAutomaticPauseReason);
  const missedMs = useAppSelector(
    state => selectRecording(state)?.missedMs ?? 0,
  );
  const isAutosaveFailing = useAppSelector(
    state => selectRecording(state)?.isAutosaveFailing,
  );
  const isInterrupted = pauseReason === 'interruption';
  const pauseButtons: PauseButtons = {
    languageUnavailable: {
      label: t('recording.language.change'),
      onPress: onChooseLanguage,
    },
    permissionDenied: {
      label: t('common.openSettings'),
      onPress: () => void permissions.openSettings(),
    },
  };

  return (
    <ScrollView alwaysBounceVertical={false} style={styles.list}>
      {pauseReason && (
        <Notice
          icon={isInterrupted ? PhoneCall : CircleAlert}
          tone={isInterrupted ? 'tertiary' : 'error'}
          message={t(`recording.pauseReason.${pauseReason}`)}
          button={pauseButtons[pauseReason]}
          style={styles.notice}
        />
      )}
      {isAutosaveFailing && (
        <Notice
          icon={CircleAlert}
          tone="error"
          message={t('recording.autosaveFailed')}
          style={styles.notice}
        />
      )}
      {missedMs > 0 && !pauseReason && (
        <Notice
          icon={CircleAlert}
          message={t('recording.gap', {
            duration: formatDuration(missedMs / 1000),
          })}
          button={{
            label: t('common.dismiss'),
            onPress: () => dispatch(gapNoticeDismissed()),
          }}
          style={styles.notice}
        />
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 0 },
  notice: { marginTop: spacing.md, marginHorizontal: spacing.gutter },
});
