import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { phoneFiles } from './phone-files';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const CALENDAR_FILE = {
  name: 'timetable.ics',
  mimeType: 'text/calendar',
  bytes: new Uint8Array([66]),
};

it("returns the picked file's name and size", async () => {
  const file = new File(Paths.cache, 'courses.csv');
  file.writeSync('GB40601');
  jest.spyOn(File, 'pickFileAsync').mockResolvedValue({ canceled: false, result: file });

  expect(await phoneFiles.pickFile()).toMatchObject({ name: 'courses.csv', sizeBytes: 7 });
});

it('returns null when the picker is canceled', async () => {
  jest.spyOn(File, 'pickFileAsync').mockResolvedValue({ canceled: true, result: null });

  expect(await phoneFiles.pickFile()).toBeNull();
});

it('shares a file that holds the bytes', async () => {
  await phoneFiles.shareFile(CALENDAR_FILE);

  const [uri = ''] = jest.mocked(shareAsync).mock.lastCall ?? [];

  expect(new File(uri).textSync()).toBe('B');
});

it('deletes the previous export', async () => {
  await phoneFiles.shareFile({ ...CALENDAR_FILE, name: 'backup.zip' });

  await phoneFiles.shareFile(CALENDAR_FILE);

  expect(new Directory(Paths.cache, 'exports').list().map(({ name }) => name)).toEqual([
    'timetable.ics',
  ]);
});
