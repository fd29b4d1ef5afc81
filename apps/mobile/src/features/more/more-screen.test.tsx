import { buildCourse, buildRegistration } from '@campus/domain/test/builders';
import { buildExam, buildQuest } from '@campus/domain/test/content-builders';
import { screen } from '@testing-library/react-native';

import { renderApp } from '../../../test/render-app';
import { createTestServices } from '../../../test/test-services';
import { writePersonalData } from '../../data/app-context';

async function renderMore() {
  const services = createTestServices();
  services.sharedData.courses.publish([buildCourse()]);
  services.sharedData.exams.publish([buildExam()]);
  services.sharedData.quests.publish([buildQuest()]);
  const app = await renderApp({ path: '/more', services, registrations: [buildRegistration()] });
  await screen.findByText('Next: Add 3 courses');
  return app;
}

it('opens the quests from the points card', async () => {
  const { user } = await renderMore();

  await user.press(screen.getByRole('button', { name: /Quest points/ }));

  expect(await screen.findByText('1/3')).toBeOnTheScreen();
});

it('counts down to the next exam', async () => {
  await renderMore();

  expect(await screen.findByRole('button', { name: /In 14 days/ })).toHaveTextContent(
    /Tue, Feb 9, 12:15/,
  );
});

it('opens TWINS in the in-app browser', async () => {
  const { user, services } = await renderMore();

  await user.press(screen.getByRole('link', { name: /TWINS/ }));

  expect(services.device.openedUrls).toEqual(['https://twins.tsukuba.ac.jp/campusweb/']);
});

it('shows a guest that manaba is not linked', async () => {
  await renderMore();

  expect(await screen.findByText('Not linked')).toBeOnTheScreen();
});

it.each([
  ['ok', 'Linked'],
  ['auth_failed', 'Sync issue'],
])('labels the sync state %s as "%s"', async (syncState, label) => {
  const { context } = await renderMore();

  await writePersonalData(context, (transaction) =>
    transaction.insertInto('lmsLink').values({ id: 1, syncState, hasSynced: 1 }).execute(),
  );

  expect(await screen.findByText(label)).toBeOnTheScreen();
});
