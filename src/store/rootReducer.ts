import { combineSlices } from '@reduxjs/toolkit';
import { backupSlice } from '../backup/backupSlice';
import { draftsSlice } from '../drafts/draftsSlice';
import { recordingSlice } from '../recording/recordingSlice';
import { scanSlice } from '../scan/scanSlice';
import { settingsSlice } from '../settings/settingsSlice';
import { entitlementSlice } from '../subscription/entitlementSlice';
import { paywallSlice } from '../subscription/paywallSlice';
import { quotaSlice } from '../subscription/quotaSlice';
import { baseApi } from './baseApi';
import { lifecycleSlice } from './lifecycleSlice';
import { snackbarSlice } from './snackbarSlice';

export const rootReducer = combineSlices(
  backupSlice,
  baseApi,
  draftsSlice,
  entitlementSlice,
  lifecycleSlice,
  paywallSlice,
  quotaSlice,
  recordingSlice,
  scanSlice,
  settingsSlice,
  snackbarSlice,
);
