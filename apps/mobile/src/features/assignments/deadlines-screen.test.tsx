import type { Assignment } from '@campus/domain/assignments/assignment';
import { buildAssignment, buildRegistration } from '@campus/domain/test/builders';
import { HOUR_MS, toInstant } from '@campus/domain/time';
import { act, screen, waitFor } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { buildLmsItem, seedLinkedContext } from '../../../test/lms-seed';
import { renderApp, waitForDerivedState } from '../../../test/render-app';
import { createTestServices } from '../../../test/test-services';
import { saveAssignment } from '../../data/assignments/assignments';

const report = buildAssignment({ title: 'Report 4', dueAt: toInstant('2027-01-26', '23:55') });

async function renderDeadlines(assignments: Assignment[], services = createTestServices()) {
  const registrations = [buildRegistration()];
  const app = await renderApp({ path: '/deadlines', assignments, registrations, services });
  await screen.findAllByRole('checkbox');
  return app;
}

function buildHourlyAssignments(count: number): Assignment[] {
  return Array.from({ length: count }, (_, index) =>
    buildAssignment({
      id: `assignment-${index}`,
      title: `Quiz ${index}`,
      dueAt: toInstant('2027-02-10') + index * HOUR_MS,
    }),
  );
}

function getCheckbox(title: string) {
  return screen.getByRole('checkbox', { name: `Mark ${title} done` });
}

describe('the list', () => {
  it('shows the time left', async () => {
    await renderDeadlines([report]);

    expect(screen.getByText('14 h left')).toBeVisible();
  });

  it('moves an assignment to Overdue when its deadline passes', async () => {
    const { services } = await renderDeadlines([report]);

    await act(() => services.clock.setNow(toInstant('2027-01-26', '23:56')));

    expect(await screen.findByRole('heading', { name: 'Overdue' })).toBeVisible();
  });

  it('names the registered course of a synced assignment', async () => {
    await renderDeadlines([{ ...report, source: 'lms', externalId: '1', courseTitle: '情報理論' }]);

    expect(screen.getByText('Information Theory')).toBeVisible();
  });

  it('offers a guest the link screen', async () => {
    await renderApp({ path: '/deadlines' });

    expect(await screen.findByRole('button', { name: 'Link manaba' })).toBeVisible();
  });

  it('opens the system settings from the permission banner', async () => {
    const services = createTestServices();
    services.notifications.permission = 'denied';
    const { user } = await renderDeadlines([report], services);

    await user.press(await screen.findByRole('button', { name: 'Open Settings' }));

    expect(services.device.systemSettingsOpenCount).toBe(1);
  });
});

describe('manaba', () => {
  async function createLinkedServices() {
    const services = createTestServices();
    await seedLinkedContext(services, [buildLmsItem()]);
    return services;
  }

  it('syncs from the button below the list', async () => {
    const { services, user } = await renderDeadlines([], await createLinkedServices());
    const syncButton = await screen.findByRole('button', { name: 'Sync now', busy: false });
    services.lms.setItems([buildLmsItem({ title: 'Report 6' })]);

    await user.press(syncButton);

    expect(await screen.findByText('Report 6')).toBeVisible();
  });

  it('shows a banner when the list cannot be read', async () => {
    const services = await createLinkedServices();
    services.lms.setResult({ kind: 'list_not_found' });

    await renderDeadlines([], services);

    expect(await screen.findByText('Couldn’t sync with manaba')).toBeVisible();
  });

  it('offers no deletion of a synced assignment while linked', async () => {
    const { user } = await renderDeadlines([], await createLinkedServices());

    await user.press(screen.getByText('Report 5'));

    await screen.findByRole('button', { name: 'Open in manaba' });
    expect(screen.queryByRole('button', { name: 'Delete assignment' })).toBeNull();
  });
});

describe('completion', () => {
  it('completes an assignment on a swipe', async () => {
    await renderDeadlines([report]);

    await act(() =>
      fireGestureHandler(getByGestureTestId('swipe-assignment-1'), [{ translationX: 150 }]),
    );

    expect(await screen.findByText('Nothing due.')).toBeVisible();
  });

  it('cancels the reminders of a completed assignment', async () => {
    const { user, context, services } = await renderDeadlines([
      { ...report, reminderOffsets: [60] },
    ]);
    await waitFor(() => expect(services.notifications.listPending()).toHaveLength(1));

    await user.press(getCheckbox('Report 4'));

    await screen.findByText('Nothing due.');
    await waitForDerivedState(context);
    expect(services.notifications.listPending()).toEqual([]);
  });

  it('restores an assignment on undo', async () => {
    const { user } = await renderDeadlines([report]);
    await user.press(getCheckbox('Report 4'));
    await screen.findByText('Nothing due.');

    await user.press(await screen.findByRole('button', { name: 'Undo' }));

    expect(await screen.findByText('Report 4')).toBeVisible();
  });

  it('accepts another completion after a failed write', async () => {
    const { user, services } = await renderDeadlines([report]);
    services.sql.setFault(() => new Error('database or disk is full'));
    await user.press(getCheckbox('Report 4'));
    await screen.findByText(/Couldn’t save/);
    services.sql.setFault(null);

    await user.press(getCheckbox('Report 4'));

    expect(await screen.findByText('Nothing due.')).toBeVisible();
  });

  it('reopens an assignment from the completed list', async () => {
    const assignments = [
      { ...report, completedAt: toInstant('2027-01-25'), completionReason: 'student' as const },
    ];
    const { user } = await renderApp({ path: '/completed-assignments', assignments });

    await user.press(await screen.findByRole('checkbox', { checked: true }));

    expect(await screen.findByText('Nothing completed yet')).toBeVisible();
  });

  it('labels an assignment that disappeared from manaba', async () => {
    const assignments = [
      { ...report, completedAt: toInstant('2027-01-25'), completionReason: 'unlisted' as const },
    ];

    await renderApp({ path: '/completed-assignments', assignments });

    expect(await screen.findByText('No longer listed on manaba')).toBeVisible();
  });
});

// A host element receives a new props object whenever its component renders again.
describe('rendering', () => {
  it('mounts fewer than 40 rows of 2,000', async () => {
    await renderDeadlines(buildHourlyAssignments(2000));

    expect(screen.getAllByRole('checkbox').length).toBeLessThan(40);
  });

  it('renders an edited row again', async () => {
    const { context } = await renderDeadlines([report]);
    const previousProps = getCheckbox('Report 4').props;

    await act(() => saveAssignment(context, { ...report, memo: 'PDF', title: 'Report 5' }));

    await screen.findByText('Report 5');
    expect(getCheckbox('Report 5').props).not.toBe(previousProps);
  });

  it('does not render a row again when the row above is completed', async () => {
    const { user } = await renderDeadlines(buildHourlyAssignments(4));
    const previousProps = getCheckbox('Quiz 2').props;

    await user.press(getCheckbox('Quiz 1'));

    await waitFor(() => expect(screen.queryByText('Quiz 1')).toBeNull());
    expect(getCheckbox('Quiz 2').props).toBe(previousProps);
  });

  it('does not render a row again on a clock tick', async () => {
    const { services } = await renderDeadlines(buildHourlyAssignments(1));
    const previousProps = [getCheckbox('Quiz 0').props, screen.getByText('15 days left').props];

    await act(() => services.clock.advanceMinutes(1));

    expect(getCheckbox('Quiz 0').props).toBe(previousProps[0]);
    expect(screen.getByText('15 days left').props).toBe(previousProps[1]);
  });
});
