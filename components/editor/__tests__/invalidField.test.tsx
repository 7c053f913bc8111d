import { AccessibilityInfo, ScrollView, View } from 'react-native';

import { chooseDate, pressButton, typeText } from '@/tests/support/actions';
import { openNewTripEditor, openTripEditor } from '@/tests/support/editor';
import { recordInputFocus } from '@/tests/support/keyboard';
import { createStop } from '@/tests/support/tripsWithStops';

function getFocusedControlLabel() {
  const [control] = jest.mocked(AccessibilityInfo.sendAccessibilityEvent).mock.lastCall;
  return control.props.accessibilityLabel;
}

describe('a refused Save', () => {
  it.each([
    ['Title', '\u200B'],
    ['Notes', 'x'.repeat(2001)],
    ['Highlight 18', 'x'.repeat(121)],
  ])('focuses an invalid %s', async (label, text) => {
    await openTripEditor({ highlights: Array(19).fill('Nara') });
    await typeText(label, text);
    const focusedLabels = recordInputFocus();

    await pressButton('Save');

    expect(focusedLabels.at(-1)).toBe(label);
  });

  it('focuses a missing country', async () => {
    await openNewTripEditor();
    await typeText('Title', 'Sakura');

    await pressButton('Save');

    expect(getFocusedControlLabel()).toBe('Country: not chosen');
  });

  it('focuses the first of several invalid fields', async () => {
    await openTripEditor();
    await typeText('Notes', 'x'.repeat(2001));
    await chooseDate('End date', '2020-01-01');

    await pressButton('Save');

    expect(getFocusedControlLabel()).toBe('End date: 1 Jan 2020');
  });

  it('focuses an invalid stop', async () => {
    await openTripEditor({
      startDate: '2027-04-02',
      endDate: '2027-04-11',
      additionalStops: [createStop('KR', '', '2027-04-08')],
    });
    await chooseDate('End date', '2027-04-05');

    await pressButton('Save');

    expect(getFocusedControlLabel()).toMatch(/^Stop: South Korea/);
  });

  it('scrolls to just above the invalid field', async () => {
    await openNewTripEditor();
    View.prototype.measureLayout.mockImplementationOnce((_parent, onSuccess) => onSuccess(0, 900));

    await pressButton('Save');

    expect(ScrollView.prototype.scrollTo).toHaveBeenLastCalledWith({ y: 852, animated: false });
  });
});
