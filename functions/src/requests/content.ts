import { pick } from 'es-toolkit';
import { checkAskedFor } from '@/domain/homes/checks';
import { doorContact, openerOf } from '@/domain/homes/door';
import { maskContacts } from '@/domain/input/masking';
import { locate } from '@/domain/places/bundle';
import { approximatePoint } from '@/domain/places/distance';
import type { WholeRequest } from '@/domain/requests/draft';
import type { CheckedRequest } from '@/domain/requests/schema';
import { knownChoice } from '@/domain/services/choice';
import type { RequestContact, RequestContent } from '@/types/request';
import type { User } from '@/types/user';
import { findOwnHome } from '../lifecycle/storeHome';
import { refusal } from '../platform/refusal';
import type { Work } from '../platform/work';

type Door = Pick<RequestContact, 'address' | 'lat' | 'lng'>;

/** A request's input with nothing left to work out. */
export type SettledRequest = CheckedRequest &
  Required<Pick<RequestContent, 'onlyTarget' | 'agreed' | 'homeId' | 'appliance' | 'check'>> & {
    householdId: string;
    atTheDoor: NonNullable<ReturnType<typeof doorContact>>;
  };

/** Fills in what the input leaves out from the stored request, if there is one, and then from the home. */
export async function settle(
  work: Work,
  household: User,
  typed: CheckedRequest,
  stored?: WholeRequest,
): Promise<SettledRequest> {
  const { request, contact } = stored ?? {};
  const {
    homeId = request?.homeId,
    applianceId = request?.appliance?.id,
    check = request?.check,
    agreed = request?.agreed,
    onlyTarget = Boolean(request?.onlyTarget && typed.targetInstallerId),
  } = typed;
  // A home that was deleted while the form was open costs the request nothing but its name.
  const home = homeId ? await findOwnHome(work, household.id, homeId) : undefined;
  const appliance = home?.appliances.find(({ id }) => id === applianceId);
  const isSameHome = contact && (request?.homeId ?? null) === (homeId ?? null);
  const { opener = (isSameHome ? openerOf(contact) : home?.opener) ?? null } = typed;
  const atTheDoor =
    doorContact(opener, household.phone) ?? (contact && doorContact(openerOf(contact), contact.phone));
  if (!atTheDoor) throw refusal('failed-precondition', 'opener_needed');
  return {
    ...typed,
    householdId: household.id,
    onlyTarget,
    agreed: (onlyTarget && agreed) || null,
    homeId: home?.id ?? null,
    appliance: appliance
      ? {
          ...pick(appliance, ['id', 'kind', 'year']),
          make: maskContacts(appliance.make),
          model: maskContacts(appliance.model),
        }
      : null,
    check: checkAskedFor({ ...typed, check }),
    atTheDoor,
  };
}

export function publicContent(input: SettledRequest): RequestContent {
  return {
    ...locate({ placeId: input.placeId, ...approximatePoint(input) }),
    ...knownChoice(input),
    ...pick(input, [
      'category',
      'photoKeys',
      'targetInstallerId',
      'onlyTarget',
      'agreed',
      'homeId',
      'appliance',
      'check',
    ]),
    title: maskContacts(input.title),
    description: maskContacts(input.description),
    windowStart: new Date(input.windowStart),
    windowEnd: new Date(input.windowEnd),
    urgent: input.urgent ?? false,
  };
}

/** What only the accepted installer may read of it. */
export function privateContent({ address, lat, lng }: Door): Door {
  return { address, lat, lng };
}
