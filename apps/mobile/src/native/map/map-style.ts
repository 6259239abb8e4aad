import type { ColorTokens } from '@longbed/shared';
import type { MapStyleElement } from 'react-native-maps';

const HIDDEN = [{ visibility: 'off' }];

/** A Google Maps style in the design's colors, without the businesses and transit that compete with the markers. */
export function buildMapStyle(colors: ColorTokens): MapStyleElement[] {
  return [
    { elementType: 'geometry', stylers: [{ color: colors.mapLand }] },
    { elementType: 'labels.icon', stylers: HIDDEN },
    { elementType: 'labels.text.fill', stylers: [{ color: colors.textSecondary }] },
    { elementType: 'labels.text.stroke', stylers: [{ color: colors.mapLand }] },
    { featureType: 'administrative', elementType: 'geometry', stylers: HIDDEN },
    { featureType: 'poi', elementType: 'labels', stylers: HIDDEN },
    { featureType: 'poi.park', elementType: 'geometry', stylers: [{ color: colors.mapPark }] },
    { featureType: 'transit', stylers: HIDDEN },
    { featureType: 'road', elementType: 'geometry', stylers: [{ color: colors.mapRoad }] },
    { featureType: 'road.arterial', elementType: 'geometry', stylers: [{ color: colors.mapMainRoad }] },
    { featureType: 'road.highway', elementType: 'geometry', stylers: [{ color: colors.mapMainRoad }] },
    { featureType: 'water', elementType: 'geometry', stylers: [{ color: colors.mapWater }] },
  ];
}
