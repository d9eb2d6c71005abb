import type { LOSSES } from '@/constants/figures';

/** How often each mark was earned. One that never was is left out. */
export type Counts<Mark extends string = string> = Partial<Record<Mark, number>>;

type Loss = (typeof LOSSES)[number];

/** Every application has exactly one. */
export type ApplicationOutcome = 'waiting' | 'won' | Loss;

export type Figure = 'told' | 'applied' | 'completed' | ApplicationOutcome;

/** One installer's alerts and applications of one Romanian month, `YYYY-MM`, as they now stand. */
export type MonthFigures = { installerId: string; month: string; counts: Counts<Figure>; expireAt: Date };

type Sample = { applicationId: string; householdId: string; at: Date };
export type AnswerSample = Sample & { minutes: number };
export type VisitSample = Sample & { isKept: boolean };

/** What a profile's track record goes by, oldest first. */
export type TrackSamples = { answers: AnswerSample[]; visits: VisitSample[] };
