import { range } from 'es-toolkit';

import { COUNTRIES } from '@/lib/countries/countries';
import { addDays, type CalendarDate } from '@/lib/dates/calendarDate';
import type { Trip } from '@/lib/trips/trip';

import { createTrip } from './createTrip';

const TITLE_ADJECTIVES = ['Spring', 'Summer', 'Winter', 'Family', 'Solo', 'Coastal', 'Long'];
const TITLE_NOUNS = ['weekend', 'road trip', 'conference', 'trek', 'holiday', 'reunion'];
const LOCATIONS = ['', 'Old Town', 'São Miguel', 'Harbour', 'Côte Sauvage', 'Lakeside', 'Tromsø'];
const EMOJIS = ['✈️', '🏖️', '🏔️', '🏙️', '💼', '🚆', '⛺'];
const SENTENCES = [
  'Book the night train before prices rise.',
  'The café by the market opens at seven.',
  'Pack walking boots and a rain jacket.',
  'Sunrise from the ridge.',
  'Ferry tickets are in the blue folder.',
  'Dinner with Zoë on the last night.',
];
const FUTURE_DAY_COUNT = 365;

/** Returns a deterministic generator of integers from 0 to `upperBound` - 1. */
export function createSeededRandom(seed: number): (upperBound: number) => number {
  let state = seed;
  return (upperBound) => {
    state = (Math.imul(state, 1_664_525) + 1_013_904_223) >>> 0;
    return Math.floor((state / 2 ** 32) * upperBound);
  };
}

export interface GenerationOptions {
  today: CalendarDate;
  seed?: number;
  pastYearCount?: number;
  minDurationDays?: number;
  maxDurationDays?: number;
}

/** Generates trips that start from `pastYearCount` years before `today` to one year after it. */
export function generateTrips(
  tripCount: number,
  {
    today,
    seed = 1,
    pastYearCount = 30,
    minDurationDays = 1,
    maxDurationDays = 21,
  }: GenerationOptions,
): Trip[] {
  const getRandomInteger = createSeededRandom(seed);
  const pickItem = <Item>(items: readonly Item[]): Item =>
    items[getRandomInteger(items.length)] as Item;
  const pickSentences = (): string[] => range(getRandomInteger(5)).map(() => pickItem(SENTENCES));

  return range(tripCount).map((index) => {
    const dayOffset = FUTURE_DAY_COUNT - getRandomInteger(pastYearCount * 365 + FUTURE_DAY_COUNT);
    const startDate = addDays(today, dayOffset);
    const durationDays = minDurationDays + getRandomInteger(maxDurationDays - minDurationDays + 1);
    return createTrip(index, {
      title: `${pickItem(TITLE_ADJECTIVES)} ${pickItem(TITLE_NOUNS)}`,
      countryCode: pickItem(COUNTRIES).code,
      location: pickItem(LOCATIONS),
      emoji: pickItem(EMOJIS),
      startDate,
      endDate: addDays(startDate, durationDays - 1),
      notes: pickSentences().join(' '),
      highlights: pickSentences(),
    });
  });
}
