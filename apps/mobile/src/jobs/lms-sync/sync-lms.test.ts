import { toInstant } from '@campus/domain/time';

import { buildLmsItem, seedLinkedContext } from '../../../test/lms-seed';
import { seedContext } from '../../../test/seed';
import { createTestServices, type TestServices } from '../../../test/test-services';
import type { AppContext } from '../../data/app-context';
import { listAssignments } from '../../data/assignments/assignments';
import { readLmsLink } from '../../data/lms/lms-link-repository';
import { updateSettings } from '../../data/settings/settings';
import { refreshDerivedState } from '../derived-state';
import { syncLms } from './sync-lms';

const REPORT = buildLmsItem();
const MOVED_REPORT = buildLmsItem({ dueAt: toInstant('2027-02-05', '12:00') });
const SURVEY = buildLmsItem({ externalId: 'course_1_survey_2', title: 'Survey', dueAt: null });

let services: TestServices;
let context: AppContext;

async function linkWithReport(): Promise<void> {
  services = createTestServices();
  context = await seedLinkedContext(services, [REPORT]);
}

async function readState() {
  return {
    link: await readLmsLink(context.personalDatabase),
    assignments: await listAssignments(context.personalDatabase),
  };
}

beforeEach(linkWithReport);

describe('changes', () => {
  it('notifies about a new item, with the path that opens it', async () => {
    services.lms.setItems([REPORT, SURVEY]);
    await syncLms(context, 'open');
    expect(services.notifications.presented).toEqual([
      {
        title: 'New assignment: Survey',
        body: 'Information Theory · No deadline',
        path: '/assignment/uuid-2',
      },
    ]);
  });

  it('notifies once about a moved deadline', async () => {
    services.lms.setItems([MOVED_REPORT]);
    await syncLms(context, 'open');
    await syncLms(context, 'open');
    expect(services.notifications.presented).toMatchObject([
      { title: 'Deadline changed: Report 5', body: 'Information Theory · Due Fri, Feb 5, 12:00' },
    ]);
  });

  it('moves the reminders with the deadline', async () => {
    await refreshDerivedState(context);
    services.lms.setItems([MOVED_REPORT]);
    await syncLms(context, 'open');
    await refreshDerivedState(context);
    expect(services.notifications.listPending().map(({ fireAt }) => fireAt)).toEqual([
      toInstant('2027-02-04', '12:00'),
      toInstant('2027-02-05', '11:00'),
    ]);
  });

  it("gives a new item the student's default reminders", async () => {
    await updateSettings(context, { assignmentReminderOffsets: [30] });
    services.lms.setItems([REPORT, SURVEY]);
    await syncLms(context, 'open');
    expect((await readState()).assignments[1]).toMatchObject({ reminderOffsets: [30] });
  });

  it('marks an item that left the list as unlisted', async () => {
    services.lms.setItems([]);
    await syncLms(context, 'open');
    expect((await readState()).assignments).toMatchObject([{ completionReason: 'unlisted' }]);
  });
});

describe('triggers', () => {
  it('makes no call for a guest', async () => {
    const guestServices = createTestServices();
    await syncLms(await seedContext(guestServices), 'open');
    expect(guestServices.lms.getCallCount()).toBe(0);
  });

  it('defers the sync while offline', async () => {
    services.network.setOnline(false);
    expect(await syncLms(context, 'manual')).toEqual({ kind: 'offline' });
  });

  it('counts a failed attempt towards the background interval', async () => {
    services.lms.setResult({ kind: 'error', reason: 'timeout' });
    services.clock.advanceMinutes(180);
    await syncLms(context, 'background');
    services.clock.advanceMinutes(179);
    expect(await syncLms(context, 'background')).toEqual({ kind: 'skipped' });
  });

  it('shares one call between overlapping syncs', async () => {
    const callCountBefore = services.lms.getCallCount();
    await Promise.all([syncLms(context, 'open'), syncLms(context, 'manual')]);
    expect(services.lms.getCallCount() - callCountBefore).toBe(1);
  });
});

describe('faults', () => {
  it('changes nothing while the keychain is locked', async () => {
    const stateBefore = await readState();
    services.secureStorage.isLocked = true;
    expect(await syncLms(context, 'open')).toEqual({ kind: 'storage_unavailable' });
    expect(await readState()).toEqual(stateBefore);
  });

  it('asks to relink when the link has no credentials', async () => {
    services.secureStorage.items.clear();
    await syncLms(context, 'open');
    expect((await readState()).link?.syncState).toBe('auth_failed');
  });

  it('keeps the synced items when a notification cannot be presented', async () => {
    services.notifications.present = () => Promise.reject(new Error('No permission.'));
    services.lms.setItems([REPORT, SURVEY]);
    await syncLms(context, 'open');
    expect((await readState()).assignments).toHaveLength(2);
  });

  it('keeps the old state and presents nothing when any one statement fails', async () => {
    const oldState = await readState();
    const statementCountBefore = services.sql.statements.length;
    services.lms.setItems([MOVED_REPORT, SURVEY]);
    await syncLms(context, 'open');
    const statementCount = services.sql.statements.length - statementCountBefore;
    expect(statementCount).toBe(8);

    for (let statementIndex = 0; statementIndex < statementCount; statementIndex += 1) {
      await linkWithReport();
      services.clock.advanceMinutes(1);
      services.lms.setItems([MOVED_REPORT, SURVEY]);
      services.sql.failStatementAt(statementIndex);

      await expect(syncLms(context, 'open')).rejects.toThrow('database or disk is full');

      expect(await readState()).toEqual(oldState);
      expect(services.notifications.presented).toEqual([]);
    }
  });

  it('syncs again after a failed transaction', async () => {
    services.sql.failStatementAt(2);
    await expect(syncLms(context, 'open')).rejects.toThrow('database or disk is full');
    expect(await syncLms(context, 'open')).toMatchObject({ kind: 'listed' });
  });
});
