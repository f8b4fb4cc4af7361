import { readFileSync } from 'node:fs';
import { parseEnv } from 'node:util';
import type { NativeConfig } from 'react-native-config';
import { version } from '../../package.json';
import { createConfigAdapter } from '../../src/services/config/configAdapter';

let mockVariables: NativeConfig = {};

jest.mock('react-native-config', () => ({
  get Config() {
    return mockVariables;
  },
}));

function loadConfig(variables: NativeConfig) {
  mockVariables = variables;
  return createConfigAdapter();
}

test('maps each variable to its setting', () => {
  const config = loadConfig({
    TRANSLATION_URL: 'https://translate.example.com:5000',
    TRANSLATION_API_KEY: 'key',
    ANALYTICS_URL: 'https://example.com/events?app=sayleaf',
    TERMS_URL: 'https://example.com/legal#terms',
    PRIVACY_URL: 'https://example.com/privacy',
    WEEKLY_PRODUCT_ID: 'week',
    MONTHLY_PRODUCT_ID: 'month',
    YEARLY_PRODUCT_ID: 'year',
  });

  expect(config).toEqual({
    version,
    translationUrl: 'https://translate.example.com:5000',
    translationApiKey: 'key',
    analyticsUrl: 'https://example.com/events?app=sayleaf',
    termsUrl: 'https://example.com/legal#terms',
    privacyUrl: 'https://example.com/privacy',
    productIds: { weekly: 'week', monthly: 'month', yearly: 'year' },
  });
});

test('has no endpoint without a .env file', () => {
  expect(loadConfig({})).toMatchObject({
    translationUrl: null,
    analyticsUrl: null,
  });
});

test('has default product ids without a .env file', () => {
  expect(loadConfig({}).productIds).toEqual({
    weekly: 'com.sayleaf.app.pro.weekly',
    monthly: 'com.sayleaf.app.pro.monthly',
    yearly: 'com.sayleaf.app.pro.yearly',
  });
});

test('treats an unedited copy of .env.example as no .env file', () => {
  const variables = parseEnv(readFileSync('.env.example', 'utf8'));

  expect(loadConfig(variables)).toEqual(loadConfig({}));
});

test('trims spaces and the carriage return of a CRLF file', () => {
  const config = loadConfig({
    TRANSLATION_URL: ' https://example.com \r',
    TRANSLATION_API_KEY: '\tkey\r',
  });

  expect(config).toMatchObject({
    translationUrl: 'https://example.com',
    translationApiKey: 'key',
  });
});

test('treats a blank value as unset', () => {
  expect(loadConfig({ TRANSLATION_API_KEY: ' ' }).translationApiKey).toBeNull();
});

test.each([
  'http://example.com',
  'example.com',
  'https://',
  'https:///path',
  'https://example.com # comment',
  'http://example.com/https://example.com',
])('rejects %j for every address', url => {
  const config = loadConfig({
    TRANSLATION_URL: url,
    ANALYTICS_URL: url,
    TERMS_URL: url,
    PRIVACY_URL: url,
  });

  expect(config).toMatchObject({
    translationUrl: null,
    analyticsUrl: null,
    termsUrl: null,
    privacyUrl: null,
  });
});
