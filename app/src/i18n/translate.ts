import type { Language } from '@ecm/core/common';
import { isProblemCode, type ProblemParams } from '@ecm/core/problems';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import type { StringKey } from './catalogue';
import { i18n } from './instance';

export type Translate = (key: StringKey, params?: ProblemParams) => string;

/** Counts and limits are grouped as the language does it, as in 10,000 or 10.000. */
const QUANTITIES = ['count', 'limit', 'min', 'max', 'total'];

function textIn(language: string, key: string, params: ProblemParams = {}): string {
  const replace = { ...params };
  for (const name of QUANTITIES) {
    const value = params[name];
    if (typeof value === 'number') {
      replace[name] = value.toLocaleString(language);
    }
  }
  const count = typeof params.count === 'number' ? params.count : undefined;
  return i18n.t(key, { lng: language, count, replace });
}

export const translate: Translate = (key, params) => textIn(i18n.language, key, params);

export function useLanguage(): Language {
  useTranslation(undefined, { i18n });
  return i18n.language as Language;
}

export function useT(): Translate {
  const language = useLanguage();
  return useMemo(() => (key, params) => textIn(language, key, params), [language]);
}

/** The user's words for a refusal or a field's fault. A newer server's own text is the fallback. */
export function errorText(error: unknown): string {
  const { code, params, detail } = (error ?? {}) as {
    code?: string;
    params?: ProblemParams;
    detail?: string;
  };
  return typeof code === 'string' && isProblemCode(code)
    ? textIn(i18n.language, `problem.${code}`, params)
    : (detail ?? translate('common.unexpected'));
}
