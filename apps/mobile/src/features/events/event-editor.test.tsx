import { buildEvent, buildRegistration } from '@campus/domain/test/builders';
import { fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';

import { renderApp } from '../../../test/render-app';
import { createTestServices } from '../../../test/test-services';
import { listEvents } from '../../data/events/events';

const NEW_EVENT_PATH = '/event/new?date=2027-01-26&day=2&period=6';

function pressButton(name: string | RegExp): Promise<void> {
  return screen.findByRole('button', { name }).then((button) => userEvent.press(button));
}

async function renderTitledEvent(services = createTestServices()) {
  const app = await renderApp({ path: NEW_EVENT_PATH, services });
  await fireEvent.changeText(screen.getByLabelText('Title'), 'Band practice');
  return app;
}

async function saveEvent(expectedToast = 'Event saved'): Promise<void> {
  await pressButton('Save');
  await screen.findByText(expectedToast);
}

async function attachPhoto(): Promise<void> {
  await pressButton('Choose a photo');
  await screen.findByLabelText('Attached photo');
}

it('leads from a tapped slot to course search', async () => {
  await renderApp({ path: NEW_EVENT_PATH });

  await pressButton('Find a course for this period');

  expect(await screen.findByRole('button', { name: /Tue/ })).toBeVisible();
  expect(screen.getByRole('searchbox')).toBeVisible();
});

describe('saving', () => {
  it('stores a tapped slot as weekly for the selected term', async () => {
    const { context } = await renderTitledEvent();

    await saveEvent();

    expect(await listEvents(context.personalDatabase)).toMatchObject([
      {
        recurrence: {
          kind: 'weekly',
          day: 2,
          period: 6,
          startDate: '2027-01-06',
          endDate: '2027-02-16',
        },
        startTime: '16:45',
        endTime: '18:00',
      },
    ]);
  });

  it('stores the tapped date after a switch to one date', async () => {
    const { context, user } = await renderTitledEvent();
    await user.press(screen.getByRole('radio', { name: 'Once' }));

    await saveEvent();

    const [event] = await listEvents(context.personalDatabase);
    expect(event?.recurrence).toEqual({ kind: 'once', date: '2027-01-26' });
  });

  it('writes once on a double tap', async () => {
    const { services } = await renderTitledEvent();
    const saveButton = screen.getByRole('button', { name: 'Save' });

    await fireEvent.press(saveButton);
    await fireEvent.press(saveButton);

    await screen.findByText('Event saved');
    const writes = services.sql.statements.filter(({ statement }) =>
      statement.includes('into "events"'),
    );
    expect(writes).toHaveLength(1);
  });

  it('keeps the form when the disk is full', async () => {
    const { services } = await renderTitledEvent();
    services.sql.setFault(() => new Error('database or disk is full'));

    await pressButton('Save');

    expect(await screen.findByText(/Couldn’t save/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Band practice');
  });

  it('saves on a second attempt after a failure', async () => {
    const { services, context } = await renderTitledEvent();
    services.sql.setFault(() => new Error('database or disk is full'));
    await pressButton('Save');
    await screen.findByText(/Couldn’t save/);
    services.sql.setFault(null);

    await saveEvent();

    expect(await listEvents(context.personalDatabase)).toHaveLength(1);
  });

  it('shows the error of an end before the start', async () => {
    await renderTitledEvent();
    await fireEvent.changeText(screen.getByLabelText('End time'), '16:00');

    await pressButton('Save');

    expect(await screen.findByText('The end must be after the start')).toBeVisible();
  });

  it('asks for notification permission at the first reminder', async () => {
    const services = createTestServices();
    services.notifications.permission = 'undetermined';
    const { user } = await renderTitledEvent(services);
    await user.press(screen.getByRole('checkbox', { name: '5 min before' }));

    await saveEvent();

    expect(services.notifications.promptCount).toBe(1);
  });
});

describe('fields', () => {
  it('takes the times of a newly selected period', async () => {
    const { user } = await renderApp({ path: NEW_EVENT_PATH });
    await pressButton(/Tuesday, Period 6/);

    await user.press(await screen.findByRole('radio', { name: 'Period 2' }));

    await pressButton('Done');
    expect(await screen.findByLabelText('Start time')).toHaveDisplayValue('10:10');
  });

  it('disables the other offsets when five are selected', async () => {
    const events = [buildEvent({ reminderOffsets: [5, 10, 15, 30, 60] })];

    await renderApp({ path: '/event/event-1', events });

    expect(screen.getByRole('checkbox', { name: '1 day before' })).toBeDisabled();
  });

  it('prefills an exam from its course and class', async () => {
    const { context } = await renderApp({
      path: '/event/new?kind=exam&courseId=2026:GB40601&date=2027-02-09',
      registrations: [buildRegistration({ typedRoom: '3A202' })],
    });

    await saveEvent('Exam saved');

    expect(await listEvents(context.personalDatabase)).toMatchObject([
      {
        kind: 'exam',
        title: 'Information Theory exam',
        courseId: '2026:GB40601',
        startTime: '12:15',
        endTime: '15:00',
        location: '3A202',
        hue: 'pink',
        reminderOffsets: [60, 1440],
      },
    ]);
  });
});

describe('photos', () => {
  it('disables the field with a hint when the permission is denied', async () => {
    const services = createTestServices();
    services.photos.permission = 'denied';

    await renderApp({ path: NEW_EVENT_PATH, services });

    expect(await screen.findByText(/Allow camera or photo access/)).toBeVisible();
    expect(screen.getByRole('button', { name: 'Take a photo' })).toBeDisabled();
  });

  it('deletes the photo of a discarded edit', async () => {
    const { services } = await renderApp({ path: NEW_EVENT_PATH });
    await attachPhoto();
    await pressButton('Close');

    await pressButton('Discard');

    await waitFor(() => expect(services.photos.files.size).toBe(0));
  });

  it('keeps only the saved one of two picked photos', async () => {
    const { services } = await renderTitledEvent();
    await attachPhoto();
    await attachPhoto();

    await saveEvent();

    await waitFor(() => expect([...services.photos.files.keys()]).toEqual(['photos/picked-2.jpg']));
  });
});

describe('leaving', () => {
  it('closes an unedited form without a prompt', async () => {
    await renderApp({ path: NEW_EVENT_PATH });

    await pressButton('Close');

    expect(await screen.findByRole('tab', { name: 'Timetable' })).toBeVisible();
  });

  it('keeps the text when the student declines to discard it', async () => {
    await renderTitledEvent();
    await pressButton('Close');

    await pressButton('Keep editing');

    expect(await screen.findByLabelText('Title')).toHaveDisplayValue('Band practice');
  });

  it('deletes the event after confirmation', async () => {
    const { context } = await renderApp({ path: '/event/event-1', events: [buildEvent()] });
    await pressButton('Delete event');

    await pressButton('Delete');

    await screen.findByText('Event deleted');
    expect(await listEvents(context.personalDatabase)).toEqual([]);
  });

  it('names an exam in its delete prompt', async () => {
    await renderApp({ path: '/event/event-1', events: [buildEvent({ kind: 'exam' })] });

    await pressButton('Delete exam');

    expect(await screen.findByText('Delete this exam?')).toBeVisible();
  });

  it('explains that a deleted event is gone', async () => {
    await renderApp({ path: '/event/event-1' });

    expect(screen.getByText('This item is gone')).toBeVisible();
  });
});
