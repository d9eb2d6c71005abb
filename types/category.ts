import type { AUTHORISATIONS, CATEGORIES } from '@/constants/categories';

export type Category = (typeof CATEGORIES)[number];
export type Authorisation = (typeof AUTHORISATIONS)[number];
