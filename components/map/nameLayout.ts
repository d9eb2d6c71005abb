import { bounds, type Bounds, type Map as LeafletMap, type Point as Pixel } from 'leaflet';
import { SPACE, TOUCH_TARGET } from '@/constants/theme';
import { allPlaces } from '@/domain/places';
import type { Place, Point } from '@/types/place';

type PlacedName = { place: Place; dot: Pixel; at: Pixel };

export const NAME_HEIGHT = 14;
export const PIN_SIDE = 34;

const LETTER_WIDTH = 7.5;
/** How many pixels under its dot a name may stand, best first. */
const DROPS = [12, -12, 26, -26];
const ELBOW_ROOM = { width: 160, height: 70 };
const ZOOM_BUTTON_ROOM = TOUCH_TARGET + SPACE.lg;
const SCALE_BAR = { width: 110, height: 28 };

export function widthOf(text: string): number {
  return text.length * LETTER_WIDTH;
}

function boxAround(centre: Pixel, width: number, height: number): Bounds {
  return bounds(centre.subtract([width / 2, height / 2]), centre.add([width / 2, height / 2]));
}

/** The largest places whose names fit whole, clear of the pins, the controls and each other. */
export function layOutNames(map: LeafletMap, pins: Point[]): PlacedName[] {
  const size = map.getSize();
  const view = map.getBounds();
  const taken = [
    ...pins.map((pin) => boxAround(map.latLngToContainerPoint(pin), PIN_SIDE, PIN_SIDE)),
    bounds([size.x - ZOOM_BUTTON_ROOM, 0], [size.x, 2 * ZOOM_BUTTON_ROOM]),
    bounds([0, size.y - SCALE_BAR.height], [SCALE_BAR.width, size.y]),
  ];
  const crowded: Bounds[] = [];
  const names: PlacedName[] = [];

  const inView = allPlaces().filter((place) => view.contains([place.lat, place.lng]));
  for (const place of inView.sort((a, b) => b.population - a.population)) {
    const dot = map.latLngToContainerPoint(place);
    if (crowded.some((other) => other.contains(dot))) continue;
    const width = widthOf(place.name);
    const at = DROPS.map((drop) => dot.add([0, drop])).find((centre) => {
      const box = boxAround(centre, width, NAME_HEIGHT);
      return bounds([0, 0], size).contains(box) && !taken.some((other) => other.overlaps(box));
    });
    if (!at) continue;
    taken.push(boxAround(at, width + NAME_HEIGHT, 3 * NAME_HEIGHT));
    crowded.push(boxAround(dot, ELBOW_ROOM.width, ELBOW_ROOM.height));
    names.push({ place, dot, at });
  }
  return names;
}
