import { buildRegistration } from '@campus/domain/test/builders';
import { fireEvent, screen } from '@testing-library/react-native';

import { FAKE_LMS_CREDENTIALS } from './fakes/fake-lms-source';
import { renderApp, waitForDerivedState } from './render-app';

const COURSE_PATH = '/course/2026%3AGB40601';

async function pressButton(name: string | RegExp): Promise<void> {
  await fireEvent.press(await screen.findByRole('button', { name }));
}

async function fillField(label: string, text: string): Promise<void> {
  await fireEvent.changeText(await screen.findByLabelText(label), text);
}

const ASSIGNMENT_EDITOR = {
  name: 'the assignment editor',
  path: '/assignment/new',
  fillForm: () => fillField('Title', 'Report 4'),
  typedText: 'Report 4',
  submitLabel: 'Save',
  savedMessage: 'Assignment saved',
  tableName: 'assignments',
};

const COURSE_EDITOR = {
  name: 'the course editor',
  path: '/course-editor',
  fillForm: async () => {
    await fillField('Course title', 'Seminar');
    await fireEvent.press(screen.getByLabelText(/^Monday · Period 1/));
  },
  typedText: 'Seminar',
  submitLabel: 'Save',
  savedMessage: 'Course saved',
  tableName: 'registrations',
};

const ROOM_SHEET = {
  name: 'the room sheet',
  path: COURSE_PATH,
  fillForm: async () => {
    await pressButton(/Add room/);
    await fireEvent.changeText(await screen.findByPlaceholderText('e.g. 3A204'), '3A202');
  },
  typedText: '3A202',
  submitLabel: 'Save',
};

const LINK_FORM = {
  name: 'the manaba form',
  path: '/lms-link',
  fillForm: async () => {
    await fillField('UTID or UTID-NAME', FAKE_LMS_CREDENTIALS.userId);
    await fillField('Password', FAKE_LMS_CREDENTIALS.password);
  },
  typedText: FAKE_LMS_CREDENTIALS.userId,
  submitLabel: 'Link account',
};

async function renderFilledForm({ path, fillForm }) {
  const { services, context } = await renderApp({ path, registrations: [buildRegistration()] });
  await fillForm();
  await waitForDerivedState(context);
  return services;
}

it.each([ASSIGNMENT_EDITOR, COURSE_EDITOR, ROOM_SHEET, LINK_FORM])(
  'keeps the text of $name when the disk is full',
  async (form) => {
    const { sql } = await renderFilledForm(form);
    sql.setFault(({ statement }) =>
      /^(insert|replace|update)/.test(statement) ? new Error('database or disk is full') : null,
    );

    await pressButton(form.submitLabel);

    expect((await screen.findAllByText(/^Couldn’t save/))[0]).toBeOnTheScreen();
    expect(screen.getByDisplayValue(form.typedText)).toBeOnTheScreen();
  },
);

it.each([ASSIGNMENT_EDITOR, COURSE_EDITOR])(
  'writes once on a double tap in $name',
  async (form) => {
    const { sql } = await renderFilledForm(form);
    const seedStatementCount = sql.statements.length;
    const saveButton = screen.getByRole('button', { name: form.submitLabel });

    await fireEvent.press(saveButton);
    await fireEvent.press(saveButton);

    await screen.findByText(form.savedMessage);
    const writes = sql.statements
      .slice(seedStatementCount)
      .filter(({ statement }) => statement.includes(`into "${form.tableName}"`));
    expect(writes).toHaveLength(1);
  },
);
