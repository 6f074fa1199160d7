import { I18n } from 'i18n-js';

import type { Language, Plural } from './defineStrings';
import * as sections from './strings';

export type { Language };

type KeysOf<T> = {
  [K in keyof T & string]: T[K] extends string | Plural ? K : `${K}.${KeysOf<T[K]>}`;
}[keyof T & string];

export type TextKey = KeysOf<{ [S in keyof typeof sections]: (typeof sections)[S]['en'] }>;
export type TextValues = Record<string, string | number>;

const stringsIn = (language: Language) =>
  Object.fromEntries(Object.entries(sections).map(([name, section]) => [name, section[language]]));

const i18n = new I18n({ en: stringsIn('en'), es: stringsIn('es') });
let numbers = new Intl.NumberFormat('en');

// One pass, so that a name holding "%{count}" or "$&" is shown as it is.
i18n.interpolate = (_, message, values) =>
  message.replace(/%\{(\w+)\}/g, (_placeholder, name: string) =>
    name === 'count' ? formatNumber(values.count ?? 0) : String(values[name] ?? ''),
  );

/** `count` picks the plural form and is shown with digit grouping. */
export function t(key: TextKey, values?: TextValues): string {
  return i18n.t(key, values);
}

/** A zod message, worded when the check fails so that it follows the current language. */
export function says(key: TextKey, values?: TextValues) {
  return { error: () => t(key, values) };
}

export const formatNumber = (value: number) => numbers.format(value);

export const currentLanguage = () => i18n.locale as Language;

export function switchLanguage(language: Language) {
  i18n.locale = language;
  numbers = new Intl.NumberFormat(language);
}
