import type { FileService } from './files/fileService';
import type { KeyboardService } from './keyboard/keyboardService';
import type { MapCanvasComponent } from './map/mapCanvas';
import type { KeyValueStorage } from './storage/keyValueStorage';
import type { CloudLoader } from './sync/cloudService';
import type { NativeAppearance } from './theme/nativeAppearance';
import type { WidgetPublisher } from './widgets/widgetPublisher';

export type Unsubscribe = () => void;

export interface AppLifecycle {
  subscribeToForeground(listener: () => void): Unsubscribe;
}

export interface NetworkMonitor {
  checkIsOnline(): Promise<boolean>;
  subscribeToConnectivity(listener: (isOnline: boolean) => void): Unsubscribe;
}

/** The platform capabilities that an entry point supplies to the app. */
export interface AppServices {
  appearance: NativeAppearance;
  files: FileService;
  keyboard: KeyboardService;
  lifecycle: AppLifecycle;
  /** Null in a build that has no Firebase settings. */
  loadCloud: CloudLoader | null;
  /** Null when the build cannot show a map. */
  MapCanvas: MapCanvasComponent | null;
  network: NetworkMonitor;
  storage: KeyValueStorage;
  widgetPublisher: WidgetPublisher;
}
