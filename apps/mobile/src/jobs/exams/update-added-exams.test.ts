import { buildRegistration } from '@campus/domain/test/builders';
import { buildExam } from '@campus/domain/test/content-builders';
import { toInstant } from '@campus/domain/time';

import { createHeadlessServices } from '../../../test/headless-services';
import { seedContext } from '../../../test/seed';
import { getAppContext, writeCachedData } from '../../data/app-context';
import { deleteEvent, listEvents, saveEvent } from '../../data/events/events';
import { addExams } from '../../data/exams/add-exams';
import { listAddedExams } from '../../data/exams/added-exams';
import { runBackgroundJobs } from '../background-jobs';
import { refreshDerivedState } from '../derived-state';
import { getInAppNotices } from '../in-app-notices';

const registration = buildRegistration();
const courseExam = { exam: buildExam(), registration };
const movedExam = buildExam({ startsAt: '2027-02-12T15:15:00+09:00' });

/** Leaves the course unregistered, so that the empty catalog sends no notification about it. */
async function setUpAddedExam() {
  const services = createHeadlessServices();
  const context = await seedContext(services);
  services.sharedData.exams.publish([buildExam()]);
  await runBackgroundJobs(services);
  await addExams(context, [courseExam]);
  await refreshDerivedState(context);
  const { exams } = services.sharedData;
  return { services, context, exams, notifications: services.notifications };
}

it('creates one event for an exam that is added twice', async () => {
  const { context } = await setUpAddedExam();

  await addExams(context, [courseExam]);

  expect(await listEvents(context.personalDatabase)).toMatchObject([{ id: 'uuid-1' }]);
});

describe('a moved exam', () => {
  it('moves its reminders in the background', async () => {
    const { services, exams, notifications } = await setUpAddedExam();

    exams.publish([movedExam]);
    await runBackgroundJobs(services);

    expect(notifications.listPending().map(({ fireAt }) => fireAt)).toEqual([
      toInstant('2027-02-11', '15:15'),
      toInstant('2027-02-12', '14:15'),
    ]);
  });

  it('is reported once, also across a restart', async () => {
    const { services, exams, notifications } = await setUpAddedExam();

    exams.publish([movedExam]);
    await runBackgroundJobs(services);
    await refreshDerivedState(await getAppContext({ ...services }));

    expect(notifications.presented).toEqual([
      {
        title: 'Moved: Information Theory exam',
        body: 'Fri, Feb 12 · 15:15–16:30 · 3A202',
        path: '/event/uuid-1',
      },
    ]);
  });

  it('keeps the edited memo, photo and reminders', async () => {
    const { services, context, exams } = await setUpAddedExam();
    const [event] = await listEvents(context.personalDatabase);
    const edits = { memo: 'Bring a calculator', photoPath: 'photos/1.jpg', reminderOffsets: [10] };
    await saveEvent(context, { ...event, ...edits });

    exams.publish([movedExam]);
    await runBackgroundJobs(services);

    expect(await listEvents(context.personalDatabase)).toMatchObject([
      { ...edits, startTime: '15:15' },
    ]);
  });

  it('is reported in the app when notifications are denied', async () => {
    const { services, context, exams, notifications } = await setUpAddedExam();
    const listener = jest.fn();
    getInAppNotices(context).subscribe(listener);
    notifications.permission = 'denied';

    exams.publish([movedExam]);
    await runBackgroundJobs(services);

    expect(listener.mock.calls).toMatchObject([[{ kind: 'exam_changed' }]]);
  });

  it('is not reported after its event is deleted', async () => {
    const { services, context, exams, notifications } = await setUpAddedExam();
    await deleteEvent(context, 'uuid-1');

    exams.publish([movedExam]);
    await runBackgroundJobs(services);

    expect(notifications.presented).toEqual([]);
  });
});

describe('a withdrawn exam', () => {
  it('is reported once', async () => {
    const { services, exams, notifications } = await setUpAddedExam();

    exams.remove(['exam-1']);
    await runBackgroundJobs(services);
    await runBackgroundJobs(services);

    expect(notifications.presented).toMatchObject([
      { title: 'Withdrawn: Information Theory exam' },
    ]);
  });

  it('is labelled in its reminders', async () => {
    const { services, exams, notifications } = await setUpAddedExam();

    exams.remove(['exam-1']);
    await runBackgroundJobs(services);

    expect(notifications.listPending().map(({ title }) => title)).toEqual([
      'Withdrawn: Information Theory exam · tomorrow',
      'Withdrawn: Information Theory exam · in 1 hour',
    ]);
  });

  it('keeps its event', async () => {
    const { services, context, exams } = await setUpAddedExam();

    exams.remove(['exam-1']);
    await runBackgroundJobs(services);

    expect(await listEvents(context.personalDatabase)).toMatchObject([{ examId: 'exam-1' }]);
  });
});

it('does not treat an emptied cache as a withdrawal', async () => {
  const { context } = await setUpAddedExam();

  await writeCachedData(context, 'exams:2026', (transaction) =>
    transaction.deleteFrom('documents').execute(),
  );
  await refreshDerivedState(context);

  expect(await listAddedExams(context.personalDatabase)).toMatchObject([{ status: 'published' }]);
});
