import { toInstant } from '@campus/domain/time';
import { fireEvent, screen } from '@testing-library/react-native';

import { renderApp, waitForDerivedState } from '../render-app';
import { createTestServices } from '../test-services';

it('acceptance check 3: a reopened event shows its photo, URL, place and memo', async () => {
  const { user } = await renderApp({ path: '/event/new?date=2027-01-26&day=2&period=6' });
  await fireEvent.changeText(screen.getByLabelText('Title'), 'Band practice');
  await fireEvent.changeText(screen.getByLabelText('Place'), 'Club hall');
  await fireEvent.changeText(screen.getByLabelText('URL'), 'https://example.org/band');
  await fireEvent.changeText(screen.getByLabelText('Memo'), 'Bring the new score');
  await user.press(screen.getByRole('button', { name: 'Choose a photo' }));
  await screen.findByLabelText('Attached photo');
  await user.press(screen.getByRole('button', { name: 'Save' }));

  await user.press(await screen.findByRole('button', { name: /Band practice/ }));

  expect(await screen.findByRole('heading', { name: 'Edit event' })).toBeVisible();
  expect(screen.getByLabelText('Place')).toHaveDisplayValue('Club hall');
  expect(screen.getByLabelText('URL')).toHaveDisplayValue('https://example.org/band');
  expect(screen.getByLabelText('Memo')).toHaveDisplayValue('Bring the new score');
  expect(screen.getByLabelText('Attached photo')).toHaveProp('source', {
    uri: 'file:///container/photos/picked-1.jpg',
  });
});

it('acceptance check 5: an offset that has passed is skipped without an error', async () => {
  const services = createTestServices({ now: toInstant('2027-01-26', '16:15') });
  const { user, context } = await renderApp({ path: '/event/new?date=2027-01-26', services });
  await fireEvent.changeText(screen.getByLabelText('Title'), 'Band practice');
  await fireEvent.changeText(screen.getByLabelText('Start time'), '16:45');
  await user.press(screen.getByRole('checkbox', { name: '1 hour before' }));
  await user.press(screen.getByRole('checkbox', { name: '5 min before' }));

  await user.press(screen.getByRole('button', { name: 'Save' }));

  expect(await screen.findByText('Event saved')).toBeOnTheScreen();
  await waitForDerivedState(context);
  expect(services.notifications.listPending().map(({ fireAt }) => fireAt)).toEqual([
    toInstant('2027-01-26', '16:40'),
  ]);
});
