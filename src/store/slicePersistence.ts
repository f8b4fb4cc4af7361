import { i18n } from '../i18n';
import { settingsSchema } from '../settings/settingsSlice';
import { entitlementSchema } from '../subscription/entitlementSlice';
import { quotaSchema } from '../subscription/quotaSlice';
import type { RecordStore } from './recordStore';
import { snackbarShown } from './snackbarSlice';
import type { RootState, StartListening } from './types';

/** Each of these slices is one record, stored under the slice's name. */
const PERSISTED_SLICE_NAMES = ['settings', 'quota', 'entitlement'] as const;

export function loadPersistedSlices(records: RecordStore): Partial<RootState> {
  return {
    settings: records.readRecord('settings', settingsSchema),
    quota: records.readRecord('quota', quotaSchema),
    entitlement: records.readRecord('entitlement', entitlementSchema),
  };
}

export function addPersistenceListeners(startListening: StartListening): void {
  for (const name of PERSISTED_SLICE_NAMES) {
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
