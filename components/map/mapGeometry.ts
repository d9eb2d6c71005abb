import Supercluster from 'supercluster';
import { TOUCH_TARGET } from '@/constants/theme';
import { EARTH_RADIUS_KM, RADIANS } from '@/domain/places/distance';
import type { Point } from '@/types/place';

export type Pin = Point & { id: string; label: string; urgent?: boolean; working?: boolean };

type Circle = Point & { radiusKm: number };

export type MapCanvasProps = {
  /** The map frames this circle, and again whenever it changes. */
  centre: Point;
  radiusKm: number;
  drawsRadius?: boolean;
  /** Marks the centre, as where the person is. */
  centreLabel?: string;
  /** Another circle to frame in its place. */
  frame?: Circle;
  /** A picture that ignores touches, so that the page around it still scrolls. */
  still?: boolean;
  pins: Pin[];
  selectedId?: string | null;
  /** One id, or several for pins that no zoom can part. */
  onSelect?(ids: string[]): void;
  onPressMap?(point: Point): void;
};

/** One pin, or several drawn as one. `zoomToPart` is set when zooming there separates them. */
export type Spot = Point & { key: string; pins: Pin[]; zoomToPart?: number };

export const MAX_ZOOM = 17;

/** Of the dot that marks where the person is. */
export const CENTRE_SIDE = 18;

/** Degrees from a circle's centre to its edge. */
export function reachOf(centre: Point, radiusKm: number): Point {
  const lat = radiusKm / EARTH_RADIUS_KM / RADIANS;
  return { lat, lng: lat / Math.cos(centre.lat * RADIANS) };
}

export function clusterPins(pins: Pin[], zoom: number): Spot[] {
  // The index knows whole zoom levels only.
  const radius = TOUCH_TARGET / 2 ** (zoom % 1);
  const index = new Supercluster<{ pin: Pin }>({ radius, extent: 256, maxZoom: MAX_ZOOM }).load(
    pins.map((pin) => ({
      type: 'Feature',
      properties: { pin },
      geometry: { type: 'Point', coordinates: [pin.lng, pin.lat] },
    })),
  );
  return index
    .getClusters([-180, -85, 180, 85], Math.min(Math.floor(zoom), MAX_ZOOM))
    .map(({ geometry, properties }) => {
      if (!('cluster' in properties))
        return {
          key: properties.pin.id,
          lat: properties.pin.lat,
          lng: properties.pin.lng,
          pins: [properties.pin],
        };
      const [lng = 0, lat = 0] = geometry.coordinates;
      const partsAt = index.getClusterExpansionZoom(properties.cluster_id);
      const members = index.getLeaves(properties.cluster_id, Infinity).map((leaf) => leaf.properties.pin);
      return {
        key: `${members[0]?.id}+${members.length}`,
        lat,
        lng,
        pins: members,
        zoomToPart: partsAt <= MAX_ZOOM ? Math.min(partsAt + (zoom % 1), MAX_ZOOM) : undefined,
      };
    });
}
