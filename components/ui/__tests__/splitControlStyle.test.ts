import { splitControlStyle } from '../splitControlStyle';

it.each(['marginStart', 'insetInline', 'minWidth', 'zIndex'])('puts %s on the wrapper', (key) => {
  expect(splitControlStyle({ [key]: 8 })).toEqual({ wrapperStyle: { [key]: 8 }, contentStyle: {} });
});

it.each(['paddingStart', 'gap', 'minHeight', 'borderRadius'])('keeps %s on the content', (key) => {
  expect(splitControlStyle({ [key]: 8 })).toEqual({ wrapperStyle: {}, contentStyle: { [key]: 8 } });
});

it('fills a wrapper that has an aspect ratio', () => {
  expect(splitControlStyle({ aspectRatio: 1 }).contentStyle).toEqual({ flexGrow: 1 });
});
