import { getButton } from './app';

/** Presses the button `buttonName` and answers the file picker that it opens. */
export async function chooseFile(page, buttonName, { name, text }) {
  const [fileChooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    getButton(page, buttonName).click(),
  ]);
  await fileChooser.setFiles({ name, mimeType: 'text/plain', buffer: Buffer.from(text) });
}
