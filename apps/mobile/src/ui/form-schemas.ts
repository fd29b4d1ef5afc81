import { MAX_MEMO_LENGTH, MAX_TITLE_LENGTH } from '@campus/domain/events/calendar-event';
import type { ReminderOffset } from '@campus/domain/reminders/reminder-offset';
import type { TFunction } from 'i18next';
import { array, number, string, type Schema } from 'yup';

export function createTitleSchema(t: TFunction): Schema<string> {
  return string()
    .trim()
    .required(t('common.titleRequired'))
    .max(MAX_TITLE_LENGTH, t('common.tooLong', { maxLength: String(MAX_TITLE_LENGTH) }));
}

export function createMemoSchema(t: TFunction): Schema<string> {
  return string()
    .defined()
    .max(MAX_MEMO_LENGTH, t('common.tooLong', { maxLength: String(MAX_MEMO_LENGTH) }));
}

export const REMINDER_OFFSETS_SCHEMA = array(number<ReminderOffset>().defined()).defined();
