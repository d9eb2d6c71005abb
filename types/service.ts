import type { Question, Service } from '@/constants/services';

export type Answers = Partial<Record<Question, string>>;

/** A request posted without a service has neither. */
export type ServiceChoice = { service?: Service | null; answers?: Answers };

/** What a household says that it paid. */
export type Payment = { lei: number; service: Service; at: Date };

/** What was paid for one service, without the cheapest and the dearest quarter. */
export type UsualPrice = { minLei: number; maxLei: number; jobs: number };
