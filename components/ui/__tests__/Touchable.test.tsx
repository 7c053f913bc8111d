import { screen } from '@testing-library/react-native';

import { renderApp } from '@/tests/support/renderApp';

beforeEach(() => renderApp());

it('sets no flexGrow on a control whose content sets its height', () => {
  const button = screen.getByRole('button', { name: 'Add your first trip' });

  expect(button).not.toHaveStyle({ flexGrow: 1 });
});

it('fills a wrapper that has a height', () => {
  expect(screen.getByRole('button', { name: 'Add trip' })).toHaveStyle({ flexGrow: 1 });
});

it('fills a wrapper that has flex', () => {
  expect(screen.getByRole('tab', { name: 'Map' })).toHaveStyle({ flexGrow: 1 });
});
