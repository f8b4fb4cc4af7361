import Mic from 'lucide-react-native/icons/mic';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import Square from 'lucide-react-native/icons/square';
import { useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../components/Icon';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { radius, size, spacing } from '../../theme';
import { isDoubleTap } from '../../utils/doubleTap';
import {
  recordingPaused,
  recordingResumed,
  recordingStopped,
  selectHasWords,
  selectRecordingStatus,
} from '../recordingSlice';
import { ControlButton } from './ControlButton';
import { LevelMeter } from './LevelMeter';
import { RecordingTimer } from './RecordingTimer';

function PauseButton(): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const status = useAppSelector(selectRecordingStatus);
  const isPaused = status === 'paused';
  return (
    <ControlButton
      label={t(isPaused ? 'recording.resume' : 'recording.pause')}
      diameter={size.primaryButton}
      background={isPaused ? 'primaryContainer' : 'surfaceContainer'}
      disabled={status === 'stopping'}
      onPress={() =>
        dispatch(isPaused ? recordingResumed() : recordingPaused('user'))
      }
    >
      <Icon
        source={isPaused ? Play : Pause}
        color={isPaused ? 'onPrimaryContainer' : 'onSurface'}
        size={22}
        isFilled
      />
    </ControlButton>
  );
}

interface RecordingControlsProps {
  /** Fits beside the transcript instead of below it. */
  isNarrow: boolean;
  onStart: () => void;
}

export function RecordingControls({
  isNarrow,
  onStart,
}: RecordingControlsProps): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const status = useAppSelector(selectRecordingStatus);
  const isIdle = status === 'idle';
  const hasWords = useAppSelector(selectHasWords);
  const startPressedAtRef = useRef(-Infinity);

  function handleStart(): void {
    startPressedAtRef.current = performance.now();
    onStart();
  }

  // Stop replaces Start, so it receives the second tap of a double tap.
  function handleStop(): void {
    if (hasWords || !isDoubleTap(startPressedAtRef.current)) {
      dispatch(recordingStopped('user'));
    }
  }

  return (
    <View style={[styles.container, isNarrow && styles.narrow]}>
      {!isIdle && status !== 'paused' && <LevelMeter />}
      <RecordingTimer />
      <View style={styles.buttons}>
        {!isIdle && <PauseButton />}
        <ControlButton
          label={t(isIdle ? 'recording.start' : 'recording.stop')}
          diameter={size.recordButton}
          cornerRadius={isIdle ? undefined : radius.largeCard}
          background={isIdle ? 'primary' : 'error'}
          disabled={status === 'stopping'}
          onPress={isIdle ? handleStart : handleStop}
        >
          <Icon
            source={isIdle ? Mic : Square}
            color={isIdle ? 'onPrimary' : 'onError'}
            size={32}
            isFilled={!isIdle}
          />
        </ControlButton>
        {!isIdle && !isNarrow && <View style={styles.spacer} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', gap: spacing.xs },
  narrow: {
    width: 2 * (size.recordButton + spacing.lg),
    marginEnd: spacing.gutter,
    justifyContent: 'flex-end',
  },
  buttons: { flexDirection: 'row', gap: spacing.lg, marginTop: spacing.xs },
  /** Balances Pause, which keeps Stop where Start was. */
  spacer: { width: size.recordButton },
});
