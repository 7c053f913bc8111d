import { tripContentSchema } from '@/lib/trips/trip';
import { createTestTrip } from '@/tests/support/trips';

import { getEditedFields } from '../editedFields';

const trip = createTestTrip({ highlights: ['Tea'] });

it('returns no field for equal content', () => {
  expect(getEditedFields(trip, { ...trip, highlights: ['Tea'] })).toEqual({});
});

it.each(Object.keys(tripContentSchema.shape))('detects an edit of %s', (field) => {
  expect(getEditedFields(trip, { ...trip, [field]: 'edited' })).toHaveProperty(field, 'edited');
});

it('returns both dates when one is edited', () => {
  const editedFields = getEditedFields(trip, { ...trip, endDate: '2030-01-01' });

  expect(editedFields).toEqual({ startDate: trip.startDate, endDate: '2030-01-01' });
});

it('returns the country when the pin is edited', () => {
  const editedFields = getEditedFields(trip, { ...trip, lat: 35, lng: 135 });

  expect(editedFields).toEqual({ countryCode: trip.countryCode, lat: 35, lng: 135 });
});
