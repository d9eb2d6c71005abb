import { pick } from 'es-toolkit';
import { QUESTIONS, SERVICE_NAMES, SERVICES, type Question, type Service } from '@/constants/services';
import type { Category } from '@/types/category';
import type { Answers, ServiceChoice } from '@/types/service';

export type TextName = 'title' | 'description';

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
