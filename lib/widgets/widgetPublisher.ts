import type { WidgetSnapshot } from './widgetSnapshot';

export interface WidgetPublisher {
  /** Replaces every stored snapshot and redraws the widgets. An empty list leaves none stored. */
  publishSnapshots(snapshots: readonly WidgetSnapshot[]): Promise<void>;
  /**
   * Opens the launcher's prompt to add a widget, and resolves to false if the launcher has none.
   * Undefined on iOS, where an app cannot add a widget.
   */
  requestPlacement?: () => Promise<boolean>;
}
