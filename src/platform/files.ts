import { type DocumentPickerAsset, getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import { MINUTE_MS } from '@/time/duration';

import { expo as appConfig } from '../../app.json';

import type { Files } from './services';

const JSON_TYPE = 'application/json';
const EXPORT_FOLDER = 'exports';
const PICKER_FOLDER = 'DocumentPicker';
// iOS makes a copy of its own before the picker does, in tmp beside Library/Caches.
const IOS_PICKER_FOLDER = `../../tmp/${appConfig.ios.bundleIdentifier}-Inbox`;

async function pickAsset(): Promise<DocumentPickerAsset | undefined> {
  // Asking for JSON alone greys out good backups on Android.
  const { assets } = await getDocumentAsync({
    type: '*/*',
    copyToCacheDirectory: true,
    base64: false,
  });
  return assets?.[0];
}

function deleteCacheFolder(name: string): void {
  const folder = new Directory(Paths.cache, name);
  if (folder.exists) folder.delete();
}

export const phoneFiles: Files = {
  async pick() {
    deleteCacheFolder(PICKER_FOLDER);
    const asset = await pickAsset();
    return asset ? new File(asset.uri) : null;
  },
  async share(name, textParts) {
    // The receiving app may read the file long after the sheet closes, so it stays until now.
    deleteCacheFolder(EXPORT_FOLDER);
    const file = new File(Paths.cache, EXPORT_FOLDER, name);
    file.create({ intermediates: true, overwrite: true });
    // In one call, because appending on a full disk raises an exception that iOS cannot catch.
    file.write(textParts.join(''));
    await shareAsync(file.uri, { mimeType: JSON_TYPE, UTI: 'public.json' });
    return file.size;
  },
  async clearCache() {
    deleteCacheFolder(EXPORT_FOLDER);
    deleteCacheFolder(PICKER_FOLDER);
    if (Platform.OS === 'ios') deleteCacheFolder(IOS_PICKER_FOLDER);
  },
};

export const browserFiles: Files = {
  async pick() {
    const asset = await pickAsset();
    const file = asset?.file;
    if (!file) return null;
    URL.revokeObjectURL(asset.uri);
    return { size: file.size, bytes: async () => new Uint8Array(await file.arrayBuffer()) };
  },
  async share(name, textParts) {
    const file = new Blob([...textParts], { type: JSON_TYPE });
    const link = document.createElement('a');
    link.download = name;
    link.href = URL.createObjectURL(file);
    link.click();
    setTimeout(() => URL.revokeObjectURL(link.href), MINUTE_MS);
    return file.size;
  },
  // A browser hands files over without keeping a copy.
  clearCache: async () => undefined,
};
