import { randomUUID } from 'expo-crypto';
import { impactAsync, notificationAsync } from 'expo-haptics';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { getLocales } from 'expo-localization';
import { AppState, BackHandler, Linking, Platform } from 'react-native';
import type { Device } from './types';

export function createDeviceAdapter(): Device {
  return {
    platform: Platform.OS === 'ios' ? 'ios' : 'android',
    createUuid: randomUUID,
    getLanguageTags: () => getLocales().map(locale => locale.languageTag),
    getRegionCode: () => getLocales()[0].regionCode,
    async openUrl(url) {
      await Linking.openURL(url);
    },
    playHaptic(effect) {
      void (effect === 'success' ? notificationAsync() : impactAsync());
    },
    keepScreenAwake() {
      const tag = randomUUID();
      // Both calls reject on Android if the activity is destroyed.
      activateKeepAwakeAsync(tag).catch(() => undefined);
      return () => void deactivateKeepAwake(tag).catch(() => undefined);
    },
    addBackButtonListener(listener) {
      const subscription = BackHandler.addEventListener(
        'hardwareBackPress',
        listener,
      );
      return () => subscription.remove();
    },
    addForegroundListener(listener) {
      // iOS can kill an "inactive" app from the app switcher without
      // reporting "background" first.
      const subscription = AppState.addEventListener('change', state =>
        listener(state === 'active'),
      );
      return () => subscription.remove();
    },
  };
}
