import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { GatedAction } from './access';

export type BillingOperation = 'purchase' | 'restore';

interface PaywallState {
  /** The action that opened the Paywall; null while it is closed. */
  pendingAction: GatedAction | null;
  /** The running store call. It continues if the Paywall closes. */
  operation: BillingOperation | null;
}

const initialState: PaywallState = { pendingAction: null, operation: null };

export const paywallSlice = createSlice({
  name: 'paywall',
  initialState,
  reducers: {
    paywallRequested(state, { payload }: PayloadAction<GatedAction>) {
      state.pendingAction ??= payload;
    },
    paywallClosed(state) {
      state.pendingAction = null;
    },
    operationStarted(state, { payload }: PayloadAction<BillingOperation>) {
      state.operation = payload;
    },
    operationEnded(state) {
      state.operation = null;
    },
  },
  selectors: {
    selectPendingAction: state => state.pendingAction,
    selectBillingOperation: state => state.operation,
  },
});

export const {
  paywallRequested,
  paywallClosed,
  operationStarted,
  operationEnded,
} = paywallSlice.actions;
export const { selectPendingAction, selectBillingOperation } =
  paywallSlice.selectors;
