import { splitLinks } from '../links';

function listLinks(text) {
  return splitLinks(text).flatMap(({ url }) => url ?? []);
}

it.each([
  ['Book at https://example.com/a?b=1&c=2#d today', ['https://example.com/a?b=1&c=2#d']],
  ['http://example.com, then https://example.org.', ['http://example.com', 'https://example.org']],
  ['(see https://example.com/map)', ['https://example.com/map']],
  ['https://example.com/Nara_(city)', ['https://example.com/Nara_(city)']],
  ['“https://example.com”', ['https://example.com']],
  ['予約はhttps://example.com/京都。現金のみ', ['https://example.com/京都']],
  ['Https://example.com', ['https://example.com']],
])('finds the links of "%s"', (text, expectedLinks) => {
  expect(listLinks(text)).toEqual(expectedLinks);
});

it.each([
  'javascript:alert(1)',
  'tel:+441234567890',
  'mailto:a@example.com',
  'file:///notes.txt',
  'ftp://example.com',
  'daybound://new-trip',
  'xhttps://example.com',
  'example.com',
  'https://',
  'https://...',
])('finds no link in "%s"', (text) => {
  expect(listLinks(text)).toEqual([]);
});

it('keeps all of the text', () => {
  const text = 'https://example.com.\n(Or https://example.org)';

  expect(
    splitLinks(text)
      .map((segment) => segment.text)
      .join(''),
  ).toBe(text);
});
