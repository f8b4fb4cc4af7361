import { Platform } from 'react-native';
import * as v from 'valibot';
import {
  InAppBilling,
  type NativeSubscription,
} from '../../../modules/in-app-billing';
import type { AppConfig } from '../config/types';
import type { Network } from '../network/types';
import { estimateNextRenewal } from './renewalEstimate';
import {
  BILLING_PERIODS,
  BillingError,
  NO_ENTITLEMENT,
  type Billing,
  type StoreEntitlement,
} from './types';

const nativeErrorSchema = v.object({
  code: v.picklist(['Unavailable', 'Cancelled', 'Pending']),
});

function throwBillingError(error: unknown): never {
  throw new BillingError(
    v.is(nativeErrorSchema, error) ? error.code : 'Failed',
  );
}

function throwUnavailable(): never {
  throw new BillingError('Unavailable');
}

function deriveEntitlement(
  subscriptions: NativeSubscription[],
  productIds: AppConfig['productIds'],
): StoreEntitlement {
  const nowMs = Date.now();
  const entitlements = BILLING_PERIODS.flatMap(period =>
    subscriptions
      .filter(({ productId }) => productId === productIds[period])
      .filter(({ state }) => state !== 'pending')
      .map(({ productId, state, purchasedAtMs, expiresAtMs }) => {
        const isPro = state === 'active';
        const expiryMs =
          expiresAtMs ?? estimateNextRenewal(purchasedAtMs, period, nowMs);
        // StoreKit can grant a billing grace period without reporting its end.
        const expiry = new Date(isPro ? Math.max(expiryMs, nowMs) : expiryMs);
        return { isPro, productId, period, expiresAt: expiry.toISOString() };
      }),
  );
  return (
    entitlements.find(({ isPro }) => isPro) ?? entitlements[0] ?? NO_ENTITLEMENT
  );
}

/** Without a connection, only a reported expiry shows that the store's own cache is current. */
function isConfirmedOffline({
  state,
  expiresAtMs = 0,
}: NativeSubscription): boolean {
  return state === 'active' && expiresAtMs > Date.now();
}

/** StoreKit can omit a paid subscription at a cold start. Only a refund ends one early. */
function isStillPaid(
  { isPro, productId, expiresAt }: StoreEntitlement,
  subscriptions: NativeSubscription[],
): boolean {
  const isUnexpired = expiresAt !== null && Date.parse(expiresAt) > Date.now();
  const isRevoked = subscriptions.some(
    subscription =>
      subscription.productId === productId && subscription.state === 'revoked',
  );
  return Platform.OS === 'ios' && isPro && isUnexpired && !isRevoked;
}

export function createBillingAdapter(
  { productIds }: AppConfig,
  network: Network,
): Billing {
  const allProductIds = Object.values(productIds);

  function getSubscriptions(): Promise<NativeSubscription[]> {
    return InAppBilling.getSubscriptions(allProductIds).catch(throwUnavailable);
  }

  async function getEntitlement(
    cached = NO_ENTITLEMENT,
  ): Promise<StoreEntitlement> {
    const subscriptions = await getSubscriptions();
    const isAnswerCurrent =
      subscriptions.some(isConfirmedOffline) ||
      (await network.isInternetReachable().catch(throwUnavailable));
    const entitlement = deriveEntitlement(subscriptions, productIds);
    const isAnswerIncomplete =
      !entitlement.isPro && isStillPaid(cached, subscriptions);
    if (!isAnswerCurrent || isAnswerIncomplete) {
      throwUnavailable();
    }
    return entitlement;
  }

  return {
    getEntitlement,
    async getProducts() {
      const nativeProducts =
        await InAppBilling.getProducts(allProductIds).catch(throwUnavailable);
      if (nativeProducts.length === 0) {
        throwUnavailable();
      }
      return BILLING_PERIODS.flatMap(period =>
        nativeProducts
          .filter(({ productId }) => productId === productIds[period])
          .map(product => ({ ...product, period })),
      );
    },
    async purchase(productId) {
      // Google Play would bill a second product in parallel with the first.
      const subscriptions = await getSubscriptions();
      if (deriveEntitlement(subscriptions, productIds).isPro) {
        return getEntitlement();
      }
      if (subscriptions.some(({ state }) => state === 'pending')) {
        throw new BillingError('Pending');
      }
      if (subscriptions.some(({ state }) => state === 'suspended')) {
        throw new BillingError('Suspended');
      }
      return deriveEntitlement(
        await InAppBilling.purchaseProduct(productId).catch(throwBillingError),
        productIds,
      );
    },
    async restore() {
      if (Platform.OS === 'ios') {
        await InAppBilling.syncPurchases().catch(throwBillingError);
      }
      return getEntitlement();
    },
    manageSubscription: productId =>
      InAppBilling.manageSubscription(productId).catch(throwBillingError),
    addChangeListener(listener) {
      InAppBilling.addListener('onSubscriptionsChange', listener);
    },
  };
}
