import { TWINS_URL } from '@campus/domain/courses/course-links';
import { buildCourse, buildRegistration, buildSchedule } from '@campus/domain/test/builders';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { renderApp } from '../../../test/render-app';
import { createTestServices } from '../../../test/test-services';
import { buildWorkbook } from '../../../test/workbook-builder';
import type { AppContext } from '../../data/app-context';
import { listRegistrations } from '../../data/registrations/registration-repository';

const theory = buildCourse();
const exercises = buildCourse({ code: 'FG20204', titleEn: 'Exercises' });
const biology = buildCourse({
  code: 'EB00001',
  titleEn: 'Biology',
  schedules: [buildSchedule(['fall_C'], { 1: [1] })],
});

/** Opens `path` for a student who has registered Information Theory. */
async function openImport(path: string) {
  const services = createTestServices();
  services.sharedData.courses.publish([theory, exercises, biology]);
  const registrations = [buildRegistration({ course: theory })];
  const { user, context } = await renderApp({ path, services, registrations });

  async function pressButton(name: string) {
    await user.press(await screen.findByRole('button', { name }));
  }
  async function chooseFile(content: string | Uint8Array, buttonName = 'Choose file') {
    const bytes = typeof content === 'string' ? new TextEncoder().encode(content) : content;
    services.files.queuePickedFile('file', bytes);
    await pressButton(buttonName);
  }
  return { user, context, services, pressButton, chooseFile };
}

async function waitForRegisteredCodes(context: AppContext, expected: string[]): Promise<void> {
  await waitFor(async () => {
    const registrations = await listRegistrations(context.personalDatabase);
    expect(registrations.map(({ course }) => course.code).sort()).toEqual(expected);
  });
}

describe('course import', () => {
  it('previews matched, unknown, duplicate and conflicting courses', async () => {
    const { chooseFile } = await openImport('/import-courses');

    await chooseFile('EB00001\nZZ99999\nGB40601\nFG20204\n');

    expect(await screen.findByText('Biology')).toBeVisible();
    expect(screen.getByText('ZZ99999')).toBeVisible();
    expect(screen.getByText('Already in your timetable')).toBeVisible();
    expect(screen.getByText('Clashes with Information Theory')).toBeVisible();
  });

  it('skips a conflicting course by default', async () => {
    const { chooseFile, pressButton, context } = await openImport('/import-courses');
    await chooseFile('EB00001\nFG20204\n');

    await pressButton('Add 1 course');

    await waitForRegisteredCodes(context, ['EB00001', 'GB40601']);
  });

  it('replaces a registered course with a selected conflicting one', async () => {
    const { chooseFile, pressButton, context, user } = await openImport('/import-courses');
    await chooseFile('FG20204');
    await user.press(await screen.findByRole('checkbox', { name: /Exercises/ }));

    await pressButton('Add 1 course');

    await waitForRegisteredCodes(context, ['FG20204']);
  });

  it('keeps a selected replacement when another file is added', async () => {
    const { chooseFile, user } = await openImport('/import-courses');
    await chooseFile('FG20204');
    await user.press(await screen.findByRole('checkbox', { name: /Exercises/ }));

    await chooseFile('EB00001', 'Add another module’s file');

    expect(await screen.findByRole('button', { name: 'Add 2 courses' })).toBeVisible();
  });

  it('undoes a whole import', async () => {
    const { chooseFile, pressButton, context, user } = await openImport('/import-courses');
    await chooseFile('EB00001\nFG20204\n');
    await user.press(await screen.findByRole('checkbox', { name: /Exercises/ }));
    await pressButton('Add 2 courses');

    await pressButton('Undo');

    await waitForRegisteredCodes(context, ['GB40601']);
  });

  it('counts a code that two files contain once', async () => {
    const { chooseFile } = await openImport('/import-courses');
    await chooseFile('EB00001');

    await chooseFile('EB00001\nGB40601', 'Add another module’s file');

    expect(await screen.findByText('2 course codes found')).toBeVisible();
  });

  it('opens no second file picker while one is open', async () => {
    const { pressButton, services } = await openImport('/import-courses');
    const pickFile = jest.spyOn(services.files, 'pickFile').mockReturnValue(new Promise(() => {}));
    await pressButton('Choose file');

    await pressButton('Choose file');

    expect(pickFile).toHaveBeenCalledTimes(1);
  });

  it('previews pasted codes', async () => {
    const { pressButton } = await openImport('/import-courses');
    await fireEvent.changeText(screen.getByLabelText('Course codes'), 'eb00001');

    await pressButton('Check codes');

    expect(await screen.findByText('Biology')).toBeVisible();
  });

  it('says why a file is refused', async () => {
    const { chooseFile } = await openImport('/import-courses');

    await chooseFile('');

    expect(await screen.findByText(/No course codes found/)).toBeVisible();
  });
});

describe('room import', () => {
  it('links to TWINS, which has the spreadsheet', async () => {
    const { user, services } = await openImport('/import-rooms');

    await user.press(await screen.findByRole('link', { name: /Open TWINS/ }));

    expect(services.device.openedUrls).toEqual([TWINS_URL]);
  });

  it('shows the imported room of a registered course', async () => {
    const { chooseFile } = await openImport('/import-rooms');

    await chooseFile(
      buildWorkbook([
        ['科目番号', '教室'],
        ['GB40601', '3A204'],
      ]),
    );

    expect(await screen.findByText('Imported 1 room')).toBeVisible();
    expect(await screen.findByText('3A204')).toBeVisible();
  });

  it('names the missing columns', async () => {
    const { chooseFile } = await openImport('/import-rooms');

    await chooseFile(buildWorkbook([['科目番号', '科目名']]));

    expect(await screen.findByText(/needs the columns 科目番号 and 教室/)).toBeVisible();
  });
});
