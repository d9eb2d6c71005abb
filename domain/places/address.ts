import type { ChosenLocation, Point } from '@/types/place';
import type { AddressParts } from '@/types/request';
import { knownPlace, placeById } from './bundle';
import { placesWhere } from './rows';
import { villageUnder } from './towns';
import { cleanLine, foldText } from '@/utils/text';

type LabelledPart = Exclude<keyof AddressParts, 'street' | 'landmark'>;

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

const VILLAGE = /(?:^|, )sat ([^,]+), (?:com\.|oraș) [^,]+$/;
const LANDMARK = /(?:^| )\(reper: (.+)\)$/;
const SMALL_WORDS = ['de', 'din', 'cu', 'la', 'lui', 'pe', 'sub', 'cel'];

/** A village's typed name as an address keeps it, with capitals if it was typed all in one case. */
export function villageName(typed: string): string {
  const name = cleanLine(typed)
    .replace(/^sat(ul)?[.: ]+/i, '')
    .replace(/ ?[,(].*/, '');
  if (name !== name.toLowerCase() && name !== name.toUpperCase()) return name;
  return name
    .toLowerCase()
    .replace(/[^ -]+/g, (word, at: number) =>
      at > 0 && SMALL_WORDS.includes(word) ? word : word.charAt(0).toUpperCase() + word.slice(1),
    );
}

/** A locality's name, or `sat Vișan, com. Bârnova` for a village that is not bundled. */
export function localityName({ placeId, village }: ChosenLocation): string {
  return village ? villageUnder(knownPlace(placeId), village) : knownPlace(placeId).name;
}

/**
 * `Str. Teilor nr. 14, bl. M3, sc. B, et. 4, ap. 52`. Any part may be missing, even the street. A village that is
 * not bundled is stored nowhere else: `nr. 14, sat Vișan, com. Bârnova (reper: lângă școală)`.
 */
export function composeAddress(parts: AddressParts, location?: ChosenLocation | null): string {
  const bare = (name: keyof AddressParts): string => cleanLine(parts[name] ?? '').replace(/[, ]+$/, '');
  const labelled = (name: LabelledPart): string => {
    const [written, typed] = LABELS[name];
    const value = bare(name).replace(typed, '');
    return value && `${written} ${value}`;
  };
  const house = `${bare('street')} ${labelled('number')}`.trim();
  const village = location?.village && localityName(location);
  const door = [house, labelled('block'), labelled('stair'), labelled('floor'), labelled('flat'), village];
  return withLandmark(door.filter(Boolean).join(', '), bare('landmark'));
}

function withLandmark(address: string, landmark: string | undefined): string {
  return landmark ? `${address} (reper: ${landmark})`.trim() : address;
}

/** The whole address to show. One that names its village has its locality already. */
export function withLocality(address: string, city: string): string {
  const door = address.replace(LANDMARK, '');
  if (VILLAGE.test(door)) return address;
  return withLandmark(door ? `${door}, ${city}` : city, LANDMARK.exec(address)?.[1]);
}

/** A stored address, back in the form's fields. */
export function splitAddress(address: string): AddressParts {
  const landmark = LANDMARK.exec(address)?.[1];
  const [, street = '', number = '', block = '', stair = '', floor = '', flat = ''] =
    COMPOSED.exec(address.replace(LANDMARK, '').replace(VILLAGE, '')) ?? [];
  return { street, number, block, stair, floor, flat, ...(landmark && { landmark }) };
}

export function villageIn(address: string): string | undefined {
  return VILLAGE.exec(address.replace(LANDMARK, ''))?.[1];
}

/** Whether an address leads to a building. A stair, a floor or a flat helps only once one is there. */
export function namesBuilding(address: string): boolean {
  const { street, number, block, landmark = '' } = splitAddress(address);
  const isIndoors = (piece: string): boolean =>
    [LABELS.stair, LABELS.floor, LABELS.flat].some(([, typed]) => typed.test(piece)) ||
    /^(la )?(parter|demisol|subsol|mansarda)$/.test(piece);
  const outdoors = street.split(',').filter((piece) => !isIndoors(foldText(piece)));
  return foldText([...outdoors, number, block, landmark].join('')) !== '';
}

/** Whether a point says no more than its locality does, so that nobody could find the house from it. */
export function isLocalityCentre({ placeId, lat, lng }: Point & { placeId: number }): boolean {
  const place = placeById(placeId);
  return place !== undefined && place.lat === lat && place.lng === lng;
}

/** The same, for a point that comes without its locality. */
export function isAnyLocalityCentre(point: Point): boolean {
  return placesWhere((lat, lng) => lat === point.lat && lng === point.lng).length > 0;
}
