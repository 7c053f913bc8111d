import type { Logger } from './errors/logger';
import type { FileService } from './files/fileService';
import type { KeyboardService } from './keyboard/keyboardService';
import type { MapCanvasComponent } from './map/mapCanvas';
import type { AppLifecycle, NetworkMonitor } from './platformEvents';
import type { KeyValueStorage } from './storage/keyValueStorage';
import type { CloudLoader } from './sync/cloudService';
import type { NativeAppearance } from './theme/nativeAppearance';
import type { WidgetPublisher } from './widgets/widgetPublisher';

/** The addresses of the app's publisher. The interface omits each one that a build does not set. */
interface PublisherLinks {
  privacyPolicyUrl?: string;
  accountDeletionUrl?: string;
  supportEmail?: string;
}

/** The platform capabilities that an entry point supplies to the app. */
export interface AppServices {
  appearance: NativeAppearance;
  files: FileService;
  keyboard: KeyboardService;
  lifecycle: AppLifecycle;
  /** Null in a build that has no Firebase settings. */
  loadCloud: CloudLoader | null;
  logger: Logger;
  /** Null when the build cannot show a map. */
  MapCanvas: MapCanvasComponent | null;
  network: NetworkMonitor;
  publisherLinks: PublisherLinks;
  storage: KeyValueStorage;
  widgetPublisher: WidgetPublisher;
}
