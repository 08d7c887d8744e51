import en from '@/locales/en.json';
import es from '@/locales/es.json';
import {
  ApiError,
  type ErrorCode,
  type Locale,
  localeSchema,
  type TransportErrorCode,
} from '@deskfolk/contract';
import { getLocales } from 'expo-localization';
import { createInstance, type TFunction } from 'i18next';
import './polyfills';
import { initReactI18next } from 'react-i18next';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

// The type makes a key that is missing from a translation a compile error.
const resources: Record<Locale, { translation: typeof en }> = {
  en: { translation: en },
  es: { translation: es },
};

export function getDeviceLocale(): Locale {
  return localeSchema.catch('en').parse(getLocales()[0].languageCode);
}

export const i18n = createInstance();
void i18n.use(initReactI18next).init({
  resources,
  lng: getDeviceLocale(),
  fallbackLng: 'en',
  initAsync: false,
  interpolation: { escapeValue: false },
});

// The type makes an error code without a message a compile error.
const ERROR_MESSAGES = en.errors satisfies Record<ErrorCode | TransportErrorCode, string>;

export function describeErrorCode(t: TFunction, code: string): string {
  return t(`errors.${code in ERROR_MESSAGES ? (code as keyof typeof ERROR_MESSAGES) : 'unknown'}`);
}

export function describeError(t: TFunction, error: unknown): string {
  return describeErrorCode(t, error instanceof ApiError ? error.code : 'unknown');
}
