export type Point = { lat: number; lng: number };

/** `code` is ISO 3166-2, such as `RO-CJ`. */
export type County = { code: string; name: string; seatId: number };

export type Place = Point & {
  id: number;
  name: string;
  county: string;
  /** Set when the place belongs to a commune or town of another name. */
  commune: string | null;
  population: number;
  /** Part of a city or town, and not of a commune. */
  isUrban: boolean;
};

/** What a typed name or address may mean. */
export type PlaceMatch = {
  place: Place;
  /** The typed name of a village that is not bundled. `place` then stands for its commune. */
  village?: string;
};

/** What a stored document says about where it is. */
export type Located = Point & { placeId: number; county: string; city: string };

/** A point and its locality as someone chose them. `centre` means that only the locality is known. */
export type ChosenLocation = Point &
  Pick<PlaceMatch, 'village'> & { placeId: number; source: 'device' | 'pin' | 'centre' };

/** A county, a locality in it, or neither. */
export type Area = { county: string | null; placeId: number | null };

/** A place as bundled. */
export type PlaceRow = [
  id: number,
  name: string,
  county: string,
  commune: string | null,
  lat: number,
  lng: number,
  population: number,
  searchKeys: string,
  isUrban: 0 | 1,
];
