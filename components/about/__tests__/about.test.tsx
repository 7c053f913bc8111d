import { screen } from '@testing-library/react-native';

import { pressButton } from '@/tests/support/actions';
import { renderApp } from '@/tests/support/renderApp';

jest.mock('expo-constants', () => ({
  ...jest.requireActual('expo-constants'),
  __esModule: true,
  default: { expoConfig: { scheme: 'daybound', version: '4.5.6' } },
}));

it('shows the version from the app config', async () => {
  await renderApp({ initialUrl: '/settings' });

  expect(screen.getByText('4.5.6')).toBeOnTheScreen();
});

it('opens Privacy from Settings', async () => {
  await renderApp({ initialUrl: '/settings' });

  await pressButton(/^Privacy/);

  expect(screen.getByText(/^Google serves the map tiles/)).toBeOnTheScreen();
});

it.each([
  ['Open Database License 1.0', /^Open Data Commons Open Database License/],
  ['BSD 3-Clause License', /^Redistribution and use in source and binary forms/],
  ['Creative Commons Attribution 4.0', /^Creative Commons Corporation/],
  ['Mozilla Public License 2.0', /^Mozilla Public License Version 2.0/],
  ['SIL Open Font License 1.1', /^THE FONT SOFTWARE IS PROVIDED/],
  ['MIT License', /^Permission is hereby granted/],
])('shows the text of the %s without placeholders', async (licenseName, expectedText) => {
  await renderApp({ initialUrl: '/settings' });
  await pressButton(/^Credits/);

  await pressButton(licenseName);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
  expect(screen.queryByText(/<year>/)).toBeNull();
});
