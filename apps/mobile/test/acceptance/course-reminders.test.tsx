import { buildCourse, buildRegistration, buildSchedule } from '@campus/domain/test/builders';
import { toIsoString } from '@campus/domain/time';
import { screen } from '@testing-library/react-native';

import { renderApp, waitForDerivedState } from '../render-app';

it('acceptance check 4: a Monday period 1 course with offsets 5 and 1440 has two reminders for each class, at the correct times', async () => {
  const course = buildCourse({ schedules: [buildSchedule(['fall_C'], { 1: [1] })] });
  const { services, context, user } = await renderApp({
    registrations: [buildRegistration({ course })],
  });

  await user.press(await screen.findByRole('button', { name: /Mon.*1.*Information Theory/ }));
  await user.press(await screen.findByRole('button', { name: /^Reminders/ }));
  await user.press(await screen.findByRole('checkbox', { name: '5 min before' }));
  await user.press(screen.getByRole('checkbox', { name: '1 day before' }));
  await screen.findByText('Sun, Jan 31, 8:40');
  await waitForDerivedState(context);

  const reminders = services.notifications
    .listPending()
    .filter(({ path }) => path === '/course/2026%3AGB40601');
  expect(reminders.map(({ fireAt }) => toIsoString(fireAt))).toEqual([
    '2027-01-31T08:40:00+09:00',
    '2027-02-01T08:35:00+09:00',
    '2027-02-07T08:40:00+09:00',
    '2027-02-08T08:35:00+09:00',
  ]);
});
