import {
  buildAssignment,
  buildCourse,
  buildEvent,
  buildRegistration,
} from '@campus/domain/test/builders';
import { buildQuest } from '@campus/domain/test/content-builders';
import type { Quest } from '@campus/domain/quests/quest';
import { sumPoints } from '@campus/domain/quests/quest-progress';

import { createHeadlessServices, type HeadlessServices } from '../../../test/headless-services';
import { seedContext, type PersonalData } from '../../../test/seed';
import { getAppContext, type AppContext } from '../../data/app-context';
import { saveAssignment, setAssignmentDone } from '../../data/assignments/assignments';
import { saveEvent } from '../../data/events/events';
import { readQuestRecords } from '../../data/quests/quest-repository';
import { recordBusCheck } from '../../data/quests/record-bus-check';
import { registerCourse, swapRegistrations } from '../../data/registrations/registration-mutations';
import { refreshQuests } from '../content-refresh/refresh-collections';
import { refreshDerivedState } from '../derived-state';
import { getInAppNotices } from '../in-app-notices';
import { updateQuests } from './update-quests';

const registrations = ['A', 'B', 'C'].map((code) =>
  buildRegistration({ course: buildUnscheduledCourse(code) }),
);
let services: HeadlessServices;

beforeEach(() => {
  services = createHeadlessServices();
});

function buildUnscheduledCourse(code: string) {
  return buildCourse({ code, schedules: [] });
}

async function publishQuests(context: AppContext, quests: Quest[]) {
  services.sharedData.quests.publish(quests);
  await refreshQuests(context);
  await refreshDerivedState(context);
}

async function startJobs(personalData: PersonalData, quests = [buildQuest()]) {
  const context = await seedContext(services, personalData);
  await publishQuests(context, quests);
  return context;
}

async function readRecords(context: AppContext) {
  await refreshDerivedState(context);
  return readQuestRecords(context.personalDatabase);
}

async function readTotalPoints(context: AppContext) {
  return sumPoints((await readRecords(context)).completions);
}

describe('points', () => {
  it('grants none before the target', async () => {
    const context = await startJobs({ registrations: registrations.slice(0, 2) });

    expect(await readTotalPoints(context)).toBe(0);
  });

  it('grants none again after a restart', async () => {
    await startJobs({ registrations });

    const restartedContext = await getAppContext({ ...services });

    expect(await readTotalPoints(restartedContext)).toBe(50);
  });

  it('grants none again when a removal is undone', async () => {
    const context = await startJobs({ registrations });
    await swapRegistrations(context, { removeIds: ['2026:C'] });
    await refreshDerivedState(context);

    await swapRegistrations(context, { restoreIds: ['2026:C'] });

    expect(await readTotalPoints(context)).toBe(50);
  });

  it('keeps the earned points of an edited quest', async () => {
    const context = await startJobs({ registrations });

    await publishQuests(context, [buildQuest({ target: 2, points: 500 })]);

    expect(await readTotalPoints(context)).toBe(50);
  });

  it('keeps the earned points and the title of a deleted quest', async () => {
    const context = await startJobs({ registrations });

    services.sharedData.quests.remove(['add-3-courses']);
    await refreshQuests(context);

    expect((await readRecords(context)).completions).toMatchObject([
      { titleEn: 'Add 3 courses', points: 50 },
    ]);
  });

  it('counts earlier actions for a quest that is published later', async () => {
    const context = await startJobs({ registrations }, []);
    await swapRegistrations(context, { removeIds: ['2026:A', '2026:B', '2026:C'] });

    await publishQuests(context, [buildQuest()]);

    expect(await readTotalPoints(context)).toBe(50);
  });
});

describe('actions', () => {
  it('counts a course once when it is added again', async () => {
    const context = await startJobs({ registrations: registrations.slice(0, 1) });
    await swapRegistrations(context, { removeIds: ['2026:A'] });

    await registerCourse(context, { course: buildUnscheduledCourse('A') });

    expect((await readRecords(context)).actionCounts).toEqual({ add_course: 1 });
  });

  it('does not count an open assignment', async () => {
    const context = await startJobs({ assignments: [buildAssignment()] });

    expect((await readRecords(context)).actionCounts).toEqual({});
  });

  it('counts an assignment once when it is completed again', async () => {
    const context = await startJobs({ assignments: [buildAssignment()] });

    for (const isDone of [true, false, true]) {
      await setAssignmentDone(context, { id: 'assignment-1', isDone });
      await refreshDerivedState(context);
    }

    expect((await readRecords(context)).actionCounts).toEqual({ complete_assignment: 1 });
  });

  it('counts a manaba item once when it is synced under a new id', async () => {
    const item = buildAssignment({ source: 'lms', externalId: 'report_1', completedAt: 1 });
    const context = await startJobs({ assignments: [item] });

    await saveAssignment(context, { ...item, id: 'assignment-2' });

    expect((await readRecords(context)).actionCounts).toEqual({ complete_assignment: 1 });
  });

  it('counts an exam once when it is added under a new id', async () => {
    const context = await startJobs({ events: [buildEvent({ examId: 'exam-1' })] });

    await saveEvent(context, buildEvent({ id: 'event-2', examId: 'exam-1' }));

    expect((await readRecords(context)).actionCounts).toEqual({ add_event: 1 });
  });

  it('counts the bus once a day', async () => {
    const context = await startJobs({});

    for (const minuteCount of [0, 60, 1440]) {
      services.clock.advanceMinutes(minuteCount);
      await recordBusCheck(context);
    }

    expect((await readRecords(context)).actionCounts).toEqual({ check_bus: 2 });
  });
});

it('announces a completion once', async () => {
  const context = await startJobs({ registrations: registrations.slice(0, 2) });
  const listener = jest.fn();
  getInAppNotices(context).subscribe(listener);

  await registerCourse(context, { course: buildUnscheduledCourse('C') });
  await refreshDerivedState(context);
  await refreshDerivedState(context);

  expect(listener).toHaveBeenCalledTimes(1);
});

it('writes nothing when nothing changed', async () => {
  const context = await startJobs({ registrations });
  const listener = jest.fn();
  context.changes.subscribe(listener);

  await updateQuests(context);

  expect(listener).not.toHaveBeenCalled();
});
