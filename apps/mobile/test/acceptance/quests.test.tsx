import { buildCourse, buildRegistration, buildSchedule } from '@campus/domain/test/builders';
import { buildQuest } from '@campus/domain/test/content-builders';
import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { registerCourse } from '../../src/data/registrations/registration-mutations';
import { launchApp, renderApp, waitForDerivedState } from '../render-app';
import { createTestServices } from '../test-services';

const COMPLETION_MESSAGE = 'Quest completed! +50 Add 3 courses';
const courses = ['Algebra', 'Biology', 'Chemistry'].map((title, index) =>
  buildCourse({ code: title, title, schedules: [buildSchedule(['fall_C'], { 1: [index + 1] })] }),
);

async function renderWithTwoCourses() {
  const services = createTestServices();
  services.sharedData.courses.publish(courses);
  services.sharedData.quests.publish([buildQuest()]);
  const registrations = courses.slice(0, 2).map((course) => buildRegistration({ course }));
  const app = await renderApp({ path: '/quests', services, registrations });
  await screen.findByText('2/3');
  return app;
}

async function registerThirdCourse(context) {
  await registerCourse(context, { course: courses[2] });
  await waitForDerivedState(context);
}

it('acceptance check 12: the third registration adds the points of "add 3 courses"', async () => {
  const { user } = await renderWithTwoCourses();

  await user.press(screen.getByRole('button', { name: /Add 3 courses/ }));
  await user.type(await screen.findByRole('searchbox'), 'Chem');
  await user.press(await screen.findByRole('button', { name: /^Add .*Chemistry/ }));
  await act(() => router.back());

  expect(await screen.findByText('50')).toBeOnTheScreen();
});

it('acceptance check 12: a fourth registration and a restart add no more points', async () => {
  const { services, context } = await renderWithTwoCourses();
  await registerThirdCourse(context);

  await registerCourse(context, { course: buildCourse() });
  await screen.unmount();
  await launchApp(services, '/quests');
  await waitForDerivedState(context);

  expect(await screen.findByText('50')).toBeOnTheScreen();
});

it('shows a toast on completion', async () => {
  const { context } = await renderWithTwoCourses();

  await registerThirdCourse(context);

  expect(await screen.findByText(COMPLETION_MESSAGE)).toBeOnTheScreen();
});

it('plays one haptic on completion', async () => {
  const { services, context } = await renderWithTwoCourses();

  await registerThirdCourse(context);

  expect(services.device.haptics).toEqual(['success']);
});

it('shows the toast of a background completion on return to the foreground', async () => {
  const { services, context } = await renderWithTwoCourses();
  services.device.setInForeground(false);
  await registerThirdCourse(context);
  expect(screen.queryByText(COMPLETION_MESSAGE)).not.toBeOnTheScreen();

  await act(() => services.device.setInForeground(true));

  expect(await screen.findByText(COMPLETION_MESSAGE)).toBeOnTheScreen();
});
