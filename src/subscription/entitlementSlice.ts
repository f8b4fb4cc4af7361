import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import * as v from 'valibot';
import { BILLING_PERIODS } from '../services/billing/types';

export const entitlementSchema = v.object({
  isPro: v.boolean(),
  productId: v.nullable(v.string()),
  period: v.nullable(v.picklist(BILLING_PERIODS)),
  expiresAt: v.nullable(v.pipe(v.string(), v.isoTimestamp())),
  lastCheckedAt: v.pipe(v.string(), v.isoTimestamp()),
});

export type Entitlement = v.InferOutput<typeof entitlementSchema>;

const initialState: Entitlement = {
  isPro: false,
  productId: null,
  period: null,
  expiresAt: null,
  lastCheckedAt: new Date(0).toISOString(),
};

export const entitlementSlice = createSlice({
  name: 'entitlement',
  initialState,
  reducers: {
    entitlementReceived: (_state, { payload }: PayloadAction<Entitlement>) =>
      payload,
  },
  selectors: { selectIsPro: state => state.isPro },
});

export const { entitlementReceived } = entitlementSlice.actions;
export const { selectIsPro } = entitlementSlice.selectors;
