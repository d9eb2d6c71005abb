import type { Category } from '@/types/category';

/** Each question's answers, in the order that they are offered. */
export const QUESTIONS = {
  home: ['flat', 'house', 'business'],
  boilerFault: ['noHeat', 'noHotWater', 'errorCode'],
  age: ['under5', 'under10', 'older'],
  units: ['one', 'two', 'more'],
  floor: ['ground', 'low', 'high'],
  wall: ['concrete', 'brick', 'other'],
  bought: ['yes', 'no'],
  replaces: ['yes', 'no'],
  waterOff: ['yes', 'no'],
  room: ['kitchen', 'bathroom', 'outside'],
  extent: ['one', 'several', 'all'],
  area: ['small', 'medium', 'large'],
  phases: ['single', 'three'],
  source: ['well', 'borehole', 'mains'],
  roof: ['tiles', 'metal', 'flat'],
  work: ['repair', 'fitting'],
} as const;

export type Question = keyof typeof QUESTIONS;

type ServiceRule = {
  /** Stored in the directory's rows, so a service keeps its letter for good. */
  code: string;
  category: Category;
  asks: readonly [Question?, Question?, Question?];
};

/** In each category, the commonest first. Their words are in `locales/`. */
export const SERVICES = {
  boiler: { code: 'a', category: 'thermal', asks: ['boilerFault', 'age'] },
  radiators: { code: 'b', category: 'thermal', asks: ['extent', 'home'] },
  boilerCheck: { code: 'c', category: 'thermal', asks: ['age', 'home'] },
  gasCheck: { code: 'd', category: 'thermal', asks: ['home'] },
  boilerFitting: { code: 'e', category: 'thermal', asks: ['replaces', 'bought', 'home'] },
  woodBoiler: { code: 'f', category: 'thermal', asks: ['work', 'area'] },
  underfloor: { code: 'g', category: 'thermal', asks: ['work', 'area'] },
  leak: { code: 'h', category: 'sanitary', asks: ['room', 'waterOff'] },
  drain: { code: 'i', category: 'sanitary', asks: ['room', 'home'] },
  fixtures: { code: 'j', category: 'sanitary', asks: ['work', 'units', 'bought'] },
  waterHeater: { code: 'k', category: 'sanitary', asks: ['work', 'bought'] },
  repiping: { code: 'l', category: 'sanitary', asks: ['extent', 'home'] },
  airConditioning: { code: 'm', category: 'ventilation', asks: ['age', 'floor'] },
  airConditionerFitting: { code: 'n', category: 'ventilation', asks: ['units', 'floor', 'wall'] },
  airConditionerCleaning: { code: 'o', category: 'ventilation', asks: ['units', 'floor'] },
  coldRoom: { code: 'p', category: 'ventilation', asks: ['work', 'age'] },
  heatRecovery: { code: 'q', category: 'ventilation', asks: ['work', 'home', 'area'] },
  pump: { code: 'r', category: 'water', asks: ['source', 'age'] },
  waterFilter: { code: 's', category: 'water', asks: ['source', 'bought'] },
  mains: { code: 't', category: 'water', asks: ['work', 'home'] },
  power: { code: 'u', category: 'electrical', asks: ['extent', 'home'] },
  sockets: { code: 'v', category: 'electrical', asks: ['units', 'wall', 'bought'] },
  fuseBoard: { code: 'w', category: 'electrical', asks: ['phases', 'home'] },
  rewiring: { code: 'x', category: 'electrical', asks: ['area', 'wall', 'replaces'] },
  earthing: { code: 'y', category: 'electrical', asks: ['home'] },
  carCharger: { code: 'z', category: 'electrical', asks: ['phases', 'bought', 'home'] },
  solar: { code: 'A', category: 'renewable', asks: ['age', 'roof'] },
  solarFitting: { code: 'B', category: 'renewable', asks: ['roof', 'phases', 'bought'] },
  heatPump: { code: 'C', category: 'renewable', asks: ['work', 'area', 'phases'] },
  walls: { code: 'D', category: 'post_install_repair', asks: ['extent', 'bought'] },
  tiles: { code: 'E', category: 'post_install_repair', asks: ['room', 'bought'] },
} as const satisfies Record<string, ServiceRule>;

export type Service = keyof typeof SERVICES;

export const SERVICE_NAMES = Object.keys(SERVICES) as Service[];

/** In view before any category is chosen. */
export const COMMON_SERVICES: Service[] = ['boiler', 'leak', 'power', 'airConditioning', 'drain'];

/** A usual price needs this many jobs and installers among the `latest` jobs. Each installer counts only so often. */
export const USUAL_PRICE = { jobs: 10, installers: 5, latest: 100, jobsOfOneInstaller: 2 };
