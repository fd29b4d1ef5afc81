import { defineText } from '../define-text';

export const remindersText = defineText({
  en: {
    channels: { reminders: 'Reminders', updates: 'New assignments and changes' },
    inMinutes: 'in {{count}} min',
    inHours_one: 'in {{count}} hour',
    inHours_other: 'in {{count}} hours',
    tomorrow: 'tomorrow',
    startsAt: 'Starts at {{time}}',
    dueAt: 'Due {{dateTime}}',
    substituteDayTitle: 'Tomorrow follows {{weekday}}’s timetable',
    substituteDayFirstClass: 'You start with {{title}} at {{time}}',
    substituteDayNoClass: 'You have no classes tomorrow',
    registrationDeadlineTitle: '{{term}} registration closes tomorrow',
    registrationDeadlineBody: 'Check your courses on TWINS',
  },
  ja: {
    channels: { reminders: 'リマインダー', updates: '新しい課題と変更のお知らせ' },
    inMinutes: 'あと{{count}}分',
    inHours_other: 'あと{{count}}時間',
    tomorrow: '明日',
    startsAt: '{{time}} から',
    dueAt: '{{dateTime}} まで',
    substituteDayTitle: '明日は{{weekday}}日の時間割です',
    substituteDayFirstClass: '{{time}} の{{title}}から始まります',
    substituteDayNoClass: '明日の授業はありません',
    registrationDeadlineTitle: '{{term}}の履修登録は明日までです',
    registrationDeadlineBody: 'TWINS で登録内容を確認しましょう',
  },
});
