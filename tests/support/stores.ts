import { createAppStores, loadAppStores } from '@/store/appStores';

/** Creates and loads the stores, as a launch does. A second call with `services` is a restart. */
export async function launchStores(services) {
  const stores = createAppStores(services);
  await loadAppStores(stores);
  return stores;
}
