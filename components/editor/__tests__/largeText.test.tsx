import { screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { renderApp } from '@/tests/support/renderApp';

function openEditor(fontScale) {
  Dimensions.set({ window: { width: 320, height: 568, scale: 2, fontScale } });
  return renderApp({ initialUrl: '/new-trip' });
}

describe.each(['Cancel', 'Save'])('%s', (name) => {
  it('shows its text at the default text size', async () => {
    await openEditor(1);

    expect(screen.getByRole('button', { name })).toHaveTextContent(name);
  });

  it('shows no text at 200% text size, so that the heading fits', async () => {
    await openEditor(2);

    expect(screen.getByRole('button', { name })).not.toHaveTextContent(name);
  });
});
