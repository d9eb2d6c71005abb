import { LANGUAGES } from '@/constants/app';
import { translatorFor } from '@/locales';
import type { Category } from '@/types/category';
import type { Language } from '@/types/user';

/** The commonest faults first. */
export const SYMPTOMS = [
  { name: 'boiler', category: 'thermal', icon: 'thermometer' },
  { name: 'leak', category: 'sanitary', icon: 'droplet' },
  { name: 'power', category: 'electrical', icon: 'zap' },
  { name: 'airConditioning', category: 'ventilation', icon: 'wind' },
  { name: 'drain', category: 'sanitary', icon: 'tool' },
  { name: 'radiators', category: 'thermal', icon: 'align-justify' },
  { name: 'pump', category: 'water', icon: 'activity' },
  { name: 'solar', category: 'renewable', icon: 'sun' },
  { name: 'walls', category: 'post_install_repair', icon: 'layers' },
] as const;

type Symptom = (typeof SYMPTOMS)[number];
type TextName = 'title' | 'description';

export type Fault = Record<TextName, string> & { symptom: Symptom['name'] | null; category: Category | null };

function suggestion({ name }: Symptom, text: TextName, language: Language): string {
  return translatorFor(language)(`requests.symptoms.${name}.${text}`);
}

/** Fills in what a symptom suggests, and leaves alone any words that the person wrote or changed. */
export function withSymptom(fault: Fault, symptom: Symptom, language: Language): Fault {
  const filled = (text: TextName): string => {
    const isUntouched =
      fault[text].trim() === '' ||
      SYMPTOMS.some((other) => LANGUAGES.some((spoken) => suggestion(other, text, spoken) === fault[text]));
    return isUntouched ? suggestion(symptom, text, language) : fault[text];
  };
  return {
    symptom: symptom.name,
    category: symptom.category,
    title: filled('title'),
    description: filled('description'),
  };
}
