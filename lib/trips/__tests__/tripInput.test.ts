import { createRelativeDates, createTestTrip } from '@/tests/support/trips';

import { tripInputSchema } from '../tripInput';

function parseInput(fields) {
  return tripInputSchema.safeParse(createTestTrip(fields));
}

describe('tripInputSchema', () => {
  it.each([
    ['a flag emoji', { emoji: '🇦🇷' }],
    ['a joined emoji', { emoji: '👨‍👩‍👧‍👦' }],
    ['a title of 60 emoji', { title: '🌸'.repeat(60) }],
    ['a duration of 3650 days', createRelativeDates(1, 3650)],
  ])('accepts %s unchanged', (_, fields) => {
    expect(parseInput(fields).data).toMatchObject(fields);
  });

  it.each([
    ['Give your trip a title', { title: '   ' }],
    ['Use 60 characters or fewer', { title: 'a'.repeat(61) }],
    ['Use 80 characters or fewer', { location: 'a'.repeat(81) }],
    ['Use 2,000 characters or fewer', { notes: 'a'.repeat(2001) }],
    ['Use 120 characters or fewer', { highlights: ['a'.repeat(121)] }],
    ['Keep to 20 highlights or fewer', { highlights: Array(21).fill('a') }],
    ['Choose a country', { countryCode: '' }],
    ['Choose one emoji', { emoji: 'ab' }],
    ['Choose one emoji', { emoji: '🌸🍋' }],
    ['Choose a valid date', { startDate: '2027-02-29', endDate: '2027-03-01' }],
    ['End date must be on or after start date', createRelativeDates(1, 0)],
    ['A trip can last at most 3,650 days', createRelativeDates(1, 3651)],
    ['Latitude must be between −90 and 90', { lat: 91, lng: 0 }],
    ['A pin needs both a latitude and a longitude', { lat: 10 }],
  ])('reports only "%s"', (expectedMessage, fields) => {
    const messages = parseInput(fields).error.issues.map((issue) => issue.message);

    expect(messages).toEqual([expectedMessage]);
  });

  it('trims text', () => {
    expect(parseInput({ title: ' Kyoto\n' }).data.title).toBe('Kyoto');
  });

  it('drops empty highlights', () => {
    expect(parseInput({ highlights: ['', 'Nara', ' '] }).data.highlights).toEqual(['Nara']);
  });

  it('replaces lone surrogates and keeps pairs', () => {
    expect(parseInput({ notes: 'a\uDC00🌸\uD83C' }).data.notes).toBe('a\uFFFD🌸\uFFFD');
  });
});
