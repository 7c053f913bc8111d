import { RADIUS } from '@/lib/theme/metrics';
import type { TripStatus } from '@/lib/trips/tripStatus';

/** In points. */
export const ROUTE_WIDTH = 3;

/** `mixed` is the status of a cluster whose trips differ in status. */
export type MarkerStatus = TripStatus | 'mixed';

interface MarkerStyle {
  backgroundColor: string;
  borderRadius: number;
  borderTopRightRadius?: number;
  borderBottomLeftRadius?: number;
}

/** Returns the colour and corners of a marker `size` points high. Each status has its own shape. */
export function getMarkerStyle(status: MarkerStatus, size: number): MarkerStyle {
  const dropShape = { borderRadius: size / 2, borderTopRightRadius: size / 8 };
  switch (status) {
    case 'upcoming':
      return { backgroundColor: '#2569CE', borderRadius: size * 0.3 };
    case 'ongoing':
      return { backgroundColor: '#2F7D3B', ...dropShape };
    case 'completed':
      return { backgroundColor: '#AD5A33', borderRadius: RADIUS.pill };
    case 'mixed':
      return { backgroundColor: '#636C66', ...dropShape, borderBottomLeftRadius: size / 8 };
  }
}
