import { buildCourse, buildRegistration, buildSchedule } from '@campus/domain/test/builders';
import { screen } from '@testing-library/react-native';

import { renderApp } from '../render-app';
import { createTestServices } from '../test-services';

it('acceptance check 6: adding a second Monday period 1 course shows the conflict dialog, and Cancel leaves the grid unchanged', async () => {
  const schedules = [buildSchedule(['fall_C'], { 1: [1] })];
  const algebra = buildCourse({ code: 'FA01611', titleEn: 'Algebra', schedules });
  const biology = buildCourse({ code: 'EB00001', titleEn: 'Biology', schedules });
  const services = createTestServices();
  services.sharedData.courses.publish([algebra, biology]);
  const { user } = await renderApp({
    path: '/course-search?day=1&period=1',
    services,
    registrations: [buildRegistration({ course: algebra })],
  });

  await user.press(await screen.findByRole('button', { name: 'Add Biology' }));
  expect(await screen.findByText('That slot is taken')).toBeOnTheScreen();
  await user.press(screen.getByRole('button', { name: 'Cancel' }));
  await user.press(screen.getByRole('button', { name: 'Close' }));

  expect(await screen.findByRole('button', { name: /Mon.*1.*Algebra/ })).toBeVisible();
  expect(screen.queryByRole('button', { name: /Biology/ })).toBeNull();
});
