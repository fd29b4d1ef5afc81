import { toInstant } from '@campus/domain/time';
import { File, Paths } from 'expo-file-system';

import { createFakeClock } from '../../../test/fakes/fake-clock';
import { createPhoneLogger } from './phone-logger';

const logger = createPhoneLogger(createFakeClock(toInstant('2027-01-26', '09:52')));

function readLogLines(): string[] {
  return new File(Paths.cache, 'errors.log').textSync().split('\n');
}

afterEach(() => jest.restoreAllMocks());

it('writes a message as one line with its time', () => {
  logger.logError('GET /exams:\nstatus 404');

  expect(readLogLines().at(-1)).toBe('2027-01-26T09:52:00+09:00 GET /exams: status 404');
});

it('keeps the latest 200 lines', () => {
  for (let number = 1; number <= 250; number += 1) logger.logError(`Error ${number}`);

  expect(readLogLines()[0]).toBe('2027-01-26T09:52:00+09:00 Error 51');
});

it('truncates a message to 500 characters', () => {
  logger.logError('x'.repeat(10_000));

  expect(readLogLines().at(-1)).toMatch(/ x{500}$/);
});

it('warns on the console when the disk is full', () => {
  const warn = jest.spyOn(console, 'warn').mockImplementation();
  jest.spyOn(File.prototype, 'writeSync').mockImplementation(() => {
    throw new Error('The disk is full.');
  });

  logger.logError('Saving failed.');

  expect(warn.mock.lastCall?.[0]).toContain('Saving failed.');
});
