import { compact } from 'es-toolkit';
import { translatorFor } from '@/locales';
import type { ApplianceFacts } from '@/types/home';
import type { Language } from '@/types/user';

/** `Ariston Clas One · 2021`. */
export function applianceDetails({ make, model, year }: ApplianceFacts): string {
  return compact([`${make} ${model}`.trim(), year]).join(' · ');
}

/** The same, after its kind. */
export function applianceWords(appliance: ApplianceFacts, language: Language): string {
  return compact([
    translatorFor(language)(`homes.kinds.${appliance.kind}`),
    applianceDetails(appliance),
  ]).join(' · ');
}
