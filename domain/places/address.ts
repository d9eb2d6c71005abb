import type { Point } from '@/types/place';
import type { AddressParts } from '@/types/request';
import { placeById } from '.';
import { cleanLine } from '@/utils/text';

type LabelledPart = Exclude<keyof AddressParts, 'street'>;

/** How each part is labelled, and the label as people type it into the field themselves. */
const LABELS: Record<LabelledPart, [written: string, typed: RegExp]> = {
  number: ['nr.', /^(num[aă]r(ul)?|nr|no)(?![a-z])[.: ]*/i],
  block: ['bl.', /^(bloc(ul|k)?|bl)(?![a-z])[.: ]*/i],
  stair: ['sc.', /^(scar[aă]|sc)(?![a-z])[.: ]*/i],
  floor: ['et.', /^(etaj(ul)?|et)(?![a-z])[.: ]*/i],
  flat: ['ap.', /^(apartament(ul)?|apt?)(?![a-z])[.: ]*/i],
};

const COMPOSED =
  /^(.*?)(?:(?:^| )nr\. (.+?))?(?:(?:^|, )bl\. (.+?))?(?:(?:^|, )sc\. (.+?))?(?:(?:^|, )et\. (.+?))?(?:(?:^|, )ap\. (.+))?$/;

/** `Str. Teilor nr. 14, bl. M3, sc. B, et. 4, ap. 52`. Any part may be missing, even the street. */
export function composeAddress(parts: AddressParts): string {
  const bare = (name: keyof AddressParts): string => cleanLine(parts[name]).replace(/[, ]+$/, '');
  const labelled = (name: LabelledPart): string => {
    const [written, typed] = LABELS[name];
    const value = bare(name).replace(typed, '');
    return value && `${written} ${value}`;
  };
  const house = `${bare('street')} ${labelled('number')}`.trim();
  return [house, labelled('block'), labelled('stair'), labelled('floor'), labelled('flat')]
    .filter(Boolean)
    .join(', ');
}

export function withLocality(address: string, city: string): string {
  return address ? `${address}, ${city}` : city;
}

/** A stored address, back in the form's fields. */
export function splitAddress(address: string): AddressParts {
  const [, street = '', number = '', block = '', stair = '', floor = '', flat = ''] =
    COMPOSED.exec(address) ?? [];
  return { street, number, block, stair, floor, flat };
}

/** Whether a point says no more than its locality does, so that nobody could find the house from it. */
export function isLocalityCentre({ placeId, lat, lng }: Point & { placeId: number }): boolean {
  const place = placeById(placeId);
  return place !== undefined && place.lat === lat && place.lng === lng;
}
