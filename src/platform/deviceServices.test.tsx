import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { impactAsync } from 'expo-haptics';
import { getCalendars } from 'expo-localization';
import { shareAsync } from 'expo-sharing';

import { phoneFiles } from './files';
import { deviceHaptics } from './haptics';
import { readDeviceLocale } from './locale';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  impactAsync: jest.fn(),
}));
jest.mock('expo-localization', () => ({
  getLocales: () => [{ languageTag: 'de-DE', currencyCode: null, regionCode: 'DE' }],
  getCalendars: jest.fn(),
}));

test.each([
  [1, 0],
  [2, 1],
  [7, 6],
  [null, 1],
])("a phone's first weekday %s is day %d", (firstWeekday, weekStartsOn) => {
  getCalendars.mockReturnValue([{ firstWeekday }]);
  expect(readDeviceLocale()).toEqual({
    tag: 'de-DE',
    currencyCode: null,
    regionCode: 'DE',
    weekStartsOn,
  });
});

test('a haptic that rejects is caught', () => {
  const rejection = Promise.reject(new Error('No vibrator'));
  const caught = jest.spyOn(rejection, 'catch');
  impactAsync.mockReturnValue(rejection);
  deviceHaptics.saved();
  expect(caught).toHaveBeenCalled();
});

test('an export outlives its share sheet, any file can be picked, and erase clears both', async () => {
  await phoneFiles.share('antebook.json', ['old']);
  await phoneFiles.share('antebook.json', ['{"notes":', '"東京"}']);
  const exported = new File(shareAsync.mock.lastCall[0]);
  expect(await exported.text()).toBe('{"notes":"東京"}');

  const copy = new File(new Directory(Paths.cache, 'DocumentPicker'), 'picked.txt');
  getDocumentAsync.mockImplementation(async () => {
    copy.create({ intermediates: true });
    copy.write('{}');
    return { assets: [{ uri: copy.uri }] };
  });
  expect((await phoneFiles.pick()).size).toBe(2);
  expect(getDocumentAsync).toHaveBeenCalledWith(
    expect.objectContaining({ type: '*/*', copyToCacheDirectory: true }),
  );

  await phoneFiles.clearCache();
  expect([exported.exists, copy.exists]).toEqual([false, false]);
});
