export type Language = 'en' | 'es';

export interface Plural {
  one: string;
  other: string;
}

export interface Strings {
  [key: string]: string | Plural | Strings;
}

/** Makes a missing or surplus Spanish string a type error. */
export function defineStrings<T extends Strings>(strings: { en: T; es: NoInfer<T> }) {
  return strings;
}
