import type { ResourceLanguage } from 'i18next';
import { en } from './en';

interface LanguageEntry {
  /** In the language itself, so that its readers can find it. */
  name: string;
  load(): Promise<{ resources: ResourceLanguage }>;
}

export const LANGUAGES = {
  en: { name: 'English', load: async () => ({ resources: en }) },
  de: { name: 'Deutsch', load: () => import('./de') },
  es: { name: 'Español', load: () => import('./es') },
  ja: { name: '日本語', load: () => import('./ja') },
} satisfies Record<string, LanguageEntry>;

export type Language = keyof typeof LANGUAGES;
export const LANGUAGE_CODES = Object.keys(LANGUAGES) as Language[];

/** The first of these tags that Parley speaks, whatever its region. */
export function pickLanguage(tags: readonly string[]): Language {
  const spoken = tags.flatMap((tag) => LANGUAGE_CODES.filter((code) => code === tag.split('-')[0]));
  return spoken[0] ?? 'en';
}
