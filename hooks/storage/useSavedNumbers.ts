import { useQueryClient } from '@tanstack/react-query';
import { uniqBy } from 'es-toolkit';
import { installerName } from '@/domain/accounts/names';
import type { Pages } from '@/lib/server/watchPages';
import type { Application } from '@/types/application';
import type { Favourite } from '@/types/favourite';
import type { InstallerProfile } from '@/types/installer';
import { useAccount } from '../accounts/useAccount';
import { useSavedContacts } from '../jobs/useJobContacts';

type SavedNumber = { name: string; phone: string };

/** The numbers that this phone already holds. It asks the server nothing. */
export function useSavedNumbers(): SavedNumber[] {
  const { role } = useAccount();
  const queryClient = useQueryClient();
  const [contacts] = useSavedContacts();
  const visits = queryClient.getQueryData<Application[]>(['openVisits']) ?? [];
  const favourites = queryClient.getQueryData<Pages<Favourite>>(['favourites'])?.rows ?? [];
  const profiles = queryClient.getQueriesData<InstallerProfile | null>({ queryKey: ['installer'] });
  const people =
    role === 'installer'
      ? visits.map(({ request, requestId }) => ({
          name: request.householdName || request.title,
          phone: contacts?.[requestId]?.phone,
        }))
      : [
          ...[...visits, ...favourites].map(({ installer }) => installer),
          ...profiles.map(([, profile]) => profile && { name: installerName(profile), phone: profile.phone }),
        ];
  const numbers = people.flatMap((person) =>
    person?.phone ? { name: person.name, phone: person.phone } : [],
  );
  return uniqBy(numbers, ({ phone }) => phone);
}
