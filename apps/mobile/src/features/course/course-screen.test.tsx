import type { Registration } from '@campus/domain/courses/registration';
import {
  buildAssignment,
  buildCourse,
  buildRegistration,
  buildSchedule,
} from '@campus/domain/test/builders';
import { toLocalDate } from '@campus/domain/time';
import { screen, waitFor } from '@testing-library/react-native';

import { renderApp, waitForDerivedState } from '../../../test/render-app';
import { createTestServices } from '../../../test/test-services';
import { listRegistrations } from '../../data/registrations/registration-repository';

const path = '/course/2026%3AGB40601';

function renderCourse(overrides: Partial<Registration> = {}) {
  return renderApp({ path, registrations: [buildRegistration(overrides)] });
}

function findButton(name: string | RegExp) {
  return screen.findByRole('button', { name });
}

describe('a registered course', () => {
  it('opens the 2026 syllabus in January 2027', async () => {
    const { services, user } = await renderCourse();
    await user.press(await findButton('Syllabus'));
    expect(services.device.openedUrls).toEqual([
      'https://kdb.tsukuba.ac.jp/syllabi/2026/GB40601/jpn',
    ]);
  });

  it('saves a typed room', async () => {
    const { user } = await renderCourse();
    await user.press(await findButton(/Add room/));
    await user.paste(screen.getByPlaceholderText('e.g. 3A204'), ' 3A202 ');
    await user.press(await findButton('Save'));
    expect(await findButton(/Room\s*3A202/)).toBeOnTheScreen();
  });

  it('returns to the published room when the typed room is cleared', async () => {
    const { user } = await renderCourse({
      course: buildCourse({ room: '3A202' }),
      typedRoom: '1H101',
    });
    await user.press(await findButton(/1H101/));
    await user.clear(screen.getByDisplayValue('1H101'));
    await user.press(await findButton('Save'));
    expect(await findButton(/Room\s*3A202/)).toBeOnTheScreen();
  });

  it('saves the memo when its sheet is dismissed', async () => {
    const { user } = await renderCourse();
    await user.press(await findButton('Add a memo'));
    await user.paste(screen.getByPlaceholderText(/^Textbook/), 'Bring a calculator');
    await user.press(await findButton('Close'));
    expect(await findButton('Bring a calculator')).toBeOnTheScreen();
  });

  it('keeps the memo and shows an error when the save fails', async () => {
    const { services, context, user } = await renderCourse();
    await user.press(await findButton('Add a memo'));
    await user.paste(screen.getByPlaceholderText(/^Textbook/), 'Bring a calculator');
    await waitForDerivedState(context);
    services.sql.failStatementAt(1);
    await user.press(await findButton('Save'));
    expect((await screen.findAllByText(/^Couldn’t save/))[0]).toBeOnTheScreen();
    expect(screen.getByDisplayValue('Bring a calculator')).toBeOnTheScreen();
  });

  it('asks before discarding a memo whose save failed', async () => {
    const { services, context, user } = await renderCourse();
    await user.press(await findButton('Add a memo'));
    await user.paste(screen.getByPlaceholderText(/^Textbook/), 'Bring a calculator');
    await waitForDerivedState(context);
    services.sql.failStatementAt(1);
    await user.press(await findButton('Save'));
    await screen.findAllByText(/^Couldn’t save/);
    await user.press(await findButton('Close'));
    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });

  describe('with a memo of 2001 characters', () => {
    const longMemo = 'a'.repeat(2001);

    async function dismissLongMemo() {
      const { user } = await renderCourse({ memo: 'Bring a calculator' });
      await user.press(await findButton('Bring a calculator'));
      await user.paste(screen.getByPlaceholderText(/^Textbook/), longMemo);
      await user.press(await findButton('Close'));
      return user;
    }

    it('returns to the draft when the discard prompt is canceled', async () => {
      const user = await dismissLongMemo();
      await user.press(await findButton('Keep editing'));
      expect(await screen.findByDisplayValue(longMemo)).toBeOnTheScreen();
    });

    it('edits the stored memo after the draft is discarded', async () => {
      const user = await dismissLongMemo();
      await user.press(await findButton('Discard'));
      await user.press(await findButton('Bring a calculator'));
      expect(await screen.findByDisplayValue('Bring a calculator')).toBeOnTheScreen();
    });
  });

  it('saves the selected hue', async () => {
    const { context, user } = await renderCourse();
    await user.press(await findButton('Change color'));
    await user.press(await screen.findByRole('radio', { name: 'Teal' }));
    await waitFor(async () =>
      expect(await listRegistrations(context.personalDatabase)).toMatchObject([{ hue: 'teal' }]),
    );
  });

  it('lists every instructor in a sheet', async () => {
    const { user } = await renderCourse({ course: buildCourse({ instructor: 'Ada,Grace,Alan' }) });
    await user.press(await findButton(/Ada and 2 more/));
    expect(await screen.findByText('Alan')).toBeOnTheScreen();
  });

  it('shows a catalog change until it is acknowledged', async () => {
    const { user } = await renderCourse({ previousCourse: buildCourse({ credits: 1 }) });
    expect(await screen.findByText('Before: 1.0 credits')).toBeOnTheScreen();
    await user.press(await findButton('Got it'));
    await waitFor(() => expect(screen.queryByText('Before: 1.0 credits')).toBeNull());
  });

  it('says that a course left the catalog', async () => {
    await renderCourse({ catalogStatus: 'removed' });
    expect(await screen.findByText('No longer in the catalog')).toBeOnTheScreen();
  });

  it('restores a removed course from the toast', async () => {
    const { user } = await renderCourse();
    await user.press(await findButton('Remove from timetable'));
    const undoButton = await findButton('Undo');
    await waitFor(() =>
      expect(screen.queryAllByRole('button', { name: /Tue.*Information Theory/ })).toEqual([]),
    );
    await user.press(undoButton);
    expect(await findButton(/Tue.*3.*Information Theory/)).toBeOnTheScreen();
  });
});

