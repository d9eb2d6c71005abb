import { pick } from 'es-toolkit';
import { LANGUAGES } from '@/constants/app';
import { QUESTIONS, SERVICE_NAMES, SERVICES, type Question, type Service } from '@/constants/services';
import { translatorFor } from '@/locales';
import type { Category } from '@/types/category';
import type { Answers, ServiceChoice } from '@/types/service';
import type { Language } from '@/types/user';

type TextName = 'title' | 'description';

/** What a household needs done. */
export type Need = Record<TextName, string> & ServiceChoice & { category: Category | null };

export function servicesIn(categories: readonly Category[]): Service[] {
  return SERVICE_NAMES.filter((service) => categories.includes(SERVICES[service].category));
}

export function questionsOf(service: ServiceChoice['service']): readonly Question[] {
  return service ? SERVICES[service].asks : [];
}

/** Only a known service, and of the answers only those that it offers. */
export function knownChoice(given: { service?: unknown; answers?: Answers }): Required<ServiceChoice> {
  const service = SERVICE_NAMES.find((name) => name === given.service) ?? null;
  const { answers = {} } = given;
  const answered = questionsOf(service).filter((question) =>
    QUESTIONS[question].some((answer) => answer === answers[question]),
  );
  return { service, answers: pick(answers, answered) };
}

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
