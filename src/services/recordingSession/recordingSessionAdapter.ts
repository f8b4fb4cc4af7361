import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { AppRegistry } from 'react-native';
import { requestNotifications } from 'react-native-permissions';
import {
  HEADLESS_TASK_NAME,
  RecordingSessionModule,
} from '../../../modules/recording-session';
import { i18n } from '../../i18n';
import type { RecordingSession } from './types';

const KEEP_AWAKE_TAG = 'recording';

export function createRecordingSessionAdapter(): RecordingSession {
  let sessionEnd = Promise.resolve();
  let resolveSessionEnd: (() => void) | undefined;

  // Android suspends JavaScript timers in the background unless a headless task is pending.
  AppRegistry.registerHeadlessTask(HEADLESS_TASK_NAME, () => () => sessionEnd);

  return {
    async startSession() {
      sessionEnd = new Promise(resolve => {
        resolveSessionEnd = resolve;
      });
      await Promise.all([
        activateKeepAwakeAsync(KEEP_AWAKE_TAG),
        RecordingSessionModule.startSession(
          i18n.t('recording.notification.title'),
          i18n.t('recording.notification.message'),
        ),
      ]);
      await requestNotifications(['alert', 'sound']);
    },
    stopSession() {
      resolveSessionEnd?.();
      // These reject only if their resource is already gone, such as a destroyed activity.
      void Promise.allSettled([
        deactivateKeepAwake(KEEP_AWAKE_TAG),
        RecordingSessionModule.stopSession(),
      ]);
    },
    showPauseNotification: message =>
      RecordingSessionModule.showPauseNotification(
        i18n.t('recording.notification.pausedTitle'),
        message,
      ),
    dismissPauseNotification: () =>
      RecordingSessionModule.dismissPauseNotification(),
    addMicrophoneListener(listener) {
      const subscription = RecordingSessionModule.addListener(
        'onMicrophoneChange',
        ({ isAvailable }) => listener(isAvailable),
      );
      return () => subscription.remove();
    },
  };
}
