import type { Filters } from '@/types/search';

export type FilterProps = { filters: Filters; onChange(filters: Filters): void };
