import type { MapStyleElement } from 'react-native-maps';

import { MAP_COLORS } from '@/lib/map/mapColors';
import { COLORS, type ColorScheme } from '@/lib/theme/colors';

/** Returns the rules that draw Google's map in the app's colours. Later rules take precedence. */
export function buildGoogleMapStyle(colorScheme: ColorScheme): MapStyleElement[] {
  const { border, land, road, water } = MAP_COLORS[colorScheme];
  return [
    { elementType: 'geometry', stylers: [{ color: land }] },
    { elementType: 'labels.icon', stylers: [{ visibility: 'off' }] },
    { elementType: 'labels.text.fill', stylers: [{ color: COLORS[colorScheme].tertiaryLabel }] },
    { elementType: 'labels.text.stroke', stylers: [{ color: land }] },
    { featureType: 'administrative', elementType: 'geometry.stroke', stylers: [{ color: border }] },
    { featureType: 'road', elementType: 'geometry', stylers: [{ color: road }] },
    { featureType: 'transit.line', elementType: 'geometry', stylers: [{ color: border }] },
    { featureType: 'water', elementType: 'geometry', stylers: [{ color: water }] },
  ];
}
