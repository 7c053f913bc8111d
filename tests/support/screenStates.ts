import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { createElement } from 'react';

import { WidgetConfigurationRoot } from '@/components/widgets/WidgetConfigurationRoot';
import { SAMPLE_SETTINGS } from '@/dev/sampleSettings';
import { createSampleTrips } from '@/dev/sampleTrips';
import { seedStorage } from '@/dev/seedStorage';

import { pressButton, pressControl, typeText, waitForTransitions } from './actions';
import { createBackupText } from './backups';
import { createAllDayEvent, createCalendarText } from './ics';
import { emitMapEvent, getMapProps, layOutMaps } from './map';
import { renderApp } from './renderApp';
import { renderWithLimits, SCHENGEN_URL } from './renderLimits';
import { renderRoute, ROUTE_PATHS } from './routes';
import { createTestServices } from './services';
import { createYearlyLimit, SPAIN_TRIP } from './stayLimits';
import { CREDENTIALS, renderSignedIn, renderSignedOut } from './sync/renderAccount';
import { createRelativeDates, createTestTrip, NOW, TODAY } from './trips';
import { createStop } from './tripsWithStops';

const sampleTrips = createSampleTrips(TODAY);
/** An ongoing, an upcoming and a completed trip, each with long text. */
const longTextTrips = [-2, 400, -400].map((dayOffset) =>
  createTestTrip({
    title: 'Grandmother’s ninetieth birthday with the whole family',
    countryCode: 'VC',
    location: 'Port Elizabeth and Princess Margaret Beach, Bequia',
    highlights: ['Snorkelling with the turtles at the Tobago Cays Marine Park'],
    ...createRelativeDates(dayOffset, 120),
  }),
);
const tripWithStopsAndLink = {
  ...longTextTrips[0],
  departureTime: '06:40',
  additionalStops: [createStop('GS', '', TODAY), createStop(null, '', '2027-04-02')],
  notes: 'Tickets: https://example.com/ferries/bequia/admiralty-bay/timetable',
};

async function openRoute(path, services) {
  await renderRoute(path, services);
  if (screen.queryByTestId('map-frame')) layOutMaps();
}

async function openWithTrips(initialUrl, trips, services) {
  await renderApp({ initialUrl, trips, services });
  if (screen.queryByTestId('map-frame')) layOutMaps();
}

async function openWithSettingsOnly(initialUrl, services) {
  await renderApp({ initialUrl, settings: SAMPLE_SETTINGS, services });
  if (screen.queryByTestId('map-frame')) layOutMaps();
}

function openOffline(path, services) {
  const { network } = createTestServices();
  network.setIsOnline(false);
  return openRoute(path, { ...services, network });
}

function openEditorWithStops(services) {
  return openWithTrips(`/edit-trip/${tripWithStopsAndLink.id}`, [tripWithStopsAndLink], services);
}

async function openStopField(name, services) {
  await openEditorWithStops(services);
  await pressButton(/^Stop: South Georgia/);
  // The editor under the sheet can have a field of the same name.
  fireEvent.press(screen.getAllByRole('button', { name }).at(-1));
  await waitForTransitions();
}

function openWithLongLimit(initialUrl, services) {
  const limit = {
    ...createYearlyLimit(30, '09-30'),
    name: 'Visitor’s permit for Saint Vincent and the Grenadines',
    countries: { VC: null, GS: TODAY },
  };
  return renderWithLimits(initialUrl, {
    trips: [tripWithStopsAndLink, longTextTrips[2]],
    stayLimits: { long: limit },
    services,
  });
}

async function openFile(path, content, services) {
  const app = await renderRoute(path, services);
  app.services.files.selectFile(content);
  await pressButton('Choose a file');
}

/** Android starts this screen as a separate activity, so it has no route. */
async function openWidgetConfiguration(overrides) {
  jest.useFakeTimers({ now: new Date(NOW) });
  const services = createTestServices(overrides);
  await seedStorage(services.storage, longTextTrips);
  render(
    createElement(WidgetConfigurationRoot, {
      services,
      readTripId: async () => null,
      saveTripId: jest.fn(),
      onCancel: jest.fn(),
    }),
  );
  await screen.findByText('Automatic');
}

/**
 * By name, a function that renders the app in that state with the given service overrides. Every
 * route is included, and `inspectSheets` finds each sheet that one button press opens. Add only a
 * state that needs more set-up than that.
 */
