import {
  divIcon,
  layerGroup,
  marker,
  polygon,
  type Layer,
  type Map as LeafletMap,
  type Marker,
  type Point as Pixel,
} from 'leaflet';
import outlines from '@/assets/places/county-outlines.json';
import { FONTS, SHADOW, TOUCH_TARGET, type Palette } from '@/constants/theme';
import type { Point } from '@/types/place';
import { CENTRE_SIDE } from './mapGeometry';
import { layOutNames, NAME_HEIGHT, PIN_SIDE, widthOf } from './nameLayout';
import type { DrawnSpot } from './useSpots';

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

export function placeNamesLayer(map: LeafletMap, pins: Point[], colors: Palette): Layer {
  const write = (text: string, at: Pixel, font: string): Marker => {
    const html = element(text, {
      font: `12px/${NAME_HEIGHT}px ${font}`,
      whiteSpace: 'nowrap',
      color: colors.onQuiet,
      webkitTextStroke: `4px ${colors.card}`,
      paintOrder: 'stroke',
    });
    return marker(map.containerPointToLatLng(at), {
      icon: divIcon({ html, className: '', iconSize: [widthOf(text), NAME_HEIGHT] }),
      pane: 'shadowPane',
      interactive: false,
      keyboard: false,
    });
  };
  return layerGroup(
    layOutNames(map, pins).flatMap(({ place, dot, at }) => {
      const font = place.population > 20_000 ? FONTS.bold : FONTS.regular;
      return [write('•', dot, font), write(place.name, at, font)];
    }),
  );
}

export function scaleBarCss({ card, onQuiet }: Palette): string {
  return `.leaflet-control-scale-line { background: ${card}; color: ${onQuiet}; border-color: currentColor; text-shadow: none }`;
}

export function spotMarker(spot: DrawnSpot, colors: Palette): Marker {
  const html = element(spot.sign || '●', {
    width: `${PIN_SIDE}px`,
    margin: '5px',
    font: `12px/30px ${FONTS.bold}`,
    color: colors.onPrimary,
    background: colors[spot.fill],
    border: `2px solid ${colors.card}`,
    borderRadius: '50%',
    boxShadow: SHADOW,
  });
  return marker(spot, {
    title: spot.label,
    icon: divIcon({ html, className: '', iconSize: [TOUCH_TARGET, TOUCH_TARGET] }),
  }).on('add', ({ target }: { target: Marker }) => {
    if (spot.note) target.getElement()?.setAttribute('aria-description', spot.note);
  });
}

/** Under the pins, with a halo wide enough to show around one. */
export function centreMarker(centre: Point, label: string, colors: Palette): Marker {
  const html = element('', {
    height: '100%',
    background: colors.here,
    border: `3px solid ${colors.card}`,
    borderRadius: '50%',
    boxShadow: `0 0 0 ${CENTRE_SIDE}px ${colors.here}40`,
  });
  Object.assign(html, { ariaHidden: null, role: 'img', ariaLabel: label });
  return marker(centre, {
    icon: divIcon({ html, className: '', iconSize: [CENTRE_SIDE, CENTRE_SIDE] }),
    // Above the names of places, and still under the pins.
    zIndexOffset: 1000,
    pane: 'shadowPane',
    interactive: false,
    keyboard: false,
  });
}
