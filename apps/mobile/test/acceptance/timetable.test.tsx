import { screen } from '@testing-library/react-native';

import { renderApp } from '../render-app';

it('acceptance check 2: an event saved from an empty cell appears in that cell', async () => {
  const { user } = await renderApp();

  await user.press(screen.getByRole('button', { name: 'Tuesday, Period 3, empty' }));
  await user.type(await screen.findByLabelText('Title'), 'Study group');
  await user.press(screen.getByRole('button', { name: 'Save' }));

  expect(
    await screen.findByRole('button', { name: /^Tuesday, Period 3, Study group/ }),
  ).toBeVisible();
});
