import { readdirSync } from 'node:fs';

import { createSampleTrips } from '@/dev/sampleTrips';

import { launchApp, renderApp } from './renderApp';
import { createTestServices } from './services';
import { TODAY } from './trips';

const trips = createSampleTrips(TODAY);

/** The path of every screen in `app/`, with the id of a sample trip for each dynamic segment. */
export const ROUTE_PATHS = readdirSync('app', { recursive: true })
  .filter((filePath) => filePath.endsWith('.tsx') && !filePath.endsWith('_layout.tsx'))
  .map((filePath) =>
    `/${filePath}`
      .replace(/(index)?\.tsx$/, '')
      .replace(/\(\w+\)\//g, '')
      .replace(/\[\w+\]/g, trips[0].id)
      .replace('+not-found', 'unknown-route'),
  );

/** Launches the app at `path`, and fails if the router redirects to another screen. */
export async function renderRoute(path, services = {}) {
  const app =
    path === '/onboarding'
      ? await launchApp(createTestServices(services), { initialUrl: path })
      : await renderApp({ trips, services, initialUrl: path });
  expect(app.getPathname()).toBe(path);
  return app;
}
