import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { renderApp } from '../../test/render-app';
import { showToast } from './toast';

const SHEET_TITLE = 'Choose a term';

async function openSheet() {
  const { user } = await renderApp();
  await user.press(screen.getByRole('button', { name: 'Fall C' }));
  await screen.findByRole('heading', { name: SHEET_TITLE });
  return { user };
}

it('closes on the back button of Android and the escape gesture of iOS', async () => {
  await openSheet();

  await (Platform.OS === 'android'
    ? fireEvent(screen.getAllByLabelText(SHEET_TITLE)[0], 'requestClose')
    : fireEvent(screen.getByTestId('sheet'), 'accessibilityEscape'));

  expect(screen.queryByRole('heading', { name: SHEET_TITLE })).not.toBeOnTheScreen();
});

it('shows a toast in the window of the open sheet', async () => {
  await openSheet();

  await act(() => showToast({ message: 'Couldn’t save' }));

  expect(within(screen.getByTestId('sheet')).getByText('Couldn’t save')).toBeOnTheScreen();
});

it('keeps a toast visible after the sheet that showed it closes', async () => {
  const { user } = await openSheet();
  await act(() => showToast({ message: 'Couldn’t save' }));

  await user.press(screen.getByRole('button', { name: 'Close' }));

  expect(await screen.findByText('Couldn’t save')).toBeOnTheScreen();
});
