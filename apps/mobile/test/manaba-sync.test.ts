import { SAMPLE_CREDENTIALS, type MockFault } from '../../../dev/mock-manaba/mock-state';
import { listAssignments } from '../src/data/assignments/assignments';
import { syncLms } from '../src/jobs/lms-sync/sync-lms';
import { unlinkLmsAccount } from '../src/jobs/lms-sync/unlink-account';
import { startLinkedManaba, type LinkedManaba } from './manaba-services';

let manaba: LinkedManaba;

beforeEach(async () => {
  manaba = await startLinkedManaba();
});

afterEach(() => manaba.mock.close());

function countPasswordPosts(): number {
  return manaba.mock.takeRequests().filter((request) => request.hasPassword).length;
}

async function dumpDatabases(): Promise<string> {
  const rows: unknown[] = [];
  for (const databaseName of ['personal.db', 'cache.db'] as const) {
    const { executeSql } = await manaba.services.sql.openDatabase(databaseName);
    const tables = await executeSql("select name from sqlite_schema where type = 'table'", []);
    for (const table of tables) {
      rows.push(await executeSql(`select * from "${Object(table).name}"`, []));
    }
  }
  return JSON.stringify(rows);
}

it('makes one request when the session is valid', async () => {
  await syncLms(manaba.context, 'open');
  expect(manaba.mock.takeRequests()).toHaveLength(1);
});

it('stores one row and presents one notification for two overlapping syncs', async () => {
  const { mock, context, services } = manaba;
  mock.applyCommand({ kind: 'add_assignment', now: services.clock.getNow() });

  await Promise.all([syncLms(context, 'open'), syncLms(context, 'manual')]);

  const assignments = await listAssignments(context.personalDatabase);
  expect(assignments.filter(({ title }) => title === '追加レポート1')).toHaveLength(1);
  expect(services.notifications.presented).toHaveLength(1);
});

it('posts a rejected password exactly once, whatever triggers follow', async () => {
  manaba.mock.applyCommand({ kind: 'change_password' });

  for (const trigger of ['open', 'open', 'manual', 'background'] as const) {
    manaba.services.clock.advanceMinutes(180);
    await syncLms(manaba.context, trigger);
  }

  expect(countPasswordPosts()).toBe(1);
});

it('posts a rejected password exactly once when a full disk prevents storing the rejection', async () => {
  manaba.mock.applyCommand({ kind: 'change_password' });
  manaba.services.sql.setFault(({ statement }) =>
    statement.includes('into "lmsLink"') ? new Error('database or disk is full') : null,
  );
  await expect(syncLms(manaba.context, 'open')).rejects.toThrow('database or disk is full');
  manaba.services.sql.setFault(null);

  await syncLms(manaba.context, 'open');

  expect(countPasswordPosts()).toBe(1);
});

it.each<MockFault>(['one_time_code', 'consent'])(
  'stops posting the password on open after the %s page',
  async (fault) => {
    manaba.mock.applyCommand({ kind: 'set_fault', fault });
    await syncLms(manaba.context, 'open');
    await syncLms(manaba.context, 'open');
    expect(countPasswordPosts()).toBe(1);
  },
);

it.each<MockFault>([
  'consent',
  'one_time_code',
  'unauthorized_status',
  'stale_request',
  'maintenance',
  'redirect_loop',
  'local_login_page',
  'third_origin_redirect',
  'truncated_list',
  'retired_page',
  'redirect_to_home',
  'oversized_page',
])('changes no assignment after the %s fault', async (fault) => {
  const { mock, context } = manaba;
  const assignmentsBefore = await listAssignments(context.personalDatabase);
  mock.applyCommand({ kind: 'submit_assignment' });
  mock.applyCommand({ kind: 'set_fault', fault });
  if (fault === 'unauthorized_status') mock.applyCommand({ kind: 'change_password' });

  await syncLms(context, 'manual');

  expect(assignmentsBefore).toHaveLength(4);
  expect(await listAssignments(context.personalDatabase)).toEqual(assignmentsBefore);
});

it('leaves the password in no database, log or outcome after a link, failed syncs and an unlink', async () => {
  const { mock, context, services } = manaba;
  const records: unknown[] = [await dumpDatabases()];

  mock.applyCommand({ kind: 'set_fault', fault: 'third_origin_redirect_after_password' });
  records.push(await syncLms(context, 'manual'), await dumpDatabases());
  mock.applyCommand({ kind: 'set_fault', fault: null });
  mock.applyCommand({ kind: 'change_password' });
  records.push(await syncLms(context, 'manual'), await dumpDatabases());
  await unlinkLmsAccount(context, { syncedAssignments: 'keep' });
  records.push(await dumpDatabases(), services.logger.messages, [...services.secureStorage.items]);

  const recordedText = JSON.stringify(records);
  expect(recordedText).toContain('course_3101_report_11');
  expect(recordedText).toContain('manaba sync failed with reason untrusted_origin.');
  expect(recordedText).not.toContain(SAMPLE_CREDENTIALS.password);
});
