import { buildCourse, buildRegistration, buildSchedule } from '@campus/domain/test/builders';
import { screen, within, type UserEventInstance } from '@testing-library/react-native';

import { renderApp } from '../../../../test/render-app';
import { listRegistrations } from '../../../data/registrations/registration-repository';

const editorPath = '/course-editor?id=2026%3AGB40601';
const mondaySchedules = [buildSchedule(['fall_C'], { 1: [1] })];

async function pressButton(user: UserEventInstance, name: string) {
  await user.press(await screen.findByRole('button', { name }));
}

async function saveCourse(user: UserEventInstance) {
  await pressButton(user, 'Save');
  await screen.findByText('Course saved');
}

async function fillMondaySeminar(user: UserEventInstance) {
  await user.paste(await screen.findByLabelText('Course title'), 'Seminar');
  await user.press(screen.getByLabelText(/^Monday · Period 1/));
}

describe('a course created by hand', () => {
  it('is registered in the selected term', async () => {
    const { context, user } = await renderApp({ path: '/course-editor' });
    await fillMondaySeminar(user);
    await user.paste(screen.getByLabelText('Room'), '3F800');
    await user.paste(screen.getByLabelText('Credits'), '1.5');
    await saveCourse(user);

    expect(await listRegistrations(context.personalDatabase)).toMatchObject([
      {
        catalogStatus: 'manual',
        typedRoom: '3F800',
        course: { title: 'Seminar', credits: 1.5, schedules: mondaySchedules },
      },
    ]);
  });

  it('shows each validation error', async () => {
    const { user } = await renderApp({ path: '/course-editor' });
    await user.paste(await screen.findByLabelText('Credits'), 'two');
    await user.press(screen.getByLabelText('Fall C'));
    await pressButton(user, 'Save');

    expect(await screen.findByText('Enter a course title')).toBeOnTheScreen();
    expect(screen.getByText('Enter a number from 0 to 30')).toBeOnTheScreen();
    expect(screen.getByText('Choose at least one term')).toBeOnTheScreen();
  });

  it('keeps its attendance when it is renamed', async () => {
    const attendance = { '2027-01-12': 'late' } as const;
    const registrations = [buildRegistration({ catalogStatus: 'manual', attendance })];
    const { context, user } = await renderApp({ path: editorPath, registrations });
    await user.paste(await screen.findByLabelText('Course title'), 'Seminar');
    await saveCourse(user);

    expect(await listRegistrations(context.personalDatabase)).toMatchObject([
      { attendance, course: { title: 'Seminar' } },
    ]);
  });
});

describe('a conflict', () => {
  async function openConflictDialog() {
    const registrations = [
      buildRegistration({ course: buildCourse({ schedules: mondaySchedules }) }),
    ];
    const app = await renderApp({ path: '/course-editor', registrations });
    await fillMondaySeminar(app.user);
    await pressButton(app.user, 'Save');
    return app;
  }

  it('keeps the form and the timetable on Cancel', async () => {
    const { context, user } = await openConflictDialog();
    await pressButton(user, 'Cancel');

    expect(await screen.findByDisplayValue('Seminar')).toBeOnTheScreen();
    expect(await listRegistrations(context.personalDatabase)).toMatchObject([
      { courseId: '2026:GB40601' },
    ]);
  });

  it('removes the other course on Replace', async () => {
    const { context, user } = await openConflictDialog();
    await pressButton(user, 'Replace');
    await screen.findByText('Course saved');

    expect(await listRegistrations(context.personalDatabase)).toMatchObject([
      { course: { title: 'Seminar' } },
    ]);
  });
});

describe('an overlap that a catalog update created', () => {
  it('stays when one of the courses is renamed', async () => {
    const registrations = [
      buildRegistration({ course: buildCourse({ code: 'FG20204', title: 'Programming' }) }),
      buildRegistration({ catalogStatus: 'manual' }),
    ];
    const { context, user } = await renderApp({ path: editorPath, registrations });
    await user.paste(await screen.findByLabelText('Course title'), 'Seminar');
    await saveCourse(user);

    expect(await listRegistrations(context.personalDatabase)).toMatchObject([
      { course: { title: 'Programming' } },
      { course: { title: 'Seminar' } },
    ]);
  });
});

describe('a catalog course', () => {
  it('stores an added schedule as an override', async () => {
    const registrations = [
      buildRegistration({ course: buildCourse({ schedules: mondaySchedules }) }),
    ];
    const { context, user } = await renderApp({ path: editorPath, registrations });
    await pressButton(user, 'Add slots for other terms');
    const addedSchedule = within(await screen.findByLabelText('Schedule 2'));
    await user.press(addedSchedule.getByLabelText('Fall B'));
    await user.press(addedSchedule.getByLabelText('Friday · Period 2'));
    await saveCourse(user);

    expect(await listRegistrations(context.personalDatabase)).toMatchObject([
      {
        course: { schedules: mondaySchedules },
        scheduleOverride: [...mondaySchedules, buildSchedule(['fall_B'], { 5: [2] })],
      },
    ]);
  });

  it('keeps the second schedule when the first is removed', async () => {
    const schedules = [buildSchedule(['fall_B'], { 5: [2] }), ...mondaySchedules];
    const registrations = [buildRegistration({ course: buildCourse({ schedules }) })];
    const { context, user } = await renderApp({ path: editorPath, registrations });
    const firstSchedule = within(await screen.findByLabelText('Schedule 1'));
    await user.press(firstSchedule.getByLabelText('Remove this schedule'));
    await saveCourse(user);

    expect(await listRegistrations(context.personalDatabase)).toMatchObject([
      { scheduleOverride: mondaySchedules },
    ]);
  });

  it('clears the override on reset', async () => {
    const registrations = [buildRegistration({ scheduleOverride: mondaySchedules })];
    const { context, user } = await renderApp({ path: editorPath, registrations });
    await pressButton(user, 'Reset to the catalog’s schedule');
    await saveCourse(user);

    expect(await listRegistrations(context.personalDatabase)).toMatchObject([
      { scheduleOverride: null },
    ]);
  });

  it('stays labelled as removed from the catalog after an override', async () => {
    const registrations = [buildRegistration({ catalogStatus: 'removed' })];
    const { context, user } = await renderApp({ path: editorPath, registrations });
    await user.press(await screen.findByLabelText('Monday · Period 1'));
    await saveCourse(user);

    expect(await listRegistrations(context.personalDatabase)).toMatchObject([
      { catalogStatus: 'removed' },
    ]);
  });
});
