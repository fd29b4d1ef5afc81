import { randomUUID } from 'node:crypto';

import { sql } from 'kysely';
import { describe, expect, it, onTestFinished } from 'vitest';

import {
  executeSql,
  fetchContent,
  listIds,
  waitUntilCurrent,
} from '../../test/content-requests.ts';
import { getGuideSql, readGuide } from '../../test/guide-sql.ts';
import { createTemporaryDatabase, executeAsAdministrator } from '../../test/temporary-database.ts';
import { buildTestApp } from '../../test/test-app.ts';
import { importContent } from '../content/import-content.ts';
import { createDatabase } from './database.ts';

const ROLE_SQL = getGuideSql(await readGuide('operations.md'), 'Database roles');
const INSERT_COURSE_SQL = `insert into courses (academic_year, code, title) values (2026, 'A', '題名')`;

/** Runs the guide's SQL. Roles belong to the whole cluster, so their names get a random prefix. */
async function createRoleConnections() {
  const owner = await createTemporaryDatabase();
  const prefix = `campus_test_${randomUUID().replaceAll('-', '')}_`;
  onTestFinished(async () => {
    await owner.drop();
    await executeAsAdministrator(sql.raw(`drop role if exists ${prefix}api, ${prefix}maintainer`));
  });
  await executeSql(owner.database, ROLE_SQL.replaceAll('campus_', prefix));

  async function connectAs(roleName: string) {
    const url = new URL(owner.databaseUrl);
    url.username = prefix + roleName;
    url.password = randomUUID();
    await executeSql(owner.database, `alter role ${url.username} password '${url.password}'`);
    const database = createDatabase(url.href);
    onTestFinished(() => database.destroy());
    return { database, databaseUrl: url.href };
  }

  return { owner, api: await connectAs('api'), maintainer: await connectAs('maintainer') };
}

describe('the API role', () => {
  it.each(['/health', '/quests', '/calendar?academic_year=2026', '/bus/schedule'])(
    'serves %s',
    async (path) => {
      const { owner, api } = await createRoleConnections();
      await importContent(owner.database);
      const app = await buildTestApp(api);
      expect((await app.inject(path)).statusCode).toBe(200);
    },
  );

  it('cannot write', async () => {
    const { api } = await createRoleConnections();
    await expect(executeSql(api.database, INSERT_COURSE_SQL)).rejects.toThrow('permission denied');
  });
});

describe('the maintainer role', () => {
  it('publishes a change that the API role serves incrementally', async () => {
    const { api, maintainer } = await createRoleConnections();
    const app = await buildTestApp(api);
    const { cursor } = await fetchContent(app, '/courses?academic_year=2026');

    await executeSql(maintainer.database, INSERT_COURSE_SQL);
    await waitUntilCurrent(app, maintainer.database);

    const changes = await fetchContent(app, '/courses?academic_year=2026', cursor);
    expect(listIds(changes)).toEqual(['2026:A']);
  });

  it('changes the realtime URL of a bus feed', async () => {
    const { owner, maintainer } = await createRoleConnections();
    await importContent(owner.database);
    const rows = await maintainer.database
      .updateTable('bus_feeds')
      .set({ alerts_url: 'https://operator.example/alerts.pb' })
      .returning('id')
      .execute();
    expect(rows).toEqual([{ id: 'campus-loop' }]);
  });

  it('cannot edit the revision history', async () => {
    const { maintainer } = await createRoleConnections();
    const deletion = executeSql(maintainer.database, 'delete from content_changes');
    await expect(deletion).rejects.toThrow('permission denied');
  });
});
