import type { IconName } from '@/components/ui/Icon';

interface Tab {
  routeName: string;
  title: string;
  icon: IconName;
}

export const TABS: readonly Tab[] = [
  { routeName: 'index', title: 'Trips', icon: 'airplane-outline' },
  { routeName: 'map', title: 'Map', icon: 'map-outline' },
  { routeName: 'insights', title: 'Insights', icon: 'stats-chart-outline' },
  { routeName: 'settings', title: 'Settings', icon: 'settings-outline' },
];
