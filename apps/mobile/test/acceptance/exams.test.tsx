import type { Term } from '@campus/domain/calendar/term';
import { buildCourse, buildRegistration, buildSchedule } from '@campus/domain/test/builders';
import { buildExam } from '@campus/domain/test/content-builders';
import { toInstant } from '@campus/domain/time';
import { screen, waitFor, type UserEventInstance } from '@testing-library/react-native';

import { listEvents } from '../../src/data/events/events';
import { registerCourse } from '../../src/data/registrations/registration-mutations';
import { updateSettings } from '../../src/data/settings/settings';
import { refreshExams } from '../../src/jobs/content-refresh/refresh-collections';
import { renderApp, waitForDerivedState } from '../render-app';
import { createTestServices } from '../test-services';

function buildTermCourse(title: string, term: Term, day: number) {
  return buildCourse({ code: title, title, schedules: [buildSchedule([term], { [day]: [1] })] });
}

function buildCourseExam(title: string, term: Term, date: string) {
  const startsAt = `${date}T08:40:00+09:00`;
  return buildExam({ id: title, courseId: `2026:${title}`, term, startsAt });
}

const courses = [
  buildTermCourse('Algebra', 'fall_C', 1),
  buildTermCourse('Biology', 'fall_C', 2),
  buildTermCourse('Chemistry', 'fall_C', 3),
  buildTermCourse('Databases', 'fall_C', 4),
  buildTermCourse('Ethics', 'fall_B', 1),
  buildTermCourse('Fencing', 'fall_B', 2),
];
const exams = [
  buildCourseExam('Algebra', 'fall_C', '2027-02-08'),
  buildCourseExam('Biology', 'fall_C', '2027-02-09'),
  buildCourseExam('Chemistry', 'fall_C', '2027-02-10'),
  buildCourseExam('Databases', 'fall_C', '2027-02-04'),
  buildCourseExam('Ethics', 'fall_B', '2026-12-21'),
];

/** Opens the screen during fall B. */
async function renderExams() {
  const services = createTestServices({ now: toInstant('2026-12-01', '12:00') });
  services.notifications.permission = 'undetermined';
  services.sharedData.courses.publish(courses);
  services.sharedData.exams.publish(exams);
  const registrations = courses.map((course) => buildRegistration({ course }));
  const app = await renderApp({ path: '/exams', services, registrations });
  await screen.findByRole('checkbox', { name: /Ethics/ });
  return app;
}

async function addEthicsExam(user: UserEventInstance) {
  await user.press(screen.getByRole('button', { name: 'Select all' }));
  await user.press(screen.getByRole('button', { name: 'Add 1 exam to calendar' }));
  await screen.findByText('Added');
}

it('acceptance check 9: adding 3 exams of one term creates 3 exam events with the default reminders', async () => {
  const { user, context } = await renderExams();

  await user.press(screen.getByRole('radio', { name: 'Fall C' }));
  for (const name of [/Algebra/, /Biology/, /Chemistry/]) {
    await user.press(screen.getByRole('checkbox', { name }));
  }
  await user.press(screen.getByRole('button', { name: 'Add 3 exams to calendar' }));
  await screen.findByText('Added 3 exams to your calendar');

  expect(await listEvents(context.personalDatabase)).toMatchObject([
    { kind: 'exam', title: 'Algebra exam', reminderOffsets: [60, 1440] },
    { kind: 'exam', title: 'Biology exam', reminderOffsets: [60, 1440] },
    { kind: 'exam', title: 'Chemistry exam', reminderOffsets: [60, 1440] },
  ]);
});

it('acceptance check 9: the term filter hides the exams of other terms', async () => {
  const { user } = await renderExams();

  await user.press(screen.getByRole('radio', { name: 'Fall C' }));

  expect(screen.queryByText('Ethics')).not.toBeOnTheScreen();
});

it('acceptance check 9: the default reminders are scheduled once permission is granted', async () => {
  const { user, services } = await renderExams();

  await addEthicsExam(user);

  await waitFor(() =>
    expect(
      services.notifications
        .listPending()
        .filter(({ title }) => title.startsWith('Ethics exam'))
        .map(({ fireAt }) => fireAt),
    ).toEqual([toInstant('2026-12-20', '08:40'), toInstant('2026-12-21', '07:40')]),
  );
});

it('labels an added exam that is withdrawn', async () => {
  const { user, services, context } = await renderExams();
  await addEthicsExam(user);

  services.sharedData.exams.remove(['Ethics']);
  await refreshExams(context, 2026);
  await waitForDerivedState(context);

  expect(await screen.findByRole('button', { name: /Withdrawn/ })).toHaveTextContent(/Ethics/);
});

it('shows the last class of a course without a published exam', async () => {
  await renderExams();

  expect(screen.getByText('Last class: Tue, Dec 22')).toBeOnTheScreen();
});

it('saves the new date and the typed memo of an exam that moves while its editor is open', async () => {
  const { services, context, user } = await renderExams();
  await addEthicsExam(user);
  await user.press(screen.getByRole('button', { name: /Ethics/ }));
  await user.paste(await screen.findByLabelText('Memo'), 'Open book');

  services.sharedData.exams.publish([buildCourseExam('Ethics', 'fall_B', '2026-12-24')]);
  await refreshExams(context, 2026);
  await screen.findByDisplayValue('2026-12-24');
  await user.press(screen.getByRole('button', { name: 'Save' }));

  await waitFor(async () =>
    expect(await listEvents(context.personalDatabase)).toMatchObject([
      { memo: 'Open book', recurrence: { date: '2026-12-24' } },
    ]),
  );
});

it('lists an exam that the student enters', async () => {
  const { user } = await renderExams();

  await user.press(screen.getByRole('button', { name: 'Enter date: Fencing' }));
  await user.press(await screen.findByRole('button', { name: 'Save' }));

  expect(await screen.findByRole('button', { name: /Entered/ })).toHaveTextContent(
    /Fencing.*Dec 22/,
  );
});

it('names the date of the cached list when a refresh fails', async () => {
  const { services, context } = await renderExams();

  services.sharedData.setFailure({ kind: 'http_status', status: 503 });
  await refreshExams(context, 2026);

  expect(await screen.findByText('Showing data from Dec 1.')).toBeOnTheScreen();
});

it('downloads the exams of a year that is selected after the app opened', async () => {
  const { services, context } = await renderExams();
  const schedules = [buildSchedule(['fall_B'], { 1: [1] })];
  const course = buildCourse({ academicYear: 2027, schedules });
  services.sharedData.exams.publish([
    buildExam({
      courseId: course.id,
      academicYear: 2027,
      term: 'fall_B',
      startsAt: '2027-12-20T08:40:00+09:00',
    }),
  ]);
  await registerCourse(context, { course });

  await updateSettings(context, {
    termSelection: { academicYear: 2027, term: 'fall_B', selectedOn: '2026-12-01' },
  });

  expect(await screen.findByRole('checkbox', { name: /Information Theory/ })).toBeOnTheScreen();
});
