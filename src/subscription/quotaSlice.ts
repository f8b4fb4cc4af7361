import { createSlice } from '@reduxjs/toolkit';
import * as v from 'valibot';

const FREE_RECORDING_LIMIT = 3;
const FREE_SCAN_LIMIT = 3;
export const MAX_FREE_RECORDING_SEC = 60;

const countSchema = v.pipe(v.number(), v.integer(), v.minValue(0));
export const quotaSchema = v.object({
  recordingsUsed: countSchema,
  scansUsed: countSchema,
});
export type Quota = v.InferOutput<typeof quotaSchema>;

const initialState: Quota = { recordingsUsed: 0, scansUsed: 0 };

/** Counts free use only: a subscriber's captures dispatch neither action. */
export const quotaSlice = createSlice({
  name: 'quota',
  initialState,
  reducers: {
    freeRecordingUsed(state) {
      state.recordingsUsed += 1;
    },
    freeScanUsed(state) {
      state.scansUsed += 1;
    },
  },
  selectors: {
    selectRemainingRecordingCount: state =>
      Math.max(0, FREE_RECORDING_LIMIT - state.recordingsUsed),
    selectRemainingScanCount: state =>
      Math.max(0, FREE_SCAN_LIMIT - state.scansUsed),
  },
});

export const { freeRecordingUsed, freeScanUsed } = quotaSlice.actions;
export const { selectRemainingRecordingCount, selectRemainingScanCount } =
  quotaSlice.selectors;
