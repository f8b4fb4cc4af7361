import {
  createAction,
  createSlice,
  type PayloadAction,
} from '@reduxjs/toolkit';
import * as v from 'valibot';
import {
  BILLING_PERIODS,
  NO_ENTITLEMENT,
  type StoreEntitlement,
} from '../services/billing/types';

const GRACE_PERIOD_MS = 3 * 24 * 60 * 60 * 1000;

export const entitlementSchema = v.object({
  isPro: v.boolean(),
  /** The current or most recent product. Null if the user never subscribed. */
  productId: v.nullable(v.string()),
  period: v.nullable(v.picklist(BILLING_PERIODS)),
  expiresAt: v.nullable(v.pipe(v.string(), v.isoTimestamp())),
  lastCheckedAt: v.pipe(v.string(), v.isoTimestamp()),
  /** The grace period ended, and the store has not answered since. */
  isStale: v.optional(v.boolean(), false),
});

export type Entitlement = v.InferOutput<typeof entitlementSchema>;

/**
 * A stale cache is `verifying` while the store is being asked whether the plan
 * renewed, and `unverified` once the store has failed to answer.
 */
export type SubscriptionStatus =
  'free' | 'active' | 'verifying' | 'unverified' | 'lapsed';

export function isPastGracePeriod(
  { isPro, expiresAt, lastCheckedAt }: Entitlement,
  nowMs: number,
): boolean {
  return (
    isPro && nowMs > Date.parse(expiresAt ?? lastCheckedAt) + GRACE_PERIOD_MS
  );
}

const initialState: Entitlement = {
  ...NO_ENTITLEMENT,
  lastCheckedAt: new Date(0).toISOString(),
  isStale: false,
};

export const entitlementRefreshRequested = createAction(
  'entitlement/entitlementRefreshRequested',
);

export const entitlementSlice = createSlice({
  name: 'entitlement',
  initialState,
  reducers: {
    entitlementReceived: {
      prepare: (entitlement: StoreEntitlement) => ({
        payload: {
          ...entitlement,
          lastCheckedAt: new Date().toISOString(),
          isStale: false,
        },
      }),
      reducer: (state, { payload }: PayloadAction<Entitlement>) => ({
        ...payload,
        // Google Play does not report a subscription that has ended.
        productId: payload.productId ?? state.productId,
      }),
    },
    gracePeriodEnded(state) {
      state.isStale = true;
    },
    entitlementRefreshFailed(state) {
      if (state.isStale) {
        state.isPro = false;
      }
    },
  },
  selectors: {
    selectEntitlement: state => state,
    /**
     * Stays true while the status is `verifying`, so that a renewed plan never
     * appears locked. Only `requestAccess` authorizes an action.
     */
    selectIsPro: state => state.isPro,
    selectSubscriptionStatus(state): SubscriptionStatus {
      if (state.isStale) {
        return state.isPro ? 'verifying' : 'unverified';
      }
      if (state.isPro) {
        return 'active';
      }
      return state.productId === null ? 'free' : 'lapsed';
    },
  },
});

export const {
  entitlementReceived,
  entitlementRefreshFailed,
  gracePeriodEnded,
} = entitlementSlice.actions;
export const { selectEntitlement, selectIsPro, selectSubscriptionStatus } =
  entitlementSlice.selectors;
