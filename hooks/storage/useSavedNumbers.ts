import { compact, uniqBy } from 'es-toolkit';
import { withNewestApplicant } from '@/domain/installers/knownInstaller';
import { useAccount } from '../accounts/useAccount';
import { useSavedContacts } from '../jobs/useJobContacts';
import { useRecords } from './useRecords';

type SavedNumber = { name: string; phone: string };

/** The numbers that this phone already holds. It asks the server nothing. */
export function useSavedNumbers(): SavedNumber[] {
  const { role } = useAccount();

  const [contacts] = useSavedContacts();
  const applications = compact(Object.values(useRecords('applications')));
  const installers = useRecords('installers');
  const visits = applications.filter(({ visit }) => visit?.closesAt);
  const favourites = compact(Object.values(useRecords('favourites')));
  const people =
    role === 'installer'
      ? visits.map(({ request, requestId }) => ({
          name: request.householdName || request.title,
          phone: contacts?.[requestId]?.phone,
        }))
      : [
          ...visits.map((visit) => withNewestApplicant(visit, installers[visit.installerId]).installer),
          ...favourites.map(({ installerId }) => installers[installerId]?.row),
          ...Object.values(installers).map((known) => known?.row),
        ];
  const numbers = people.flatMap((person) =>
    person?.phone ? { name: person.name, phone: person.phone } : [],
  );
  return uniqBy(numbers, ({ phone }) => phone);
}
