import { version } from '../package.json';
import type { AppConfig } from '../src/services/config/types';

export const fakeConfig: AppConfig = {
  version,
  translationUrl: 'https://translate.example.com',
  translationApiKey: null,
  analyticsUrl: 'https://analytics.example.com/events',
  termsUrl: 'https://example.com/terms',
  privacyUrl: 'https://example.com/privacy',
  productIds: {
    weekly: 'pro.weekly',
    monthly: 'pro.monthly',
    yearly: 'pro.yearly',
  },
};
