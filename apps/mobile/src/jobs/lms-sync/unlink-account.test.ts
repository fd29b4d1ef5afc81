import { buildAssignment } from '@campus/domain/test/builders';

import { buildLmsItem, seedLinkedContext } from '../../../test/lms-seed';
import { createTestServices, type TestServices } from '../../../test/test-services';
import type { AppContext } from '../../data/app-context';
import { listAssignments } from '../../data/assignments/assignments';
import { deleteLmsLink, readLmsLink } from '../../data/lms/lms-link-repository';
import { syncLms } from './sync-lms';
import { deleteOrphanedLmsCredentials, unlinkLmsAccount } from './unlink-account';

let services: TestServices;
let context: AppContext;

beforeEach(async () => {
  services = createTestServices();
  context = await seedLinkedContext(services, [buildLmsItem({ title: 'Synced' })], {
    assignments: [buildAssignment({ title: 'Manual' })],
  });
});

it('deletes the credentials, the session and the link', async () => {
  await unlinkLmsAccount(context, { syncedAssignments: 'keep' });
  expect(services.secureStorage.items.size).toBe(0);
  expect(services.lms.hasSession()).toBe(false);
  expect(await readLmsLink(context.personalDatabase)).toBeNull();
});

it.each([
  ['keep', ['Manual', 'Synced']],
  ['delete', ['Manual']],
] as const)('with the choice "%s", leaves %j', async (syncedAssignments, expectedTitles) => {
  await unlinkLmsAccount(context, { syncedAssignments });
  const assignments = await listAssignments(context.personalDatabase);
  expect(assignments.map(({ title }) => title)).toEqual(expectedTitles);
});

it('stays unlinked when a sync was running', async () => {
  const unblockResponses = services.lms.blockResponses();
  const sync = syncLms(context, 'open');
  const unlink = unlinkLmsAccount(context, { syncedAssignments: 'delete' });
  unblockResponses();
  await Promise.all([sync, unlink]);
  expect(await readLmsLink(context.personalDatabase)).toBeNull();
});

describe('deleteOrphanedLmsCredentials', () => {
  it('deletes credentials that have no link', async () => {
    await deleteLmsLink(context.personalDatabase);
    await deleteOrphanedLmsCredentials(context);
    expect(services.secureStorage.items.size).toBe(0);
  });

  it('keeps the credentials of a link', async () => {
    await deleteOrphanedLmsCredentials(context);
    expect(services.secureStorage.items.size).toBe(1);
  });
});