describe('assignments', () => {
  const registrations = [buildRegistration()];

  it('lists only the assignments of the course, synced ones included', async () => {
    const assignments = [
      buildAssignment({ source: 'lms', externalId: 'report_4', courseTitle: '情報理論' }),
      buildAssignment({ id: 'assignment-2', title: 'Essay', courseTitle: '哲学' }),
    ];
    await renderApp({ path, registrations, assignments });
    expect(await screen.findByText('Report 4')).toBeOnTheScreen();
    expect(screen.queryByText('Essay')).toBeNull();
  });

  it('completes an assignment', async () => {
    const assignments = [buildAssignment({ courseId: '2026:GB40601' })];
    const { user } = await renderApp({ path, registrations, assignments });
    await user.press(await screen.findByRole('checkbox', { name: /Report 4/ }));
    expect(await findButton('1 done')).toBeOnTheScreen();
  });
});

describe('attendance', () => {
  async function cancelFridayClass() {
    const app = await renderCourse({ reminderOffsets: [10] });
    await app.user.press(await screen.findByRole('radio', { name: /Jan 29/ }));
    await app.user.press(screen.getByRole('checkbox', { name: 'Canceled' }));
    await screen.findByRole('radio', { name: /Jan 29 · Canceled/ });
    await waitForDerivedState(app.context);
    return app.services;
  }

  it('marks an absence for today with one tap', async () => {
    const { user } = await renderCourse();
    await user.press(await screen.findByRole('checkbox', { name: 'Absent' }));
    expect(await screen.findByRole('radio', { name: /Jan 26 · Absent/ })).toBeChecked();
    expect(screen.getByText('2 absences left')).toBeOnTheScreen();
  });

  it('counts against an edited limit', async () => {
    const { user } = await renderCourse({
      absenceLimit: 1,
      attendance: { '2027-01-12': 'absent' },
    });
    await user.press(await findButton('Lower the absence limit'));
    expect(await screen.findByText('1 over the limit')).toBeOnTheScreen();
  });

  it('removes a canceled date from the reminders', async () => {
    const { notifications } = await cancelFridayClass();
    const reminders = notifications.listPending().filter((reminder) => reminder.path === path);
    expect(reminders.map(({ fireAt }) => toLocalDate(fireAt))).toEqual([
      '2027-01-26',
      '2027-02-02',
      '2027-02-05',
    ]);
  });

  it('removes a canceled date from the widget', async () => {
    const { widget } = await cancelFridayClass();
    const classDays = widget.getSnapshot()?.days.filter(({ items }) => items.length > 0);
    expect(classDays?.slice(0, 2).map(({ date }) => date)).toEqual(['2027-01-26', '2027-02-02']);
  });

  it('pages through the terms of a long course', async () => {
    const scheduleOverride = [buildSchedule(['fall_B', 'fall_C'], { 2: [3], 5: [3] })];
    const { user } = await renderCourse({ scheduleOverride });
    await user.press(await findButton('Previous term'));
    expect(await screen.findByRole('radio', { name: /^1 Nov/ })).toBeChecked();
  });
});

describe('a course that is not registered', () => {
  it('replaces the conflicting course after confirmation', async () => {
    const services = createTestServices();
    const otherCourse = buildCourse({ code: 'FG20204', titleEn: 'Programming' });
    services.sharedData.courses.publish([buildCourse(), otherCourse]);
    const { context, user } = await renderApp({
      path,
      services,
      registrations: [buildRegistration({ course: otherCourse })],
    });
    await user.press(await findButton('Add to timetable'));
    await user.press(await findButton('Replace'));
    await findButton('Remove from timetable');
    expect(await listRegistrations(context.personalDatabase)).toMatchObject([
      { courseId: '2026:GB40601' },
    ]);
  });

  it('says that an unknown id was not found', async () => {
    await renderApp({ path: '/course/unknown' });
    expect(await screen.findByText('Course not found')).toBeOnTheScreen();
  });
});
