import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '../../components/Text';
import { formatDuration } from '../../i18n/format';
import { useAppSelector } from '../../store/hooks';
import { selectIsPro } from '../../subscription/entitlementSlice';
import { MAX_FREE_RECORDING_SEC } from '../../subscription/quotaSlice';
import {
  BAR_MAX_FONT_SCALE,
  createStyleHook,
  radius,
  spacing,
} from '../../theme';
import { getElapsedMs } from '../recording';
import {
  selectRecording,
  selectRecordingClock,
  selectRecordingStatus,
} from '../recordingSlice';

function useElapsedSec(): number {
  const clock = useAppSelector(selectRecordingClock);
  const [nowMs, setNowMs] = useState(() => performance.now());
  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    // An interval would drift and skip a second now and then.
    function scheduleTick(): void {
      timer = setTimeout(
        () => {
          setNowMs(performance.now());
          scheduleTick();
        },
        1000 - (getElapsedMs(clock, performance.now()) % 1000),
      );
    }
    if (clock.runningSinceMs !== null) {
      scheduleTick();
    }
    return () => clearTimeout(timer);
  }, [clock]);
  return Math.floor(getElapsedMs(clock, nowMs) / 1000);
}

/** The duration, with the status in words below it. */
export function RecordingTimer(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const duration = formatDuration(useElapsedSec());
  const status = useAppSelector(selectRecordingStatus);
  const isFree = useAppSelector(
    state => selectRecording(state)?.isFree ?? !selectIsPro(state),
  );
  const showsLimit = isFree && (status === 'idle' || status === 'listening');
  return (
    <View style={styles.container}>
      <Text
        role="timer"
        accessibilityLabel={t('recording.timer', { duration })}
        variant="timer"
        // The digits are already larger than body text at 200%.
        maxFontSizeMultiplier={1}
      >
        {duration}
      </Text>
      <View style={styles.status}>
        {status === 'listening' && <View style={styles.indicator} />}
        <Text
          variant="secondary"
          color="onSurfaceVariant"
          align="center"
          maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
          style={styles.statusText}
        >
          {showsLimit
            ? t(`recording.freeStatus.${status}`, {
                limit: formatDuration(MAX_FREE_RECORDING_SEC),
              })
            : t(`recording.status.${status}`)}
        </Text>
      </View>
    </View>
  );
}

const useStyles = createStyleHook(palette => ({
  container: { maxWidth: '100%', alignItems: 'center' },
  status: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  statusText: { flexShrink: 1 },
  indicator: {
    width: spacing.sm,
    height: spacing.sm,
    borderRadius: radius.full,
    backgroundColor: palette.error,
  },
}));
