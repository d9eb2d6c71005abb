import { knownPlace } from '@/domain/places';
import { createAccount } from '@/functions/src/accounts/createAccount';
import type { User } from '@/types/user';
import { LOGINS } from '../logins';
import { CLUJ, daysFromNow, sampleUser } from '../sampleDocuments';
import type { Country } from './country';

// The test logins, and the people whom they deal with.

export type Cast = Record<'maria' | 'ioan' | 'neighbour' | 'company' | 'rival', User>;

export async function addCast(country: Country, reviewers: User[]): Promise<Cast> {
  const maria = sampleUser({ displayName: 'Maria Popescu', email: LOGINS.household, phone: '+40700000001' });
  const ioan = sampleUser({
    role: 'installer',
    displayName: 'Ioan Mureșan',
    email: LOGINS.installer,
    phone: '+40700000002',
  });
  const ana = sampleUser({
    displayName: 'Ana Dumitrescu',
    email: LOGINS.moderator,
    phone: '+40700000003',
    moderator: true,
  });
  const company = sampleUser({
    role: 'installer',
    displayName: 'Sorin Crișan',
    email: LOGINS.company,
    phone: '+40700000004',
  });
  await Promise.all([maria, ioan, ana, company].map(createAccount));

  const cluj = knownPlace(CLUJ.placeId);
  const rival = country.addPerson('installer');
  [ioan, company, rival].forEach((user, index) =>
    country.addInstaller(user, cluj, reviewers.slice(0, [19, 86, 7][index]), {
      categories: ['thermal', 'sanitary'],
      services: ['boiler', 'radiators', 'boilerCheck', 'leak', 'fixtures'],
      isCompany: user === company,
      companyName: user === company ? 'Termo Ardeal SRL' : null,
      authorisations: user === rival ? [] : ['iscir'],
      radiusKm: 25,
      inactiveFrom: null,
      inactiveUntil: null,
    }),
  );
  const lastWeek = {
    createdAt: daysFromNow(-8, '18:00'),
    windowStart: daysFromNow(-7, '09:00'),
    windowEnd: daysFromNow(-7, '12:00'),
  };
  country.addRequest(maria, cluj, {
    category: 'ventilation',
    status: 'expired',
    closedAt: lastWeek.windowEnd,
    ...lastWeek,
  });
  return { maria, ioan, company, rival, neighbour: country.addPerson('household') };
}
