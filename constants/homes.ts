import type { Category } from '@/types/category';
import type { Service } from './services';

export const MAX_HOMES = 50;
/** In one home. */
export const MAX_APPLIANCES = 20;
export const OLDEST_YEAR = 1950;

/** Each kind, with the trade that looks after it. */
export const APPLIANCES = {
  gasBoiler: 'thermal',
  gasInstallation: 'thermal',
  airConditioner: 'ventilation',
  waterHeater: 'sanitary',
  woodBoiler: 'thermal',
  heatPump: 'renewable',
  solar: 'renewable',
  pump: 'water',
  fuseBoard: 'electrical',
} as const satisfies Record<string, Category>;

export type ApplianceKind = keyof typeof APPLIANCES;
export const APPLIANCE_KINDS = Object.keys(APPLIANCES) as ApplianceKind[];

type CheckRule = { of: ApplianceKind; years: number; service: Service | null };

/**
 * What falls due. ISCIR's PT A1-2010 sets the boiler's check, and ANRE's Order 179/2015 the gas installation's two.
 * The yearly ones are advice. Of two with one service, the first is what a request for that service means.
 */
export const CHECKS = {
  boilerCheck: { of: 'gasBoiler', years: 2, service: 'boilerCheck' },
  boilerService: { of: 'gasBoiler', years: 1, service: null },
  gasCheck: { of: 'gasInstallation', years: 2, service: 'gasCheck' },
  gasRevision: { of: 'gasInstallation', years: 10, service: 'gasCheck' },
  cleaning: { of: 'airConditioner', years: 1, service: 'airConditionerCleaning' },
} as const satisfies Record<string, CheckRule>;

export type Check = keyof typeof CHECKS;
export const CHECK_NAMES = Object.keys(CHECKS) as Check[];

/** How many days ahead of a due date its household is reminded. */
export const REMINDER_DAYS = [45, 7] as const;
