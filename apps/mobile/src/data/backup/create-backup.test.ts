import { DEFAULT_SETTINGS } from '@campus/domain/settings';
import { buildEvent } from '@campus/domain/test/builders';
import { strFromU8, unzipSync } from 'fflate';
import { sql } from 'kysely';

import {
  createBackupBytes,
  ignoreProgress,
  readValidBackup,
  seedRecords,
} from '../../../test/backup-helpers';
import { FAKE_LMS_CREDENTIALS } from '../../../test/fakes/fake-lms-source';
import { createHeadlessServices } from '../../../test/headless-services';
import { seedLinkedContext } from '../../../test/lms-seed';
import { seedContext } from '../../../test/seed';
import { SAMPLE_RECORDS } from '../../../test/student-records';
import { shareBackup } from './create-backup';

it('shares a ZIP file that is named after the date', async () => {
  const services = createHeadlessServices();

  await shareBackup(await seedContext(services), ignoreProgress);

  expect(services.files.sharedFiles).toMatchObject([
    { name: 'tsukuba-backup-2027-01-26.zip', mimeType: 'application/zip' },
  ]);
});

it('holds every table and column of personal.db except lmsLink', async () => {
  const services = createHeadlessServices();
  const context = await seedRecords(services, SAMPLE_RECORDS);
  const { rows: storedColumns } = await sql<{ name: string }>`
    select tables.name || '.' || columns.name as name
    from sqlite_schema as tables, pragma_table_info(tables.name) as columns
    where tables.type = 'table' and tables.name != 'lmsLink'
  `.execute(context.personalDatabase);

  const { tables } = await readValidBackup(await createBackupBytes(services, context));

  const backupColumns = Object.entries(tables).flatMap(([tableName, rows]) =>
    Object.keys(rows[0] ?? {}).map((columnName) => `${tableName}.${columnName}`),
  );
  expect(backupColumns.sort()).toEqual(storedColumns.map(({ name }) => name).sort());
});

it('holds every setting', async () => {
  const services = createHeadlessServices();
  const context = await seedContext(services, { settings: DEFAULT_SETTINGS });

  const { tables } = await readValidBackup(await createBackupBytes(services, context));

  expect(tables.settings.map(({ key }) => key).sort()).toEqual(
    Object.keys(DEFAULT_SETTINGS).sort(),
  );
});

it.each([FAKE_LMS_CREDENTIALS.password, FAKE_LMS_CREDENTIALS.userId, 'lmsLink'])(
  'omits %s of a linked account',
  async (text) => {
    const services = createHeadlessServices();
    const context = await seedLinkedContext(services, []);

    const bytes = await createBackupBytes(services, context);

    expect(strFromU8(bytes, true)).not.toContain(text);
  },
);

it('omits a photo that no event refers to', async () => {
  const services = createHeadlessServices();
  await services.photos.writePhoto('photos/unused.jpg', Uint8Array.of(1));

  const bytes = await createBackupBytes(services, await seedContext(services));

  expect(Object.keys(unzipSync(bytes))).not.toContain('photos/unused.jpg');
});

it('saves an event without its photo when the photo file is lost', async () => {
  const services = createHeadlessServices();
  const events = [buildEvent({ photoPath: 'photos/lost.jpg' })];
  const context = await seedContext(services, { events });

  const { tables } = await readValidBackup(await createBackupBytes(services, context));

  expect(tables.events).toMatchObject([{ id: 'event-1', photoPath: null }]);
});

it('refuses to write a backup that is too large to restore', async () => {
  const services = createHeadlessServices();
  await services.photos.writePhoto('photos/large.jpg', new Uint8Array(200_000_000));
  const events = [buildEvent({ photoPath: 'photos/large.jpg' })];

  const result = await shareBackup(await seedContext(services, { events }), ignoreProgress);

  expect([result, services.files.sharedFiles]).toEqual([{ kind: 'too_large' }, []]);
});

it('fails on a stored row that a restore would reject', async () => {
  const events = [buildEvent({ startTime: '25:00' })];
  const context = await seedContext(createHeadlessServices(), { events });

  await expect(shareBackup(context, ignoreProgress)).rejects.toThrow(
    'Table events: invalid startTime.',
  );
});
