import { buildAssignment, buildRegistration } from '@campus/domain/test/builders';
import { screen, waitFor, within } from '@testing-library/react-native';
import { strFromU8, strToU8 } from 'fflate';

import { rewriteBackup } from '../../../test/backup-builder';
import { createBackupBytes, seedRecords } from '../../../test/backup-helpers';
import { createHeadlessServices } from '../../../test/headless-services';
import { renderApp } from '../../../test/render-app';
import type { PersonalData } from '../../../test/seed';
import { SAMPLE_RECORDS } from '../../../test/student-records';
import { listAssignments } from '../../data/assignments/assignments';

const OLD_DATA = { assignments: [buildAssignment({ id: 'old', title: 'Old report' })] };
let backup: Uint8Array;

beforeAll(async () => {
  const services = createHeadlessServices();
  backup = await createBackupBytes(services, await seedRecords(services, SAMPLE_RECORDS));
});

async function openBackupScreen(data: PersonalData = {}) {
  const { services, context, user } = await renderApp({ path: '/backup', ...data });

  async function pressButton(name: string) {
    await user.press(await screen.findByRole('button', { name }));
  }
  async function chooseFile(bytes: Uint8Array) {
    services.files.queuePickedFile('backup.zip', bytes);
    await pressButton('Restore from a backup');
  }
  async function listTitles() {
    return (await listAssignments(context.personalDatabase)).map(({ title }) => title);
  }
  return { services, user, pressButton, chooseFile, listTitles };
}

it('shares a backup', async () => {
  const { services, pressButton } = await openBackupScreen(OLD_DATA);

  await pressButton('Save a backup');

  await waitFor(() =>
    expect(services.files.sharedFiles).toMatchObject([{ name: 'tsukuba-backup-2027-01-26.zip' }]),
  );
});

it('shares the classes and deadlines as a calendar file', async () => {
  const data = { ...OLD_DATA, registrations: [buildRegistration()] };
  const { services, pressButton } = await openBackupScreen(data);

  await pressButton('Export calendar');

  await waitFor(() => expect(services.files.sharedFiles).toHaveLength(1));
  const text = services.files.sharedFiles.map(({ bytes }) => strFromU8(bytes)).join('');
  expect([...new Set(text.match(/^SUMMARY:.*/gm))]).toEqual([
    'SUMMARY:Information Theory',
    'SUMMARY:Due: Old report',
  ]);
});

it('says that an empty term has nothing to export', async () => {
  await openBackupScreen();

  expect(await screen.findByText('Nothing to export yet')).toBeOnTheScreen();
});

it('offers the export for the year when only another term has entries', async () => {
  const assignments = [buildAssignment({ dueAt: Date.parse('2026-06-01T12:00:00+09:00') })];
  const { user } = await openBackupScreen({ assignments });

  await user.press(await screen.findByRole('radio', { name: 'AY 2026' }));

  expect(await screen.findByRole('button', { name: 'Export calendar' })).toBeOnTheScreen();
});

it('shows when the backup was saved before it replaces anything', async () => {
  const { chooseFile, listTitles } = await openBackupScreen(OLD_DATA);

  await chooseFile(backup);

  expect(await screen.findByText('Saved Jan 26, 2027 at 9:52')).toBeOnTheScreen();
  expect(await listTitles()).toEqual(['Old report']);
});

it('counts the data that a restore would replace', async () => {
  const { chooseFile } = await openBackupScreen(OLD_DATA);

  await chooseFile(backup);

  const sheet = within(await screen.findByTestId('sheet'));
  expect(sheet.getByText('On this phone now (will be replaced)')).toBeOnTheScreen();
  expect(
    sheet
      .getAllByText(/^\d+$/)
      .slice(-4)
      .map(({ children }) => children.join('')),
  ).toEqual(['0', '0', '1', '0']);
});

it('stays open while a restore runs', async () => {
  const { services, chooseFile, pressButton } = await openBackupScreen(OLD_DATA);
  services.photos.writePhoto = () => new Promise(() => {});
  await chooseFile(backup);
  await pressButton('Restore');
  await screen.findByText('Restoring…');

  await pressButton('Back');

  expect(await screen.findByText('Wait until the restore finishes')).toBeOnTheScreen();
  expect(screen.getByText('Restoring…')).toBeOnTheScreen();
});

it('changes nothing when the student cancels', async () => {
  const { chooseFile, pressButton, listTitles } = await openBackupScreen(OLD_DATA);
  await chooseFile(backup);

  await pressButton('Cancel');

  await waitFor(() => expect(screen.queryByText('Restore this backup?')).toBeNull());
  expect(await listTitles()).toEqual(['Old report']);
});

it('restores on a new phone and offers to link manaba again', async () => {
  const { chooseFile, pressButton, listTitles } = await openBackupScreen();
  await chooseFile(backup);

  await pressButton('Restore');

  expect(await screen.findByText('Link manaba again')).toBeOnTheScreen();
  expect(await listTitles()).toEqual(['Report 4', 'Report 5', '小テスト']);
});

it('reports a full disk and keeps the data', async () => {
  const { services, chooseFile, pressButton, listTitles } = await openBackupScreen(OLD_DATA);
  services.photos.writePhoto = () => Promise.reject(new Error('No space left on device.'));
  await chooseFile(backup);

  await pressButton('Restore');

  expect(await screen.findByText(/Couldn’t restore/)).toBeOnTheScreen();
  expect(await listTitles()).toEqual(['Old report']);
});

it.each([
  ['This backup is damaged', () => backup.slice(0, 1000)],
  ['This file isn’t a backup', () => strToU8('GB40601')],
  [
    'This backup is from a newer version',
    () => rewriteBackup(backup, { 'tsukuba-backup.json': '{"version":999,"createdAt":0}' }),
  ],
])('shows "%s" and keeps the data', async (message, buildFile) => {
  const { chooseFile, listTitles } = await openBackupScreen(OLD_DATA);

  await chooseFile(buildFile());

  expect(await screen.findByText(message)).toBeOnTheScreen();
  expect(await listTitles()).toEqual(['Old report']);
});
