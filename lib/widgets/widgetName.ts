/** The WidgetKit kinds and the Android receiver classes. Renaming one removes its placed widgets. */
export const WIDGET_NAMES = ['TripCountdown', 'ComingUp', 'LastTrip'] as const;
export type WidgetName = (typeof WIDGET_NAMES)[number];

/** The text of each widget in the system's widget picker and on the Widgets screen. */
export const WIDGET_LABELS: Record<WidgetName, { title: string; description: string }> = {
  TripCountdown: { title: 'Countdown', description: 'Count the days to your next trip.' },
  ComingUp: { title: 'Coming up', description: 'See the trip you’re on and the ones ahead.' },
  LastTrip: { title: 'Last trip', description: 'Count the days since your last trip.' },
};
