import { expect } from '@playwright/test';

const MAX_TAB_COUNT = 80;

/** Presses Tab until `locator` has focus, and fails if it is not in the Tab order. */
export async function focusWithTab(locator) {
  for (let tabCount = 0; tabCount < MAX_TAB_COUNT; tabCount++) {
    if (await locator.evaluate((element) => element === document.activeElement)) break;
    await locator.page().keyboard.press('Tab');
  }
  await expect(locator).toBeFocused();
}

export async function activateWithKeyboard(locator, key = 'Enter') {
  await focusWithTab(locator);
  await locator.page().keyboard.press(key);
}
