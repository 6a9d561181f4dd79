import dayjs from 'dayjs';
import { i18n } from '@/locales/i18n';
import { LANGUAGES, pickLanguage, type Language } from '@/locales/languages';
import { declareLanguage, deviceLanguages } from '@/platform/locale';
import { reportError } from '@/utils/reportError';
import { SerialQueue } from '@/utils/SerialQueue';
import { usePreferences } from './preferences';

const changes = new SerialQueue();

/** @param choice Absent to follow the device. */
function speak(choice: Language | undefined): Promise<void> {
  return changes.run(async () => {
    const language = pickLanguage(choice ? [choice] : deviceLanguages());
    if (language === i18n.language) return;
    const { resources } = await LANGUAGES[language].load();
    for (const [namespace, texts] of Object.entries(resources))
      i18n.addResourceBundle(language, namespace, texts);
    dayjs.locale(language);
    declareLanguage(language);
    await i18n.changeLanguage(language);
  });
}

/** The choice is kept only once its texts have loaded. */
export async function chooseLanguage(language: Language | undefined): Promise<void> {
  await speak(language);
  usePreferences.setState({ language });
}

export function restoreLanguage(): void {
  const restore = (): void => void speak(usePreferences.getState().language).catch(reportError);
  if (usePreferences.persist.hasHydrated()) restore();
  else usePreferences.persist.onFinishHydration(restore);
}
