import { buildAssignment, buildRegistration } from '@campus/domain/test/builders';
import { toInstant } from '@campus/domain/time';
import { act, fireEvent, screen, userEvent } from '@testing-library/react-native';

import { renderApp } from '../../../test/render-app';
import { listAssignments, saveAssignment } from '../../data/assignments/assignments';

const syncedAssignment = buildAssignment({ source: 'lms', externalId: 'course_1_report_4' });

async function renderTitledAssignment(path = '/assignment/new') {
  const app = await renderApp({ path, registrations: [buildRegistration()] });
  await fireEvent.changeText(screen.getByLabelText('Title'), ' Report 4 ');
  return app;
}

async function pressSave(): Promise<void> {
  await userEvent.press(await screen.findByRole('button', { name: 'Save' }));
  await screen.findByText('Assignment saved');
}

describe('a manual assignment', () => {
  it('stores the entered deadline with the default reminders', async () => {
    const { context } = await renderTitledAssignment();
    await fireEvent.changeText(screen.getByLabelText('Due date'), '2027-01-29');
    await fireEvent.changeText(screen.getByLabelText('Due time'), '17:00');

    await pressSave();

    expect(await listAssignments(context.personalDatabase)).toMatchObject([
      { title: 'Report 4', dueAt: toInstant('2027-01-29', '17:00'), reminderOffsets: [60, 1440] },
    ]);
  });

  it('stores no deadline when the deadline is switched off', async () => {
    const { context } = await renderTitledAssignment();
    await fireEvent(screen.getByRole('switch', { name: 'Deadline' }), 'valueChange', false);

    await pressSave();

    expect(await listAssignments(context.personalDatabase)).toMatchObject([{ dueAt: null }]);
  });

  it('stores the selected course', async () => {
    const { context, user } = await renderTitledAssignment();
    await user.press(screen.getByRole('button', { name: /Course/ }));
    await user.press(await screen.findByRole('radio', { name: /Information Theory/ }));

    await pressSave();

    expect(await listAssignments(context.personalDatabase)).toMatchObject([
      { courseId: '2026:GB40601', courseTitle: '情報理論' },
    ]);
  });

  it('preselects the course of the route', async () => {
    await renderTitledAssignment('/assignment/new?courseId=2026:GB40601');

    expect(screen.getByText('Information Theory')).toBeVisible();
  });

  it('requires a title', async () => {
    const { user } = await renderApp({ path: '/assignment/new' });

    await user.press(screen.getByRole('button', { name: 'Save' }));

    expect(await screen.findByText('Enter a title')).toBeVisible();
  });

  it('is deleted after confirmation', async () => {
    const assignments = [buildAssignment()];
    const { context, user } = await renderApp({ path: '/assignment/assignment-1', assignments });
    await user.press(await screen.findByRole('button', { name: 'Delete assignment' }));

    await user.press(await screen.findByRole('button', { name: 'Delete' }));

    await screen.findByText('Assignment deleted');
    expect(await listAssignments(context.personalDatabase)).toEqual([]);
  });
});

describe('a synced assignment', () => {
  const options = { path: '/assignment/assignment-1', assignments: [syncedAssignment] };

  it('opens in manaba', async () => {
    const { services, user } = await renderApp(options);

    await user.press(await screen.findByRole('button', { name: 'Open in manaba' }));

    expect(services.device.openedUrls).toEqual(['https://manaba.example/ct/course_1_report_4']);
  });

  it('keeps a deadline that moved during the edit', async () => {
    const { context } = await renderApp(options);
    await fireEvent.changeText(await screen.findByLabelText('Memo'), 'Submit as PDF');
    const dueAt = toInstant('2027-02-04', '12:00');
    await act(() => saveAssignment(context, { ...syncedAssignment, dueAt }));

    await pressSave();

    expect(await listAssignments(context.personalDatabase)).toMatchObject([
      { dueAt, memo: 'Submit as PDF' },
    ]);
  });
});

describe('completing an assignment', () => {
  const options = { path: '/assignment/assignment-1', assignments: [buildAssignment()] };

  it('closes the editor', async () => {
    const { user } = await renderApp(options);

    await user.press(await screen.findByRole('button', { name: 'Mark done' }));

    expect(await screen.findByRole('tab', { name: 'Timetable' })).toBeVisible();
  });

  it('keeps the editor open while it has unsaved edits', async () => {
    const { user } = await renderApp(options);
    await fireEvent.changeText(await screen.findByLabelText('Memo'), 'Submitted as PDF');

    await user.press(screen.getByRole('button', { name: 'Mark done' }));

    await screen.findByRole('button', { name: 'Undo' });
    expect(screen.getByLabelText('Memo')).toHaveDisplayValue('Submitted as PDF');
  });
});

it('explains that a deleted assignment is gone', async () => {
  await renderApp({ path: '/assignment/assignment-1' });

  expect(await screen.findByText('This item is gone')).toBeVisible();
});
