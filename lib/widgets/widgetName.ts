/** The WidgetKit kind and the Android receiver class. Changing it removes installed widgets. */
export const WIDGET_NAME = 'TripCountdown';
