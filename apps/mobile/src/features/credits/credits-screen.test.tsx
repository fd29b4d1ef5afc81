import { buildCourse, buildRegistration, buildSchedule } from '@campus/domain/test/builders';
import { screen } from '@testing-library/react-native';

import { renderApp } from '../../../test/render-app';

const registrations = [
  buildCourse({ credits: 2 }),
  buildCourse({
    code: 'FA01611',
    titleEn: 'Algebra',
    credits: 3,
    schedules: [buildSchedule(['fall_B', 'fall_C'], { 1: [1] })],
  }),
  buildCourse({ code: '8010015', titleEn: 'Fieldwork', credits: null, schedules: [] }),
  buildCourse({ academicYear: 2025, titleEn: 'Biology', credits: 1 }),
].map((course) => buildRegistration({ course }));

it('totals all years', async () => {
  await renderApp({ path: '/credits', registrations });
  expect(await screen.findByText('Total: 6.0 credits')).toBeOnTheScreen();
});

it('says how many courses have unknown credits', async () => {
  await renderApp({ path: '/credits', registrations });
  expect(await screen.findByText('Not counted: 1 course with unknown credits')).toBeOnTheScreen();
});

it('lists only the courses of the selected term', async () => {
  const { user } = await renderApp({ path: '/credits', registrations });
  await user.press(await screen.findByRole('checkbox', { name: '3.0 (Fall B credits)' }));
  expect(screen.getByText('Algebra')).toBeOnTheScreen();
  expect(screen.queryByText('Information Theory')).toBeNull();
});

it('shows the courses of the selected year', async () => {
  const { user } = await renderApp({ path: '/credits', registrations });
  await user.press(await screen.findByRole('radio', { name: /AY 2025/ }));
  expect(screen.getByText('Biology')).toBeOnTheScreen();
});

it('offers the course search when no course is registered', async () => {
  await renderApp({ path: '/credits' });
  expect(await screen.findByRole('button', { name: 'Find courses' })).toBeOnTheScreen();
});
