import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import * as v from 'valibot';
import { SORT_ORDERS } from '../library/types';

export const settingsSchema = v.object({
  /** The transcription language. Null follows the device language. */
  defaultLanguage: v.nullable(v.string()),
  analyticsEnabled: v.boolean(),
  recentSpeechLanguages: v.array(v.string()),
  scanLanguage: v.nullable(v.string()),
  translationTarget: v.nullable(v.string()),
  sortOrder: v.picklist(SORT_ORDERS),
  lastFolderId: v.nullable(v.string()),
  lastBackupAt: v.nullable(v.pipe(v.string(), v.isoTimestamp())),
});

export type Settings = v.InferOutput<typeof settingsSchema>;

const initialState: Settings = {
  defaultLanguage: null,
  analyticsEnabled: true,
  recentSpeechLanguages: [],
  scanLanguage: null,
  translationTarget: null,
  sortOrder: 'newest',
  lastFolderId: null,
  lastBackupAt: null,
};

export const settingsSlice = createSlice({
  name: 'settings',
  initialState,
  reducers: {
    settingsChanged(state, { payload }: PayloadAction<Partial<Settings>>) {
      Object.assign(state, payload);
    },
  },
  selectors: { selectSettings: state => state },
});

export const { settingsChanged } = settingsSlice.actions;
export const { selectSettings } = settingsSlice.selectors;
