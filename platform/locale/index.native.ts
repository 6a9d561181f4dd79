// Hermes has no Intl.PluralRules, by which i18next picks a plural.
import 'intl-pluralrules';
import { getLocales } from 'expo-localization';

export function deviceLanguages(): readonly string[] {
  return getLocales().map(({ languageTag }) => languageTag);
}

export const declareLanguage = (): void => undefined;
