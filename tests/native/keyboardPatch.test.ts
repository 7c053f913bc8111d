import { globSync, readFileSync } from 'node:fs';

// Objective-C cannot run in Jest, so these tests inspect the patched sources that Xcode compiles.
const SOURCE_DIRECTORY = 'node_modules/react-native-external-keyboard/ios';

function listMatchingFiles(pattern) {
  return globSync(`${SOURCE_DIRECTORY}/**/*.mm`).filter((filePath) =>
    pattern.test(readFileSync(filePath, 'utf8')),
  );
}

it('retains the old props in every view that reads them', () => {
  const readerPaths = listMatchingFiles(/&oldViewProps =/);

  expect(readerPaths).not.toEqual([]);
  expect(
    listMatchingFiles(
      /auto retainedProps = _props;\s+const auto &oldViewProps =[^;]+\(retainedProps\);/,
    ),
  ).toEqual(readerPaths);
});

it('makes the content of a focusable view transparent to Tab', () => {
  expect(
    listMatchingFiles(/\(BOOL\)isTransparentFocusItem[^}]+ancestor\.canBecomeFocused/),
  ).toEqual([`${SOURCE_DIRECTORY}/Extensions/RCTViewComponentView+RNCEKVExternalKeyboard.mm`]);
});
