import type { Filters } from '@/types/search';

export type FilterProps = {
  filters: Filters;
  /** The radius that comes back when an area is no longer chosen. */
  ownRadiusKm: number;
  onChange(filters: Filters): void;
};
