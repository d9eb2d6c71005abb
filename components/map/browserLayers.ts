import {
  bounds,
  divIcon,
  layerGroup,
  marker,
  polygon,
  type Bounds,
  type Layer,
  type Map as LeafletMap,
  type Marker,
  type Point as Pixel,
} from 'leaflet';
import outlines from '@/assets/places/county-outlines.json';
import { FONTS, SHADOW, TOUCH_TARGET, type Palette } from '@/constants/theme';
import { allPlaces } from '@/domain/places';
import type { Point } from '@/types/place';
import type { DrawnSpot } from './useSpots';

/** In pixels. `drops` are how far under its dot a name may stand, best first. */
const NAME = { letterWidth: 7.5, height: 14, drops: [12, -12, 26, -26] };
const ELBOW_ROOM = { width: 160, height: 70 };
const PIN_SIDE = 34;
const ZOOM_BUTTONS = { width: 60, height: 112 };
const SCALE_BAR = { width: 110, height: 28 };

function element(text: string, style: Partial<CSSStyleDeclaration>): HTMLElement {
  const node = document.createElement('div');
  node.textContent = text;
  node.ariaHidden = 'true';
  Object.assign(node.style, { textAlign: 'center', boxSizing: 'border-box' }, style);
  return node;
}

export function countiesLayer(colors: Palette): Layer {
  const rings = outlines.map((ring) => [ring.map(([lng = 0, lat = 0]) => ({ lat, lng }))]);
  return polygon(rings, {
    pane: 'tilePane',
    interactive: false,
    weight: 1,
    color: colors.inputBorder,
    fillColor: colors.card,
    fillOpacity: 1,
    fillRule: 'nonzero',
  });
}

function boxAround(centre: Pixel, width: number, height: number): Bounds {
  return bounds(centre.subtract([width / 2, height / 2]), centre.add([width / 2, height / 2]));
}

/** The largest places whose names fit whole, clear of the pins, the controls and each other. */
export function placeNamesLayer(map: LeafletMap, pins: Point[], colors: Palette): Layer {
  const size = map.getSize();
  const view = map.getBounds();
  const taken = [
    ...pins.map((pin) => boxAround(map.latLngToContainerPoint(pin), PIN_SIDE, PIN_SIDE)),
    bounds([size.x - ZOOM_BUTTONS.width, 0], [size.x, ZOOM_BUTTONS.height]),
    bounds([0, size.y - SCALE_BAR.height], [SCALE_BAR.width, size.y]),
  ];
  const crowded: Bounds[] = [];
  const layer = layerGroup();
  const write = (text: string, at: Pixel, width: number, font: string): void => {
    const html = element(text, {
      font: `12px/${NAME.height}px ${font}`,
      whiteSpace: 'nowrap',
      color: colors.onQuiet,
    });
    const icon = divIcon({ html, className: '', iconSize: [width, NAME.height] });
    marker(map.containerPointToLatLng(at), {
      icon,
      pane: 'shadowPane',
      interactive: false,
      keyboard: false,
    }).addTo(layer);
  };

  const inView = allPlaces().filter((place) => view.contains([place.lat, place.lng]));
  for (const place of inView.sort((a, b) => b.population - a.population)) {
    const dot = map.latLngToContainerPoint(place);
    if (crowded.some((other) => other.contains(dot))) continue;
    const width = place.name.length * NAME.letterWidth;
    const at = NAME.drops
      .map((drop) => dot.add([0, drop]))
      .find((centre) => {
        const box = boxAround(centre, width, NAME.height);
        return bounds([0, 0], size).contains(box) && !taken.some((other) => other.overlaps(box));
      });
    if (!at) continue;
    taken.push(boxAround(at, width + NAME.height, 3 * NAME.height));
    crowded.push(boxAround(dot, ELBOW_ROOM.width, ELBOW_ROOM.height));
    const font = place.population > 20_000 ? FONTS.bold : FONTS.regular;
    write('•', dot, NAME.letterWidth, font);
    write(place.name, at, width, font);
  }
  return layer;
}

export function spotMarker(spot: DrawnSpot, colors: Palette): Marker {
  const html = element(spot.ids.length > 1 ? String(spot.ids.length) : '●', {
    width: `${PIN_SIDE}px`,
    margin: '5px',
    font: `12px/30px ${FONTS.bold}`,
    color: colors.onPrimary,
    background: spot.isSelected ? colors.accent : colors.primary,
    border: `2px solid ${colors.card}`,
    borderRadius: '50%',
    boxShadow: SHADOW,
  });
  return marker(spot, {
    title: spot.label,
    icon: divIcon({ html, className: '', iconSize: [TOUCH_TARGET, TOUCH_TARGET] }),
  });
}
