import { buildCalendar, buildEvent } from '@campus/domain/test/builders';

import { createFormatters } from '../../i18n/formatters';
import { createStoredEventDraft } from './event-drafts';
import { createEventSchema, toCalendarEvent, type EventFormValues } from './event-form';
import { parseDateParam, parseSlotParams } from './new-event-params';

const schema = createEventSchema(createFormatters('en', true).t);
const draft = createStoredEventDraft(buildEvent(), [buildCalendar()], '2027-01-26');
const tuesdays = { recurrenceKind: 'weekly', day: 2, startDate: '2027-01-27' } as const;

describe('createEventSchema', () => {
  it.each<[string, Partial<EventFormValues>, string]>([
    ['a title of spaces', { title: ' \u3000' }, 'Enter a title'],
    ['a title of 81 characters', { title: 'a'.repeat(81) }, 'Use at most 80 characters'],
    ['a memo of 2001 characters', { memo: 'a'.repeat(2001) }, 'Use at most 2000 characters'],
    ['an end equal to the start', { endTime: '16:45' }, 'The end must be after the start'],
    ['a URL without a scheme', { url: 'example.org' }, 'Start the URL with http:// or https://'],
    ['an FTP URL', { url: 'ftp://example.org' }, 'Start the URL with http:// or https://'],
    [
      'a weekly range without its weekday',
      { ...tuesdays, endDate: '2027-02-01' },
      'These dates don’t include the chosen day',
    ],
  ])('rejects %s', (_description, changes, expectedMessage) => {
    expect(() => schema.validateSync({ ...draft.values, ...changes })).toThrow(expectedMessage);
  });

  it.each<[string, Partial<EventFormValues>]>([
    ['a title of 80 characters', { title: 'a'.repeat(80) }],
    ['a URL with surrounding spaces', { url: ' https://example.org ' }],
    ['a weekly range that ends on its weekday', { ...tuesdays, endDate: '2027-02-02' }],
    ['an inverted range on a dated event', { startDate: '2027-02-02', endDate: '2027-01-01' }],
  ])('accepts %s', (_description, changes) => {
    expect(schema.isValidSync({ ...draft.values, ...changes })).toBe(true);
  });
});

describe('toCalendarEvent', () => {
  it('returns an unedited event unchanged', () => {
    expect(toCalendarEvent(draft, draft.values)).toEqual(buildEvent());
  });

  it('repeats a dated event to the end of its term when it becomes weekly', () => {
    const event = toCalendarEvent(draft, { ...draft.values, recurrenceKind: 'weekly' });

    expect(event.recurrence).toEqual({
      kind: 'weekly',
      day: 2,
      period: 6,
      startDate: '2027-01-26',
      endDate: '2027-02-16',
    });
  });
});

describe('route parameters', () => {
  it.each(['tomorrow', '2027-13-01', '2027-1-5'])('ignores the date %s', (date) => {
    expect(parseDateParam({ date })).toBeNull();
  });

  it('ignores period 9', () => {
    expect(parseSlotParams({ day: '2', period: '9' })).toBeNull();
  });
});
