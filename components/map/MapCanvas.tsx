import { useEffect, useMemo, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import MapView, { Circle, Marker, PROVIDER_GOOGLE, type LatLng, type Region } from 'react-native-maps';
import { useReducedMotion } from 'react-native-reanimated';
import { Text } from '@/components/ui/Text';
import { RADIUS, TOUCH_TARGET } from '@/constants/theme';
import { themedStyles, useTheme } from '@/hooks/ui/useTheme';
import type { Point } from '@/types/place';
import { CENTRE_SIDE, reachOf, type MapCanvasProps } from './mapGeometry';
import { useSpots, type DrawnSpot } from './useSpots';

function coordinateOf({ lat, lng }: Point): LatLng {
  return { latitude: lat, longitude: lng };
}

function regionAround(centre: Point, radiusKm: number): Region {
  const reach = reachOf(centre, radiusKm);
  return { ...coordinateOf(centre), latitudeDelta: reach.lat * 2, longitudeDelta: reach.lng * 2 };
}

export function MapCanvas({
  centre: { lat, lng },
  radiusKm,
  drawsRadius,
  centreLabel,
  frame = { lat, lng, radiusKm },
  still,
  pins,
  selectedId,
  onSelect,
  onPressMap,
}: MapCanvasProps): ReactElement {
  const styles = useStyles();
  const { colors, scheme } = useTheme();
  const { width } = useWindowDimensions();
  const map = useRef<MapView>(null);
  const jumps = useReducedMotion();
  const framed = useMemo(
    () => regionAround({ lat: frame.lat, lng: frame.lng }, frame.radiusKm),
    [frame.lat, frame.lng, frame.radiusKm],
  );
  const [shown, setShown] = useState(framed);
  // At zoom 0 the world's 360° are 256 points wide.
  const zoom = Math.log2((360 * width) / (256 * Math.abs(shown.longitudeDelta)));
  const spots = useSpots(pins, zoom, selectedId);

  useEffect(() => {
    map.current?.animateToRegion(framed, jumps ? 0 : undefined);
  }, [framed, jumps]);

  const press = (spot: DrawnSpot): void => {
    if (spot.zoomToPart)
      map.current?.[jumps ? 'setCamera' : 'animateCamera']({
        center: coordinateOf(spot),
        zoom: spot.zoomToPart,
      });
    else onSelect?.(spot.ids);
  };

  return (
    <MapView
      ref={map}
      provider={PROVIDER_GOOGLE}
      style={StyleSheet.absoluteFill}
      initialRegion={framed}
      userInterfaceStyle={scheme}
      pointerEvents={still ? 'none' : 'auto'}
      scrollEnabled={!still}
      zoomEnabled={!still}
      toolbarEnabled={false}
      rotateEnabled={false}
      pitchEnabled={false}
      moveOnMarkerPress={false}
      onRegionChangeComplete={(region) => setShown(region)}
      onPress={({ nativeEvent: { coordinate } }) =>
        onPressMap?.({ lat: coordinate.latitude, lng: coordinate.longitude })
      }
    >
      {drawsRadius && (
        <Circle
          center={coordinateOf({ lat, lng })}
          radius={radiusKm * 1000}
          strokeColor={colors.accent}
          fillColor={`${colors.accent}14`}
        />
      )}
      {centreLabel !== undefined && (
        <Marker
          key={scheme}
          testID="map-centre"
          accessibilityLabel={centreLabel}
          coordinate={coordinateOf({ lat, lng })}
          anchor={{ x: 0.5, y: 0.5 }}
          zIndex={-1}
          tracksViewChanges={false}
        >
          <View collapsable={false} style={styles.halo}>
            <View style={styles.centre} />
          </View>
        </Marker>
      )}
      {spots.map((spot) => (
        // A marker that does not track changes is drawn once, so a new look needs a new key.
        <Marker
          key={`${spot.key}${spot.fill}${spot.sign}${scheme}`}
          accessibilityLabel={spot.label}
          accessibilityHint={spot.note}
          coordinate={coordinateOf(spot)}
          anchor={{ x: 0.5, y: 0.5 }}
          tracksViewChanges={false}
          onPress={() => press(spot)}
        >
          {/* Android sizes a marker by its first native view. */}
          <View collapsable={false} style={styles.target}>
            <View style={[styles.disc, { backgroundColor: colors[spot.fill] }]}>
              {spot.sign ? (
                <Text variant="pill" color="onPrimary" allowFontScaling={false}>
                  {spot.sign}
                </Text>
              ) : (
                <View style={styles.dot} />
              )}
            </View>
          </View>
        </Marker>
      ))}
    </MapView>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  target: { width: TOUCH_TARGET, height: TOUCH_TARGET, padding: 5 },
  disc: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.round,
    borderWidth: 2,
    borderColor: colors.card,
    backgroundColor: colors.primary,
  },
  halo: { padding: CENTRE_SIDE, borderRadius: RADIUS.round, backgroundColor: `${colors.here}40` },
  centre: {
    width: CENTRE_SIDE,
    height: CENTRE_SIDE,
    borderRadius: RADIUS.round,
    borderWidth: 3,
    borderColor: colors.card,
    backgroundColor: colors.here,
  },
  dot: { width: 10, height: 10, borderRadius: RADIUS.round, backgroundColor: colors.onPrimary },
}));
