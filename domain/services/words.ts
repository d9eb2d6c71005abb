import { LANGUAGES } from '@/constants/app';
import { SERVICE_NAMES, SERVICES, type Question, type Service } from '@/constants/services';
import { translatorFor } from '@/locales';
import type { ServiceChoice } from '@/types/service';
import type { Language } from '@/types/user';
import { knownChoice, questionsOf, type Need, type TextName } from './choice';

export function questionWords(
  question: Question,
  language: Language,
): { label: string; answers: Partial<Record<string, string>> } {
  return translatorFor(language)(`services.questions.${question}`, { returnObjects: true });
}

/** `Floor: 5 or higher`, for each question that was answered. */
export function answerLines({ service, answers = {} }: ServiceChoice, language: Language): string[] {
  return questionsOf(service).flatMap((question) => {
    const words = questionWords(question, language);
    const answer = words.answers[answers[question] ?? ''];
    return answer ? `${words.label}: ${answer}` : [];
  });
}

function suggestion(service: Service, text: TextName, language: Language): string {
  return translatorFor(language)(`services.names.${service}.${text}`);
}

/** Fills in what a service suggests, and leaves alone any words that the person wrote or changed. */
export function withService(need: Need, service: Service, language: Language): Need {
  const filled = (text: TextName): string => {
    const isUntouched =
      need[text].trim() === '' ||
      SERVICE_NAMES.some((other) =>
        LANGUAGES.some((spoken) => suggestion(other, text, spoken) === need[text]),
      );
    return isUntouched ? suggestion(service, text, language) : need[text];
  };
  return {
    ...knownChoice({ ...need, service }),
    category: SERVICES[service].category,
    title: filled('title'),
    description: filled('description'),
  };
}
