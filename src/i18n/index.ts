import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import { en } from './en';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

/** Components call `useTranslation`; other code calls `i18n.t`. */
export const i18n = createInstance();

// Hermes has no Intl.PluralRules, so i18next applies English plural rules.
// Add a polyfill together with the first non-English interface.
void i18n.use(initReactI18next).init({
  lng: 'en',
  resources: { en: { translation: en } },
  initAsync: false,
  interpolation: { escapeValue: false },
});
