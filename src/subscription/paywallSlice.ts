import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { GatedAction } from './access';

interface PaywallState {
  /** The action that opened the Paywall; null while it is closed. */
  pendingAction: GatedAction | null;
}

const initialState: PaywallState = { pendingAction: null };

export const paywallSlice = createSlice({
  name: 'paywall',
  initialState,
  reducers: {
    paywallRequested: (_state, { payload }: PayloadAction<GatedAction>) => ({
      pendingAction: payload,
    }),
    paywallClosed: () => initialState,
  },
  selectors: { selectPendingAction: state => state.pendingAction },
});

export const { paywallRequested, paywallClosed } = paywallSlice.actions;
export const { selectPendingAction } = paywallSlice.selectors;
