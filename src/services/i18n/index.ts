import './pluralRules';
import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';
import { AppError, type ErrorCode } from '@/domain/errors';
import { en } from './en';

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof en;
  }
}

void i18next.use(initReactI18next).init({
  lng: 'en',
  resources: { en },
  defaultNS: 'common',
  initAsync: false,
  // React draws strings as text.
  interpolation: { escapeValue: false },
});

export { i18next as i18n };

const isErrorCode = (text: string): text is ErrorCode => Object.hasOwn(en.errors, text);

/** Plain words for anything that was thrown. */
export function describeError(error: unknown): string {
  return error instanceof AppError && isErrorCode(error.code)
    ? i18next.t(error.code as 'unknown', { ns: 'errors', replace: error.values })
    : i18next.t('unknown', { ns: 'errors' });
}

/** Plain words for a schema's complaint about one field. */
export function describeFieldError(message: string | undefined): string | undefined {
  if (message === undefined) return undefined;
  return describeError(new AppError(isErrorCode(message) ? message : 'invalidInput'));
}
