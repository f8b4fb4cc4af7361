import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef } from 'react';
import type { StackScreenProps } from '../navigation/types';
import {
  useLeaveConfirmation,
  type LeaveRequest,
} from '../navigation/useLeaveConfirmation';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import type { RecordingOutcome } from './recording';
import {
  recordingStopped,
  selectRecordingOutcome,
  selectRecordingStatus,
} from './recordingSlice';
import { startRecording } from './recordingThunks';

interface RecordingRoute {
  requestStart: (language: string) => void;
  /** Confirmed by this hook when the recording has finished. */
  leaveRequest: LeaveRequest | null;
}

/**
 * Ties the recording to the Record route: the route closes when the recording
 * has finished, and the recording stops if the route unmounts first.
 */
export function useRecordingRoute({
  navigation,
  route,
}: StackScreenProps<'Record'>): RecordingRoute {
  const dispatch = useAppDispatch();
  const status = useAppSelector(selectRecordingStatus);
  const outcome = useAppSelector(selectRecordingOutcome);
  const leaveRequest = useLeaveConfirmation(status !== 'idle');
  const isFocused = useIsFocused();
  const isMountedRef = useRef(false);

  const handleOutcome = useEffectEvent((result: RecordingOutcome) => {
    if (leaveRequest) {
      leaveRequest.confirm();
    } else if (result.type === 'captured') {
      if (result.draftId === route.params?.draftId) {
        navigation.goBack();
      } else {
        navigation.replace('Editor', { draftId: result.draftId });
      }
    }
  });

  // Stack actions apply to the top route, which can be the Paywall.
  useEffect(() => {
    if (outcome && isFocused) {
      handleOutcome(outcome);
    }
  }, [isFocused, outcome]);

  useEffect(() => {
    isMountedRef.current = true;
    return () => {
      isMountedRef.current = false;
      dispatch(recordingStopped('screenClosed'));
    };
  }, [dispatch]);

  function requestStart(language: string): void {
    void dispatch(
      startRecording({
        language,
        draftId: route.params?.draftId,
        isScreenOpen: () => isMountedRef.current,
      }),
    );
  }

  return { requestStart, leaveRequest };
}
