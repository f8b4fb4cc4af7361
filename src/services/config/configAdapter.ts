import { Config } from 'react-native-config';
import { version } from '../../../package.json';
import type { AppConfig } from './types';

const HTTPS_URL = /^https:\/\/[^\s/?#]\S*$/i;

function parseText(value: string | undefined): string | null {
  return value?.trim() || null;
}

function parseHttpsUrl(value: string | undefined): string | null {
  const url = parseText(value);
  return url !== null && HTTPS_URL.test(url) ? url : null;
}

export function createConfigAdapter(): AppConfig {
  return {
    version,
    translationUrl: parseHttpsUrl(Config.TRANSLATION_URL),
    translationApiKey: parseText(Config.TRANSLATION_API_KEY),
    analyticsUrl: parseHttpsUrl(Config.ANALYTICS_URL),
    termsUrl: parseHttpsUrl(Config.TERMS_URL),
    privacyUrl: parseHttpsUrl(Config.PRIVACY_URL),
    productIds: {
      weekly:
        parseText(Config.WEEKLY_PRODUCT_ID) ?? 'com.sayleaf.app.pro.weekly',
      monthly:
        parseText(Config.MONTHLY_PRODUCT_ID) ?? 'com.sayleaf.app.pro.monthly',
      yearly:
        parseText(Config.YEARLY_PRODUCT_ID) ?? 'com.sayleaf.app.pro.yearly',
    },
  };
}
