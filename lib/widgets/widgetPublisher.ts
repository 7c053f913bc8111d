import type { WidgetName } from './widgetName';
import type { WidgetSnapshot } from './widgetSnapshot';

export interface WidgetPublisher {
  /** Replaces every stored snapshot and redraws the widgets. An empty list leaves none stored. */
  publishSnapshots(snapshots: readonly WidgetSnapshot[]): Promise<void>;
  /**
   * Opens the launcher's prompt to add a widget, and resolves to false if the launcher has none.
   * Undefined on iOS, where an app cannot add a widget.
   */
  requestPlacement?: (widgetName: WidgetName) => Promise<boolean>;
}

/** The props of the screen that an Android launcher opens to configure one countdown widget. */
export interface WidgetConfigurationProps {
  /** Resolves to null while the widget is automatic. */
  readTripId: () => Promise<string | null>;
  /** Stores the choice, redraws the widget and closes the screen. */
  saveTripId: (tripId: string | null) => Promise<void>;
  onCancel: () => void;
}
