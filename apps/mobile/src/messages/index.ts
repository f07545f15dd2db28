import '../platform/pluralRules';

import { createInstance } from 'i18next';

import en from './en.json';
import he from './he.json';

/** Another language is a catalogue listed here, and a font in `ui/fonts.ts` if Heebo lacks its letters. */
export const catalogues = { he, en };
export type Language = keyof typeof catalogues;
export type MessageId = keyof typeof he;

const i18n = createInstance();
void i18n.init({
  lng: 'he',
  resources: Object.fromEntries(
    Object.entries(catalogues).map(([code, translation]) => [code, { translation }]),
  ),
  supportedLngs: Object.keys(catalogues),
  fallbackLng: 'he',
  initAsync: false,
  keySeparator: false,
  nsSeparator: false,
  // Messages become text nodes, never markup.
  interpolation: { escapeValue: false },
});

let current: Language = 'he';

/** `count` picks the plural form. */
export function t(id: MessageId, values?: Record<string, string | number>): string {
  return i18n.t(id, { lng: current, replace: values, count: values?.count as number | undefined });
}

export const language = (): Language => current;
export const direction = (): 'rtl' | 'ltr' =>
  catalogues[current]['language.direction'] as 'rtl' | 'ltr';

export function setLanguage(code: string): void {
  current = code in catalogues ? (code as Language) : 'he';
}

/** For what goes to an employer, whatever the app's language. */
export function inHebrew<Result>(write: () => Result): Result {
  const before = current;
  current = 'he';
  try {
    return write();
  } finally {
    current = before;
  }
}
