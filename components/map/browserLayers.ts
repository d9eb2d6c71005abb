import {
  divIcon,
  layerGroup,
  marker,
  polygon,
  type Layer,
  type Map as LeafletMap,
  type Marker,
} from 'leaflet';
import outlines from '@/assets/places/county-outlines.json';
import { FONTS, SHADOW, TOUCH_TARGET, type Palette } from '@/constants/theme';
import { allPlaces } from '@/domain/places';
import type { Place } from '@/types/place';
import type { DrawnSpot } from './useSpots';

const LABEL = { width: 110, height: 34 };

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

/** The largest places in view whose names do not overlap. */
export function placeNamesLayer(map: LeafletMap, colors: Palette): Layer {
  const bounds = map.getBounds();
  const inView = allPlaces().filter((place) => bounds.contains([place.lat, place.lng]));
  const named: { place: Place; x: number; y: number }[] = [];
  for (const place of inView.sort((a, b) => b.population - a.population)) {
    const { x, y } = map.latLngToContainerPoint(place);
    if (named.every((other) => Math.abs(other.x - x) > LABEL.width || Math.abs(other.y - y) > LABEL.height))
      named.push({ place, x, y });
  }
  return layerGroup(
    named.map(({ place }) => {
      const font = place.population > 20_000 ? FONTS.bold : FONTS.regular;
      const html = element(`•\n${place.name}`, {
        font: `12px/12px ${font}`,
        whiteSpace: 'pre-line',
        color: colors.onQuiet,
      });
      const icon = divIcon({
        html,
        className: '',
        iconSize: [LABEL.width, LABEL.height],
        iconAnchor: [LABEL.width / 2, 6],
      });
      return marker(place, { icon, pane: 'shadowPane', interactive: false, keyboard: false });
    }),
  );
}

export function spotMarker(spot: DrawnSpot, colors: Palette): Marker {
  const html = element(spot.ids.length > 1 ? String(spot.ids.length) : '●', {
    width: '34px',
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
