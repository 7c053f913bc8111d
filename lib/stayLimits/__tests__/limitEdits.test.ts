import { createLimitsById, LISBON_TRIP } from '@/tests/support/stayLimits';

import { findLimit, saveLimit, setTripExclusion } from '../limitEdits';
import { SCHENGEN_LIMIT } from '../presets';

describe('saveLimit', () => {
  it('adds a 20th limit', () => {
    expect(
      saveLimit({ stayLimits: createLimitsById(19) }, 'new', SCHENGEN_LIMIT).stayLimits,
    ).toHaveProperty('new');
  });

  it('rejects a 21st limit', () => {
    expect(() => saveLimit({ stayLimits: createLimitsById(20) }, 'new', SCHENGEN_LIMIT)).toThrow(
      RangeError,
    );
  });

  it('updates one of more than 20 limits', () => {
    const { stayLimits } = saveLimit({ stayLimits: createLimitsById(21) }, 'limit-0', {
      ...SCHENGEN_LIMIT,
      name: 'Europe',
    });

    expect(stayLimits['limit-0'].name).toBe('Europe');
  });

  it('keeps the stored exclusions', () => {
    const stayLimits = { schengen: { ...SCHENGEN_LIMIT, excludedTripIds: [LISBON_TRIP.id] } };

    expect(saveLimit({ stayLimits }, 'schengen', SCHENGEN_LIMIT)).toEqual({ stayLimits });
  });
});

describe('setTripExclusion', () => {
  it('does not recreate a deleted limit', () => {
    const exclusion = { tripId: LISBON_TRIP.id, isExcluded: true };

    expect(setTripExclusion({ stayLimits: {} }, 'schengen', exclusion)).toEqual({ stayLimits: {} });
  });
});

describe('findLimit', () => {
  it('ignores an inherited key', () => {
    expect(findLimit({ stayLimits: {} }, 'constructor')).toBeUndefined();
  });
});
