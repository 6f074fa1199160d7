import { getLocales } from 'expo-localization';
import { create } from 'zustand';

import { defaultPreferences, type Preferences } from '@/domain/preferences';
import { switchLanguage, type Language } from '@/i18n';

import { storage } from './storage';

export const usePreferences = create<Preferences>(() => defaultPreferences);

function deviceLanguage(): Language {
  const codes = getLocales().map(({ languageCode }) => languageCode);
  return codes.find((code) => code === 'en' || code === 'es') ?? 'en';
}

function apply(preferences: Preferences) {
  switchLanguage(preferences.language === 'system' ? deviceLanguage() : preferences.language);
  usePreferences.setState(preferences);
}

export async function loadPreferences() {
  // First the defaults, so that a failure to read is told in the phone's language.
  apply(defaultPreferences);
  apply(await storage.preferences.read());
}

export async function changePreferences(change: Partial<Preferences>) {
  apply(await storage.preferences.update((current) => ({ ...current, ...change })));
}
