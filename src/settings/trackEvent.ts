import type { AnalyticsEvents } from '../services/analytics/types';
import type { AppThunk } from '../store/types';
import { selectSettings } from './settingsSlice';

/** The only caller of `Analytics.track`, so that the analytics setting always applies. */
export function trackEvent<Name extends keyof AnalyticsEvents>(
  name: Name,
  props: AnalyticsEvents[Name],
): AppThunk {
  return (_dispatch, getState, { analytics }) => {
    if (selectSettings(getState()).analyticsEnabled) {
      analytics.track(name, props);
    }
  };
}
