import { createAllDayEvent, createTimedEvent, parseEvents } from '@/tests/support/ics';

const TRIP = createAllDayEvent('Peru', '20240301', '20240309');
const HOTEL = createAllDayEvent('Stay at Casa Azul', '20240301', '20240309', 'LOCATION:Lima');
const TOUR = createAllDayEvent('Guided trek', '20240303', '20240306');
const OUTBOUND_FLIGHT = createTimedEvent('LA2485 MAD to LIM', '20240301T090000', '20240301T160000');

describe('events within a trip', () => {
  it('give one trip for flights, hotels and tours', async () => {
    expect(await parseEvents(OUTBOUND_FLIGHT, HOTEL, TOUR, TRIP)).toMatchObject({
      candidates: [{ fields: { title: 'Peru' } }],
      omittedEventCount: 3,
    });
  });

  it.each(['20240229', '20240309'])('include a flight on the adjacent day %s', async (date) => {
    const flight = createTimedEvent('Flight to Madrid', `${date}T010000`, `${date}T090000`);

    expect((await parseEvents(TRIP, flight)).candidates).toHaveLength(1);
  });

  it('are listed unselected if they are in another country', async () => {
    const stay = createAllDayEvent('Bolivia', '20240305', '20240308');

    expect(await parseEvents(TRIP, stay)).toMatchObject({
      trips: [{ countryCode: 'PE' }],
      candidates: [{ issues: [] }, { issues: [{ message: 'During a trip to another country' }] }],
    });
  });
});

describe('a separate trip', () => {
  it('remains within an event that has no country', async () => {
    const leave = createAllDayEvent('Annual leave', '20240228', '20240312');

    expect((await parseEvents(leave, HOTEL)).trips).toMatchObject([{ countryCode: 'PE' }]);
  });

  it('remains within an event that needs confirmation', async () => {
    const otherPersonsTrip = createAllDayEvent('Tom in Peru', '20240228', '20240312');

    expect((await parseEvents(otherPersonsTrip, HOTEL)).trips).toMatchObject([
      { location: 'Lima' },
    ]);
  });

  it('remains within an event of over 90 days', async () => {
    const term = createAllDayEvent('Teaching', '20240101', '20240701', 'LOCATION:Cusco');

    expect((await parseEvents(term, HOTEL)).trips).toHaveLength(2);
  });

  it('can start on the day that another ends', async () => {
    const nextTrip = createAllDayEvent('Chile', '20240308', '20240312');

    expect((await parseEvents(TRIP, nextTrip)).trips).toHaveLength(2);
  });
});
