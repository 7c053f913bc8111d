import { render } from '@testing-library/react-native';
import { noop } from 'es-toolkit';
import { Dimensions, Pressable, ScrollView, Text, View } from 'react-native';

import { computeStableLayout } from './computeLayout';
import { listLayoutViolations } from './layoutViolations';
import { PHONES } from './phones';

const [{ insets, ...phoneSize }] = PHONES;

function SaveButton({ style }) {
  return (
    <Pressable role="button" onPress={noop} style={[{ minHeight: 44 }, style]}>
      <Text style={{ fontSize: 20 }}>Save</Text>
    </Pressable>
  );
}

async function listViolations(content, fontScale = 1) {
  Dimensions.set({ window: { ...phoneSize, fontScale } });
  render(<View style={{ flex: 1, paddingTop: insets.top }}>{content}</View>);
  return listLayoutViolations(await computeStableLayout(), insets);
}

function matchViolation(viewType, violation) {
  return expect.stringMatching(new RegExp(`^${viewType} "Save" .* is ${violation}$`));
}

it.each([
  ['collapsed', { width: 30 }],
  ['collapsed', { minHeight: 0 }],
  ['overgrown', { flex: 1 }],
  ['off-screen', { width: 340 }],
  ['off-screen', { marginTop: 530 }],
  ['off-screen', { marginTop: -insets.top }],
  ['off-screen', { transform: [{ translateX: 20 }] }],
])('reports a button as %s with the style %j', async (violation, style) => {
  const violations = await listViolations(<SaveButton style={style} />);

  expect(violations).toContainEqual(matchViolation('button', violation));
});

it('accepts a button that can be scrolled into view', async () => {
  const violations = await listViolations(
    <ScrollView>
      <SaveButton style={{ marginTop: 1000 }} />
    </ScrollView>,
  );

  expect(violations).toEqual([]);
});

it('reports a button whose flexGrow expands its content-sized wrapper', async () => {
  const violations = await listViolations(
    <View style={{ alignSelf: 'center' }}>
      <SaveButton style={{ flexGrow: 1 }} />
    </View>,
  );

  expect(violations).toEqual([matchViolation('button', 'overgrown')]);
});

it('reports a content-sized card that its scroll view expands', async () => {
  const violations = await listViolations(
    <View style={{ alignSelf: 'center', backgroundColor: 'white' }}>
      <ScrollView>
        <SaveButton />
      </ScrollView>
    </View>,
  );

  expect(violations).toEqual([matchViolation('View', 'overgrown')]);
});

it.each([
  [1, []],
  [2, [matchViolation('Text', 'collapsed')]],
])('compares a fixed height with text at font scale %d', async (fontScale, expected) => {
  expect(await listViolations(<SaveButton style={{ height: 44 }} />, fontScale)).toEqual(expected);
});