export const SIGNED_OUT_STATES = {
  ...Object.fromEntries(ROUTE_PATHS.map((path) => [path, (services) => openRoute(path, services)])),
  '/ with no trips': (services) => openWithTrips('/', [], services),
  '/ with long text': (services) => openWithTrips('/', longTextTrips, services),
  '/ with no search result': async (services) => {
    await openRoute('/', services);
    await typeText('Search trips', 'Atlantis');
  },
  '/trip with long text': (services) =>
    openWithTrips(`/trip/${longTextTrips[0].id}`, longTextTrips, services),
  '/trip with stops and a link': (services) =>
    openWithTrips(`/trip/${tripWithStopsAndLink.id}`, [tripWithStopsAndLink], services),
  '/map with no trips': (services) => openWithTrips('/map', [], services),
  '/map with visited countries only': (services) => openWithSettingsOnly('/map', services),
  '/map offline': (services) => openOffline('/map', services),
  '/map with a callout': async (services) => {
    await openWithTrips('/map', [longTextTrips[0]], services);
    await emitMapEvent('onMarkerPress', getMapProps().markers[0].id);
  },
  '/insights with no trips': (services) => openWithTrips('/insights', [], services),
  '/insights with visited countries only': (services) =>
    openWithSettingsOnly('/insights', services),
  '/visited with the year sheet': async (services) => {
    await openRoute('/visited', services);
    await typeText(/^Search/, 'Grenadines');
    await pressControl('checkbox', /Grenadines/);
    await pressButton(/Grenadines/);
  },
  '/stay-limits with long text': (services) => openWithLongLimit('/stay-limits', services),
  '/stay-limit with long text': (services) => openWithLongLimit('/stay-limit/long', services),
  '/stay-limit with a planned overstay': (services) => renderWithLimits(SCHENGEN_URL, { services }),
  '/stay-limit with no trips': (services) =>
    renderWithLimits(SCHENGEN_URL, { trips: [], services }),
  '/edit-stay-limit with errors': async (services) => {
    await openWithLongLimit('/edit-stay-limit/long', services);
    await typeText('Days allowed', '400');
    await pressButton('Save');
  },
  '/edit-stay-limit with a country’s date': async (services) => {
    await openWithLongLimit('/edit-stay-limit/long', services);
    await pressButton(/^Countries:/);
    await typeText(/^Search/, 'Grenadines');
    await pressButton(/^Date from which/);
  },
  '/trip with an overstay': (services) => renderWithLimits(`/trip/${SPAIN_TRIP.id}`, { services }),
  '/edit-trip with an overstay': (services) =>
    renderWithLimits(`/edit-trip/${SPAIN_TRIP.id}`, { services }),
  '/new-trip with errors': async (services) => {
    await openRoute('/new-trip', services);
    await pressButton('Save');
  },
  '/new-trip with the year grid': async (services) => {
    await openRoute('/new-trip', services);
    await pressButton(/^Start date:/);
    await pressButton(/^Year:/);
  },
  '/new-trip with the arrival calendar': async (services) => {
    await openRoute('/new-trip', services);
    await pressButton('Add a stop');
    await pressControl('radio', /^At sea/);
  },
  '/new-trip with the discard question': async (services) => {
    await openRoute('/new-trip', services);
    await typeText('Title', 'Sakura');
    await pressButton('Cancel');
  },
  '/edit-trip with a new pin far from its country': async (services) => {
    await openWithTrips(`/edit-trip/${longTextTrips[0].id}`, longTextTrips, services);
    await pressButton(/^Drop a pin:/);
    await typeText('Coordinates', '-61.2, 13.2');
    await pressButton('Close');
  },
  '/edit-trip with stops': openEditorWithStops,
  '/edit-trip with a stop’s destination': (services) => openStopField(/^Destination:/, services),
  '/edit-trip with a stop’s date': (services) => openStopField(/^Arrival date:/, services),
  '/edit-trip with a stop’s discard question': async (services) => {
    await openEditorWithStops(services);
    await pressButton(/^Stop: South Georgia/);
    await typeText('Stop name', 'Grytviken');
    await pressButton('Close');
  },
  '/import with a preview': (services) =>
    openFile(
      '/import',
      'Country,From,To\nJapan,14/03/2026,15/03/2026\nAtlantis,15/03/2026\nVC,16/03/2026',
      services,
    ),
  '/import with the sheet of a long title': async (services) => {
    const row = `${longTextTrips[0].title},Japan,14/03/2026,15/03/2026`;
    await openFile('/import', `Title,Country,From,To\n${row}`, services);
    await pressButton(/^Edit /);
  },
  '/import with columns to match': (services) =>
    openFile('/import', 'Where,Out,Home\nLima,3 Apr,12 Apr', services),
  '/import with ambiguous dates': (services) =>
    openFile('/import', 'Country,From\nJapan,03/04/2026', services),
  '/import with a calendar': (services) =>
    openFile(
      '/import',
      createCalendarText([createAllDayEvent('Holiday in Portugal', '20240301', '20240309')]),
      services,
    ),
  '/import with a result': async (services) => {
    await openFile('/import', 'Country,From,To\nFiji,14/03/2020,15/03/2020', services);
    await pressButton('Import 1 trip');
    await screen.findByText('Import complete');
  },
  '/import with an empty file': (services) => openFile('/import', '', services),
  '/restore with a preview': async (services) =>
    openFile(
      '/restore',
      await createBackupText([{ ...sampleTrips[0], notes: 'Older' }, ...longTextTrips]),
      services,
    ),
  'the widget configuration': openWidgetConfiguration,
  '/trip with a conflict': async (services) => {
    const [trip] = longTextTrips;
    const { stores } = await renderApp({ trips: [trip], services });
    await act(() =>
      stores.tripStore.updateTrip(
        trip.id,
        { ...trip, highlights: [] },
        { ...trip, highlights: ['Sailing'] },
      ),
    );
    await pressButton(/^Changed on two devices/);
  },
};

export const SCREEN_STATES = {
  ...SIGNED_OUT_STATES,
  '/account with the upload question': async (services) => {
    await renderSignedOut({ trips: sampleTrips, services });
    await typeText('Email', CREDENTIALS.email);
    await typeText('Password', CREDENTIALS.password);
    await pressButton('Sign in');
  },
  '/account being deleted': async (services) => {
    const { account, server } = await renderSignedIn({ services });
    await act(async () => server.getDatabase(account.uid).setHasDeletionMarker(true));
  },
  '/account signed in': (services) => renderSignedIn({ trips: sampleTrips, services }),
};
