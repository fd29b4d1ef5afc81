import { buildAssignment, buildEvent, buildRegistration } from '@campus/domain/test/builders';
import { sql } from 'kysely';

import { createHeadlessServices } from '../../test/headless-services';
import { seedLinkedContext } from '../../test/lms-seed';
import { seedContext } from '../../test/seed';
import { recordBusCheck } from '../data/quests/record-bus-check';
import { replaceImportedRooms } from '../data/registrations/imported-rooms';
import { clearAllData } from './clear-all-data';
import { refreshDerivedState } from './derived-state';

async function clearPopulatedApp() {
  const services = createHeadlessServices();
  await seedLinkedContext(services, []);
  await services.photos.pickPhoto('camera');
  const context = await seedContext(services, {
    registrations: [buildRegistration({ reminderOffsets: [5] })],
    events: [buildEvent({ photoPath: 'photos/picked-1.jpg' })],
    assignments: [buildAssignment({ reminderOffsets: [60] })],
  });
  await replaceImportedRooms(context, {
    academicYear: 2026,
    rooms: new Map([['GB40601', '3A202']]),
  });
  await recordBusCheck(context);
  await refreshDerivedState(context);
  await clearAllData(context);
  return { services, context };
}

it('empties every table of personal.db', async () => {
  const { personalDatabase } = (await clearPopulatedApp()).context;

  const tables = await sql`select name from sqlite_schema where type = 'table'`.execute(
    personalDatabase,
  );
  const rows = await Promise.all(
    tables.rows.map(({ name }) => personalDatabase.selectFrom(name).selectAll().execute()),
  );
  expect(rows.flat()).toEqual([]);
});

it('deletes the photos', async () => {
  expect((await clearPopulatedApp()).services.photos.files.size).toBe(0);
});

it('cancels the reminders', async () => {
  expect((await clearPopulatedApp()).services.notifications.listPending()).toEqual([]);
});

it('deletes the credentials', async () => {
  expect((await clearPopulatedApp()).services.secureStorage.items.size).toBe(0);
});

it('clears the widget', async () => {
  const { services } = await clearPopulatedApp();

  expect(JSON.stringify(services.widget.getSnapshot())).not.toMatch(
    /Information Theory|Band practice/,
  );
});

it('deletes the photos when the disk is too full to rebuild personal.db', async () => {
  const services = createHeadlessServices();
  await services.photos.pickPhoto('camera');
  const context = await seedContext(services);
  services.sql.setFault(({ statement }) =>
    statement === 'vacuum' ? new Error('database or disk is full') : null,
  );

  await expect(clearAllData(context)).rejects.toThrow('disk is full');

  expect(services.photos.files.size).toBe(0);
});
