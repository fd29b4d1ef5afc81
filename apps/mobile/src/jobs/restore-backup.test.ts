import { buildAssignment, buildEvent, buildRegistration } from '@campus/domain/test/builders';
import { buildQuest } from '@campus/domain/test/content-builders';

import {
  createBackupBytes,
  ignoreProgress,
  readStoredState,
  readValidBackup,
  restoreBytes,
  seedRecords,
} from '../../test/backup-helpers';
import { FAKE_LMS_CREDENTIALS } from '../../test/fakes/fake-lms-source';
import { createHeadlessServices } from '../../test/headless-services';
import { buildLmsItem, seedLinkedContext } from '../../test/lms-seed';
import { seedContext } from '../../test/seed';
import { SAMPLE_RECORDS } from '../../test/student-records';
import type { AppContext } from '../data/app-context';
import { listAssignments } from '../data/assignments/assignments';
import type { Backup } from '../data/backup/backup';
import { listEvents } from '../data/events/events';
import { readLmsCredentials } from '../data/lms/lms-credentials';
import { readLmsLink } from '../data/lms/lms-link-repository';
import { readQuestRecords } from '../data/quests/quest-repository';
import { refreshQuests } from './content-refresh/refresh-collections';
import { refreshDerivedState } from './derived-state';
import { getInAppNotices } from './in-app-notices';
import { linkLmsAccount } from './lms-sync/link-account';
import { syncLms } from './lms-sync/sync-lms';
import { restoreBackup } from './restore-backup';

const SHARED_PHOTO_PATH = 'photos/shared.jpg';
let backup: Backup;

beforeAll(async () => {
  const services = createHeadlessServices();
  const context = await seedRecords(services, {
    ...SAMPLE_RECORDS,
    events: [...SAMPLE_RECORDS.events, buildEvent({ id: 'event-3', photoPath: SHARED_PHOTO_PATH })],
    photos: { ...SAMPLE_RECORDS.photos, 'event-3': [3] },
  });
  await refreshDerivedState(context);
  backup = await readValidBackup(await createBackupBytes(services, context));
});

/** A phone with other data, whose photo has the same path as one in the backup. */
async function createUsedPhone() {
  const services = createHeadlessServices();
  await services.photos.writePhoto(SHARED_PHOTO_PATH, Uint8Array.of(9));
  const context = await seedContext(services, {
    events: [buildEvent({ id: 'old-event', photoPath: SHARED_PHOTO_PATH })],
    assignments: [buildAssignment({ id: 'old-assignment', title: 'Old report' })],
  });
  return { services, context };
}

function restore(context: AppContext): Promise<void> {
  return restoreBackup(context, backup, ignoreProgress);
}

async function listTitles({ personalDatabase }: AppContext): Promise<string[]> {
  return (await listAssignments(personalDatabase)).map(({ title }) => title);
}

it('replaces the records on the phone', async () => {
  const { context } = await createUsedPhone();

  await restore(context);

  expect(await listTitles(context)).toEqual(['Report 4', 'Report 5', '小テスト']);
});

it('replaces the photos on the phone without overwriting a file', async () => {
  const { context } = await createUsedPhone();

  await restore(context);

  expect((await readStoredState(context)).photoBytes).toEqual({
    'photos/0b9f3c1e-5a47-4d2b-9c68-7e1f0a2d4b35.jpg': SAMPLE_RECORDS.photos['event-1'],
    'photos/uuid-1.jpg': [3],
  });
});

it('keeps a photo for each event after two overlapping restores', async () => {
  const { services, context } = await createUsedPhone();

  await Promise.all([restore(context), restore(context)]);

  const events = await listEvents(context.personalDatabase);
  const photos = events.map(({ photoPath }) => photoPath && services.photos.files.has(photoPath));
  expect(photos).toEqual([true, null, true]);
});

it('asks a new phone for the notification permission and schedules the reminders', async () => {
  const services = createHeadlessServices();
  services.notifications.permission = 'undetermined';

  await restore(await seedContext(services));

  expect(services.notifications.listPending().map(({ path }) => path)).toContain(
    '/assignment/assignment-1',
  );
});

describe('a quest that the backup has completed', () => {
  async function restoreCompletedQuest() {
    const services = createHeadlessServices();
    services.sharedData.quests.publish([buildQuest({ target: 1, points: 50 })]);
    const context = await seedContext(services, { registrations: [buildRegistration()] });
    await refreshQuests(context);
    await refreshDerivedState(context);
    const bytes = await createBackupBytes(services, context);
    const onNotice = jest.fn();
    getInAppNotices(context).subscribe(onNotice);

    await restoreBytes(context, bytes);
    return { context, onNotice };
  }

  it('keeps its points once', async () => {
    const { context } = await restoreCompletedQuest();

    const { completions } = await readQuestRecords(context.personalDatabase);
    expect(completions.map(({ points }) => points)).toEqual([50]);
  });

  it('is not announced again', async () => {
    const { onNotice } = await restoreCompletedQuest();

    expect(onNotice).not.toHaveBeenCalled();
  });
});

