import { fireEvent, screen } from '@testing-library/react-native';

import { typeText } from '@/tests/support/actions';
import { pressKey, recordInputFocus } from '@/tests/support/keyboard';
import { renderApp } from '@/tests/support/renderApp';

beforeEach(() => renderApp({ initialUrl: '/new-trip' }));

describe('Escape with unsaved changes', () => {
  beforeEach(async () => {
    fireEvent(screen.getByLabelText('Title'), 'focus');
    await typeText('Title', 'Lisbon');
    await pressKey('Escape');
  });

  it('asks before discarding', () => {
    expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
  });

  it('keeps the text when a second Escape closes the prompt', async () => {
    await pressKey('Escape');

    expect(screen.queryByText('Discard changes?')).toBeNull();
    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Lisbon');
  });

  it('returns focus to the input when the prompt closes', async () => {
    const focusedInputs = recordInputFocus();

    await pressKey('Escape');

    expect(focusedInputs).toEqual(['Title']);
  });
});

describe('a tab character in Notes', () => {
  async function typeTab() {
    await typeText('Notes', 'Pack');
    fireEvent(screen.getByLabelText('Notes'), 'keyPress', { nativeEvent: { key: 'Tab' } });
    await typeText('Notes', 'Pack\t');
  }

  it('moves focus to the first highlight when typed', async () => {
    const focusedInputs = recordInputFocus();

    await typeTab();

    expect(focusedInputs).toEqual(['Highlight 1']);
  });

  it('is not inserted when typed', async () => {
    await typeTab();

    expect(screen.getByLabelText('Notes').props.value).toBe('Pack');
  });

  it('is kept when pasted', async () => {
    await typeText('Notes', 'Monday\tPorto');

    expect(screen.getByLabelText('Notes').props.value).toBe('Monday\tPorto');
  });
});
