import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import { pickTextFile } from '@/lib/files/pickTextFile';

import { fileService } from '../fileService';

// expo-file-system runs on the in-memory native module that it ships for Jest.
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

function selectFile(content) {
  const file = new File(Paths.document, 'picked.json');
  file.write(content);
  getDocumentAsync.mockResolvedValue({
    canceled: false,
    assets: [{ uri: file.uri, name: 'trips.json', size: file.size }],
  });
  return file;
}

async function shareText(text) {
  await fileService.shareTextFile({ name: 'trips.json', mimeType: 'application/json', text });
  return new File(shareAsync.mock.lastCall[0]);
}

describe('picking a file', () => {
  it('resolves to null on cancellation', async () => {
    getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

    expect(await fileService.pickFile()).toBeNull();
  });

  it('returns its name and text', async () => {
    selectFile('\uFEFFTromsø 🌌');

    expect(await pickTextFile(fileService)).toMatchObject({
      fileName: 'trips.json',
      text: 'Tromsø 🌌',
    });
  });

  it('refuses invalid UTF-8 with the TextDecoder that Expo installs', async () => {
    selectFile(Uint8Array.of(0x54, 0xf8, 0x41));

    expect(TextDecoder).toBe(jest.requireActual('expo/src/winter/TextDecoder').TextDecoder);
    expect((await pickTextFile(fileService)).reason).toBe('notUtf8');
  });

  it('deletes the copy on iOS and keeps the original on Android', async () => {
    const file = selectFile('text');

    await pickTextFile(fileService);

    expect(file.exists).toBe(Platform.OS === 'android');
  });
});

describe('sharing a file', () => {
  it('replaces an earlier export of the same name', async () => {
    await shareText('An earlier, longer export');

    const file = await shareText('Tromsø');

    expect(await file.text()).toBe('Tromsø');
  });

  it('hands a file in the cache directory to the share sheet', async () => {
    await shareText('text');

    expect(shareAsync).toHaveBeenLastCalledWith(`${Paths.cache.uri}exports/trips.json`, {
      mimeType: 'application/json',
    });
  });
});

describe('deleteExportedFiles', () => {
  it('deletes every export by default', async () => {
    const file = await shareText('text');

    await fileService.deleteExportedFiles();

    expect(file.exists).toBe(false);
  });

  it('keeps an export that is not older than writtenBefore', async () => {
    const file = await shareText('text');

    await fileService.deleteExportedFiles(file.info().modificationTime);

    expect(file.exists).toBe(true);
  });
});