describe('an injected failure', () => {
  it('leaves the old state at each statement up to the commit, and the new one after it', async () => {
    const reference = await createUsedPhone();
    const oldState = await readStoredState(reference.context);
    const { statements } = reference.services.sql;
    const startIndex = statements.length;
    await restore(reference.context);
    const restoreStatements = statements.slice(startIndex).map(({ statement }) => statement);
    const commitIndex = restoreStatements.indexOf('commit');
    const newState = await readStoredState(reference.context);
    expect(commitIndex).toBeGreaterThan(16);

    for (const index of restoreStatements.keys()) {
      const { services, context } = await createUsedPhone();
      services.sql.failStatementAt(index);

      const [{ status }] = await Promise.allSettled([restore(context)]);

      services.sql.setFault(null);
      // A failed cleanup may leave an old photo that nothing refers to.
      expect({ index, status, ...(await readStoredState(context)) }).toEqual(
        index <= commitIndex
          ? { index, status: 'rejected', ...oldState }
          : {
              index,
              status: 'fulfilled',
              ...newState,
              photoBytes: expect.objectContaining(newState.photoBytes),
            },
      );
    }
  });

  it.each([0, 1])('leaves the old state at photo write %i', async (failingIndex) => {
    const { services, context } = await createUsedPhone();
    const oldState = await readStoredState(context);
    let writeCount = 0;
    services.photos.writePhoto = async (photoPath, bytes) => {
      const isFailing = writeCount++ === failingIndex;
      services.photos.files.set(photoPath, isFailing ? new Uint8Array() : bytes);
      if (isFailing) throw new Error('No space left on device.');
    };

    await expect(restore(context)).rejects.toThrow('No space left on device.');

    expect(await readStoredState(context)).toEqual(oldState);
  });

  it('completes the restore when an old photo cannot be deleted', async () => {
    const { services, context } = await createUsedPhone();
    services.photos.deletePhoto = () => Promise.reject(new Error('Permission denied.'));

    await restore(context);

    expect(await listTitles(context)).toEqual(['Report 4', 'Report 5', '小テスト']);
  });
});

describe('a phone that is not linked to manaba', () => {
  it('stays unlinked', async () => {
    const { context } = await createUsedPhone();

    await restore(context);

    expect(await readLmsLink(context.personalDatabase)).toBeNull();
  });

  it('matches the restored synced assignments when it is linked later', async () => {
    const { services, context } = await createUsedPhone();
    await restore(context);
    services.lms.setItems([buildLmsItem()]);

    await linkLmsAccount(context, { credentials: FAKE_LMS_CREDENTIALS, isConsentGranted: false });

    expect(await listTitles(context)).toEqual(['Report 4', 'Report 5', '小テスト']);
  });
});

describe('a phone that is linked to manaba', () => {
  const items = [
    buildLmsItem(),
    buildLmsItem({ externalId: 'course_1_report_2', title: 'Report 6' }),
  ];

  async function restoreOnLinkedPhone() {
    const services = createHeadlessServices();
    const assignments = [buildAssignment({ id: 'old-assignment', title: 'Old report' })];
    const context = await seedLinkedContext(services, items, { assignments });
    await restore(context);
    return { services, context };
  }

  it('keeps its credentials', async () => {
    const { services } = await restoreOnLinkedPhone();

    expect(await readLmsCredentials(services.secureStorage)).toEqual(FAKE_LMS_CREDENTIALS);
  });

  it('keeps only the synced assignments that the backup lacks', async () => {
    const { context } = await restoreOnLinkedPhone();

    expect(await listTitles(context)).toEqual(['Report 4', 'Report 5', 'Report 6', '小テスト']);
  });

  it('keeps the restored memo of a synced assignment through the next sync', async () => {
    const { context } = await restoreOnLinkedPhone();

    await syncLms(context, 'manual');

    expect(await listAssignments(context.personalDatabase)).toContainEqual(
      expect.objectContaining({ title: 'Report 5', memo: 'Chapter 6' }),
    );
  });

  it('presents one summary for the changes that the next sync finds', async () => {
    const { services, context } = await restoreOnLinkedPhone();
    services.lms.setItems(items.map((item) => ({ ...item, dueAt: 1_802_000_000_000 })));

    await syncLms(context, 'manual');

    expect(services.notifications.presented).toHaveLength(1);
  });
});
