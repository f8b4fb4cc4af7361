declare module 'react-native-config' {
  /** The variables of `.env`, described in `.env.example`. */
  export interface NativeConfig {
    TRANSLATION_URL?: string;
    TRANSLATION_API_KEY?: string;
    ANALYTICS_URL?: string;
    TERMS_URL?: string;
    PRIVACY_URL?: string;
    WEEKLY_PRODUCT_ID?: string;
    MONTHLY_PRODUCT_ID?: string;
    YEARLY_PRODUCT_ID?: string;
  }

  export const Config: NativeConfig;
}
