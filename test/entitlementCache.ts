import { createRecordStore } from '../src/store/recordStore';
import { createTestServices } from './testServices';

export const DAY_MS = 86_400_000;

/** The services of a subscriber whose cached plan expired `elapsedMs` ago. */
export function createServicesWithExpiredCache(elapsedMs: number) {
  const services = createTestServices();
  const expiresAtMs = Date.now() - elapsedMs;
  createRecordStore(services.settingsStorage).writeRecord('entitlement', {
    isPro: true,
    productId: 'pro.weekly',
    period: 'weekly',
    expiresAt: new Date(expiresAtMs).toISOString(),
    lastCheckedAt: new Date(expiresAtMs - DAY_MS).toISOString(),
  });
  return services;
}
