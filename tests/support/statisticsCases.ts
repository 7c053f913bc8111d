import { generateTrips } from '@/dev/generateTrips';

import { createCountryTrip, TODAY } from './trips';
import { createTripWithStops } from './tripsWithStops';

/** The edge cases that every chart must handle on `TODAY`, with the year to select. */
export const CHART_EDGE_CASES = [
  { name: 'one-trip', year: 'All', trips: [createCountryTrip('IT', '2025-08-27', '2025-09-05')] },
  { name: 'one-day', year: 'All', trips: [createCountryTrip('BE', '2027-01-09')] },
  {
    name: 'one-year',
    year: '2026',
    trips: [
      createCountryTrip('GB', '2026-02-10', '2026-02-14'),
      createCountryTrip('US', '2026-05-20', '2026-06-12'),
      createCountryTrip('NL', '2026-10-02', '2026-10-04'),
    ],
  },
  {
    name: 'one-season',
    year: 'All',
    trips: [
      createCountryTrip('GR', '2025-07-01', '2025-07-14'),
      createCountryTrip('ES', '2026-08-01', '2026-08-14'),
    ],
  },
  { name: 'ongoing', year: '2027', trips: [createCountryTrip('JP', '2027-03-18', '2027-03-24')] },
  {
    name: 'overlaps',
    year: 'All',
    trips: [
      createCountryTrip('SH', '2026-05-01', '2026-05-10'),
      createCountryTrip('VC', '2026-05-08', '2026-05-12'),
    ],
  },
  { name: 'new-year', year: '2026', trips: [createCountryTrip('TH', '2025-12-27', '2026-01-06')] },
  {
    name: 'at-sea',
    chartCount: 4,
    year: '2026',
    trips: [
      createTripWithStops(
        [
          ['ES', '2025-12-27'],
          [null, '2025-12-29'],
        ],
        '2026-01-04',
      ),
    ],
  },
  { name: 'leap-day', year: '2024', trips: [createCountryTrip('PT', '2024-02-28', '2024-03-01')] },
  { name: 'full-year', year: '2024', trips: [createCountryTrip('AU', '2023-06-01', '2025-06-01')] },
  { name: 'thirty-years', year: 'All', trips: generateTrips(300, { today: TODAY }) },
  {
    name: 'long-trips',
    year: 'All',
    trips: generateTrips(13, { today: TODAY, minDurationDays: 3650, maxDurationDays: 3650 }),
  },
];
