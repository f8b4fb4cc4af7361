import { appBackgrounded, appLaunched } from '../store/lifecycleSlice';
import type { StartListening } from '../store/types';
import { selectIsPro } from '../subscription/entitlementSlice';
import { settingsChanged } from './settingsSlice';
import { trackEvent } from './trackEvent';

export function addSettingsListeners(startListening: StartListening): void {
  startListening({
    actionCreator: appLaunched,
    effect(_action, { dispatch, getState, extra }) {
      // A damaged record may have held an opt-out, which the default would reverse.
      if (extra.settingsRecords.listUnreadableKeys().includes('settings')) {
        dispatch(settingsChanged({ analyticsEnabled: false }));
      }
      dispatch(trackEvent('app_opened', { isPro: selectIsPro(getState()) }));
    },
  });
  startListening({
    actionCreator: appBackgrounded,
    effect: (_action, { extra }) => extra.analytics.flushQueue(),
  });
  startListening({
    actionCreator: settingsChanged,
    effect({ payload }, { extra }) {
      if (payload.analyticsEnabled === false) {
        extra.analytics.clearQueue();
      }
    },
  });
}
