import { pressButton } from './actions';
import { renderApp } from './renderApp';
import { launchStores } from './stores';

/** Launches the app on Import, and chooses a file with `content`. */
export async function openImportFile(content, { trips, ...fileOverrides } = {}) {
  const app = await renderApp({ trips, initialUrl: '/import' });
  const initialValues = new Map(app.services.storage.values);
  app.services.files.selectFile(content, fileOverrides);
  await pressButton('Choose a file');
  return { ...app, initialValues };
}

export async function listStoredTrips(services) {
  return (await launchStores(services)).tripStore.getState().trips;
}
