import { createAction, createSlice } from '@reduxjs/toolkit';

/** Dispatched once, after the stored records are loaded and before the first render. */
export const appLaunched = createAction('lifecycle/appLaunched');

export const lifecycleSlice = createSlice({
  name: 'lifecycle',
  initialState: { isInForeground: true },
  reducers: {
    appForegrounded: () => ({ isInForeground: true }),
    appBackgrounded: () => ({ isInForeground: false }),
  },
  selectors: { selectIsInForeground: state => state.isInForeground },
});

export const { appForegrounded, appBackgrounded } = lifecycleSlice.actions;
export const { selectIsInForeground } = lifecycleSlice.selectors;
