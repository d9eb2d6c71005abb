import type { ChosenLocation } from '@/types/place';
import type { AddressParts } from '@/types/request';
import { foldText } from '@/utils/text';
import { knownPlace } from '../places';
import { composeAddress } from '../places/address';
import { distanceKm } from '../places/distance';
import { unaddressed, type Doorstep } from './draft';

// An address and its pin describe one home. When one half of a known home is replaced, the other half goes,
// or an installer would be sent to the new street by the old pin.

export type Dwelling = 'house' | 'flat';

export type DoorstepChange = { doorstep: Doorstep; dropped?: 'pin' | 'address' };

/** The parts that only one kind of home has. */
export const PARTS_OF: Record<Dwelling, (keyof AddressParts)[]> = {
  house: ['landmark'],
  flat: ['block', 'stair', 'floor', 'flat'],
};

const BUILDING_PARTS = ['street', 'number'] as const;

/** A pin that moves less than this is being corrected. */
export const SAME_HOME_KM = 0.5;

/** The kind that the address says, then the one chosen, or else the usual one in such a place. */
export function dwellingOf({ address, location }: Doorstep, chosen?: Dwelling): Dwelling {
  if (PARTS_OF.flat.some((part) => address[part])) return 'flat';
  if (address.landmark) return 'house';
  const isInTown = !location || (!location.village && knownPlace(location.placeId).isUrban);
  return chosen ?? (isInTown ? 'flat' : 'house');
}

function differs(part: keyof AddressParts, address: AddressParts, known: Doorstep): boolean {
  return foldText(address[part] ?? '') !== foldText(known.address[part] ?? '');
}

/** `known` is the home that the form began with. */
export function withAddress(
  { location }: Doorstep,
  address: AddressParts,
  known: Doorstep | null,
): DoorstepChange {
  const isOldPin =
    location && known?.location && location.source !== 'centre' && distanceKm(known.location, location) === 0;
  // The device's position, with no address yet, is no home that a street could contradict.
  const isHome = known && (known.location?.source === 'pin' || composeAddress(known.address) !== '');
  const isElsewhere =
    isHome &&
    BUILDING_PARTS.some(
      (part) => differs(part, address, known) && (part === 'street' || known.address[part]),
    );
  if (!isOldPin || !isElsewhere) return { doorstep: { address, location } };
  const { lat, lng } = knownPlace(location.placeId);
  return { doorstep: { address, location: { ...location, lat, lng, source: 'centre' } }, dropped: 'pin' };
}

function hasMoved(from: ChosenLocation, to: ChosenLocation): boolean {
  if (from.source === 'centre' || to.source === 'centre')
    return from.placeId !== to.placeId || foldText(from.village ?? '') !== foldText(to.village ?? '');
  return distanceKm(from, to) > SAME_HOME_KM;
}

export function withLocation(
  { address }: Doorstep,
  location: ChosenLocation,
  known: Doorstep | null,
): DoorstepChange {
  const isOldAddress =
    known &&
    composeAddress(known.address) !== '' &&
    composeAddress(address) !== '' &&
    !BUILDING_PARTS.some((part) => differs(part, address, known));
  return isOldAddress && known.location && hasMoved(known.location, location)
    ? { doorstep: unaddressed(location), dropped: 'address' }
    : { doorstep: { address, location } };
}
