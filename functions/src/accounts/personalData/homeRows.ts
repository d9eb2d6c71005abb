import { compact } from 'es-toolkit';
import type { BookEntry, Home } from '@/types/home';
import type { PersonalData } from './row';

export const HOME_DATA: PersonalData<Home> = {
  links: [
    {
      field: 'householdId',
      role: 'household',
      exported: {
        as: 'homes',
        photos: ({ appliances }) => appliances.flatMap(({ photoKey }) => photoKey ?? []),
      },
      erased: 'deleted',
    },
  ],
  kept: 'while in use',
};

export const BOOK_DATA: PersonalData<BookEntry> = {
  links: [
    {
      field: 'householdId',
      role: 'household',
      exported: { as: 'serviceBook', photos: ({ photoKey }) => compact([photoKey]) },
      erased: 'deleted',
    },
    {
      field: 'installerId',
      role: 'installer',
      erased: (work, _, ref) => work.update(ref, { installerName: '' }),
    },
  ],
  kept: 'while in use',
};
