import { intersection } from 'es-toolkit';
import type { Home, Opener } from '@/types/home';
import type { Point } from '@/types/place';
import type { RequestContact } from '@/types/request';
import { foldText } from '@/utils/text';
import { holdsContacts } from '../input/masking';
import { formatPhone, isForeignNumber } from '../input/phones';
import { splitAddress, villageIn } from '../places/address';
import { distanceKm } from '../places/distance';

type Door = Point & { placeId: number; address: string };

export const NO_OPENER_YET: Opener = { name: '', phone: '' };

/** Whether two addresses lead to one door, however they are spelt and whatever their landmarks. */
export function isSameDoor(one: Door, other: Door): boolean {
  const keyOf = ({ address }: Door): string => {
    const { street, number, block, stair, flat } = splitAddress(address);
    return [street, number, block, stair, flat, villageIn(address) ?? ''].map(foldText).join();
  };
  const { street, number, block } = splitAddress(one.address);
  const isNamed = [street, number, block].some(Boolean);
  return (
    one.placeId === other.placeId && keyOf(one) === keyOf(other) && (isNamed || distanceKm(one, other) === 0)
  );
}

/** No alert carries an address, and people do name a flat after its street. */
export function nameInAlerts({ label, address, city }: Home): string {
  const wordsOf = (text: string): string[] => foldText(text).match(/\p{L}{3,}|\d+/gu) ?? [];
  const { street, number, block } = splitAddress(address);
  const givesItAway =
    holdsContacts(label) || intersection(wordsOf(label), wordsOf(`${street} ${number} ${block}`)).length > 0;
  return givesItAway ? city : label;
}

/** Whom the accepted installer calls. Null when that would be a household's foreign number. */
export function doorContact(
  opener: Opener | null,
  ownPhone: string,
): Required<Pick<RequestContact, 'phone' | 'openerName'>> | null {
  if (opener) return { phone: opener.phone, openerName: opener.name };
  return isForeignNumber(ownPhone) ? null : { phone: ownPhone, openerName: null };
}

/** As a form shows it. */
export function typedOpener(opener: Opener | null): Opener | null {
  return opener && { ...opener, phone: formatPhone(opener.phone) };
}

export function openerOf({ openerName, phone }: RequestContact): Opener | null {
  return openerName ? { name: openerName, phone } : null;
}
