import { i18n } from '../i18n';
import { settingsSchema, settingsSlice } from '../settings/settingsSlice';
import { entitlementSchema } from '../subscription/entitlementSlice';
import { quotaSchema } from '../subscription/quotaSlice';
import { appLaunched } from './lifecycleSlice';
import type { RecordStore } from './recordStore';
import { snackbarShown } from './snackbarSlice';
import type { RootState, StartListening } from './types';

/** Each of these slices is one record, stored under the slice's name. */
const PERSISTED_SLICE_NAMES = ['settings', 'quota', 'entitlement'] as const;

export function loadPersistedSlices(records: RecordStore): Partial<RootState> {
  const settings = records.readRecord('settings', settingsSchema);
  // An unreadable record may hold an opt-out from analytics.
  const analyticsEnabled = !records.listUnreadableKeys().includes('settings');
  return {
    settings: settings ?? {
      ...settingsSlice.getInitialState(),
      analyticsEnabled,
    },
    quota: records.readRecord('quota', quotaSchema),
    entitlement: records.readRecord('entitlement', entitlementSchema),
  };
}

export function addPersistenceListeners(startListening: StartListening): void {
  for (const name of PERSISTED_SLICE_NAMES) {
    startListening({
      actionCreator: appLaunched,
      effect(_action, { dispatch, getState, extra: { settingsRecords } }) {
        if (settingsRecords.listUnreadableKeys().includes(name)) {
          // The write keeps a copy of the unreadable record.
          settingsRecords.writeRecord(name, getState()[name]);
          dispatch(snackbarShown({ message: i18n.t('common.settingsReset') }));
        }
      },
    });
    startListening({
      predicate: (_action, state, previousState) =>
        state[name] !== previousState[name],
      effect(_action, { dispatch, getState, extra }) {
        const isWritten = extra.settingsRecords.writeRecord(
          name,
          getState()[name],
        );
        if (!isWritten && name === 'settings') {
          dispatch(
            snackbarShown({ message: i18n.t('common.settingsNotSaved') }),
          );
        }
      },
    });
  }
}
