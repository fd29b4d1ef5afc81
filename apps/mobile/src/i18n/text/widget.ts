import { defineText } from '../define-text';

export const widgetText = defineText({
  en: {
    headings: {
      course: { tomorrow: 'Tomorrow', upcoming: 'Next', started: 'Now' },
      personal: { tomorrow: 'Tomorrow', upcoming: 'Next event', started: 'Now' },
      exam: { tomorrow: 'Exam tomorrow', upcoming: 'Next exam', started: 'Exam now' },
    },
    substituteDay: '{{weekday}} classes',
    dueToday: '{{total}} due today',
    noClasses: 'No more classes',
    noLaterItems: 'Nothing after this',
    noRoom: 'No room set',
    expired: 'Open the app to update',
  },
  ja: {
    headings: {
      course: { tomorrow: '明日の授業', upcoming: '次の授業', started: '授業中' },
      personal: { tomorrow: '明日の予定', upcoming: '次の予定', started: 'いまの予定' },
      exam: { tomorrow: '明日の試験', upcoming: '次の試験', started: '試験中' },
    },
    substituteDay: '{{weekday}}授業',
    dueToday: '今日締め切り {{total}}件',
    noClasses: '次の授業は\nありません',
    noLaterItems: 'このあとの予定なし',
    noRoom: '教室未設定',
    expired: 'アプリを開いて\n更新してください',
  },
});
