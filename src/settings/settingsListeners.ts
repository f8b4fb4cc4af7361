import { appBackgrounded, appLaunched } from '../store/lifecycleSlice';
import type { StartListening } from '../store/types';
import { selectIsPro } from '../subscription/entitlementSlice';
import { settingsChanged } from './settingsSlice';
import { trackEvent } from './trackEvent';

export function addSettingsListeners(startListening: StartListening): void {
  startListening({
    actionCreator: appLaunched,
    effect(_action, { dispatch, getState }) {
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
