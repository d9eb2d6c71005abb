import 'leaflet/dist/leaflet.css';
import {
  circle,
  control,
  latLng,
  layerGroup,
  map as createMap,
  type Layer,
  type Map as LeafletMap,
} from 'leaflet';
import { useCallback, useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Column } from '@/components/ui/Layout';
import { SPACE } from '@/constants/theme';
import { useTheme } from '@/hooks/ui/useTheme';
import type { Point } from '@/types/place';
import { centreMarker, countiesLayer, placeNamesLayer, scaleBarCss, spotMarker } from './browserLayers';
import { MAX_ZOOM, type MapCanvasProps } from './mapGeometry';
import { useSpots, type DrawnSpot } from './useSpots';

/** Pins that fill a frame move this far left, clear of the zoom buttons. */
const FRAME_SHIFT = 22;

function show(map: LeafletMap | null, makeLayer: (map: LeafletMap) => Layer): () => void {
  const layer = map && makeLayer(map).addTo(map);
  return () => void layer?.remove();
}

/** The browser's map draws bundled outlines and place names, and asks no tile service. */
export function MapCanvas({
  centre: { lat, lng },
  radiusKm,
  drawsRadius,
  centreLabel,
  frame,
  still,
  pins,
  selectedId,
  onSelect,
  onPressMap,
}: MapCanvasProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [map, setMap] = useState<LeafletMap | null>(null);
  const [view, setView] = useState({ zoom: MAX_ZOOM });
  const spots = useSpots(pins, view.zoom, selectedId);

  const attach = useCallback((node: HTMLDivElement) => {
    // A zoom animation still running when the map is removed throws inside Leaflet.
    const created = createMap(node, {
      minZoom: 5,
      maxZoom: MAX_ZOOM,
      zoomSnap: 0.25,
      zoomAnimation: false,
      trackResize: false,
      zoomControl: false,
      attributionControl: false,
    });
    control.scale({ imperial: false }).addTo(created);
    created.on('moveend', () => setView({ zoom: created.getZoom() }));
    const resizes = new ResizeObserver(() => created.invalidateSize());
    resizes.observe(node);
    setMap(created);
    return (): void => {
      resizes.disconnect();
      created.remove();
    };
  }, []);

  const pressMap = useEffectEvent((point: Point) => onPressMap?.({ lat: point.lat, lng: point.lng }));
  const pressSpot = useEffectEvent((spot: DrawnSpot) =>
    spot.zoomToPart ? map?.setView(spot, spot.zoomToPart) : onSelect?.(spot.ids),
  );

  const framed = frame ?? { lat, lng, radiusKm };
  const shift = frame ? FRAME_SHIFT : 0;
  useEffect(() => {
    const bounds = latLng(framed.lat, framed.lng).toBounds(framed.radiusKm * 2000);
    map?.fitBounds(bounds, { animate: false }).panBy([shift, 0], { animate: false });
  }, [map, framed.lat, framed.lng, framed.radiusKm, shift]);
  useEffect(
    () => (centreLabel ? show(map, () => centreMarker({ lat, lng }, centreLabel, colors)) : undefined),
    [map, lat, lng, centreLabel, colors],
  );
  useEffect(() => void map?.on('click', (event) => pressMap(event.latlng)), [map]);
  useEffect(() => show(map, () => countiesLayer(colors)), [map, colors]);
  useEffect(() => {
    const marks = centreLabel ? [...spots, { lat, lng }] : spots;
    return show(map, (shown) => placeNamesLayer(shown, marks, colors));
  }, [map, view, spots, lat, lng, centreLabel, colors]);
  useEffect(() => {
    const look = {
      radius: radiusKm * 1000,
      interactive: false,
      weight: 1,
      color: colors.accent,
      fillOpacity: 0.08,
    };
    return show(drawsRadius ? map : null, () => circle([lat, lng], look));
  }, [map, lat, lng, radiusKm, drawsRadius, colors]);
  useEffect(
    () =>
      show(map, () =>
        layerGroup(spots.map((spot) => spotMarker(spot, colors).on('click keypress', () => pressSpot(spot)))),
      ),
    [map, spots, colors],
  );

  return (
    <>
      <style>{scaleBarCss(colors)}</style>
      <div
        ref={attach}
        inert={still}
        style={{ position: 'absolute', inset: 0, zIndex: 0, fontSize: 12, background: colors.quiet }}
      />
      {!still && (
        <Column gap="xs" style={styles.zoom}>
          <Button
            iconOnly
            variant="outline"
            icon="plus"
            label={t('places.zoomIn')}
            onPress={() => map?.zoomIn()}
          />
          <Button
            iconOnly
            variant="outline"
            icon="minus"
            label={t('places.zoomOut')}
            onPress={() => map?.zoomOut()}
          />
        </Column>
      )}
    </>
  );
}

const styles = StyleSheet.create({ zoom: { position: 'absolute', top: SPACE.sm, right: SPACE.sm } });
