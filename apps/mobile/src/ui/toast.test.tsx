import { act, render, screen, userEvent } from '@testing-library/react-native';

import { queueToast, showToast } from './toast';
import { ToastHost } from './toast-host';

beforeEach(async () => {
  jest.useFakeTimers();
  await render(<ToastHost />);
});

afterEach(() => {
  jest.useRealTimers();
});

async function showUndoToast(onPress = jest.fn()): Promise<void> {
  await act(() =>
    showToast({ message: 'Report 4 marked done', action: { label: 'Undo', onPress } }),
  );
}

it('runs the action when it is pressed', async () => {
  const undo = jest.fn();
  await showUndoToast(undo);

  await userEvent.press(screen.getByRole('button', { name: 'Undo' }));

  expect(undo).toHaveBeenCalledTimes(1);
});

it('keeps the visible toast when another is queued', async () => {
  await showUndoToast();

  await act(() => queueToast({ message: 'Quest completed' }));

  expect(screen.getByRole('button', { name: 'Undo' })).toBeOnTheScreen();
});

it('shows a queued toast after the visible one times out', async () => {
  await showUndoToast();
  await act(() => queueToast({ message: 'Quest completed' }));

  await act(() => jest.advanceTimersByTime(6000));

  expect(screen.getByText('Quest completed')).toBeOnTheScreen();
});
